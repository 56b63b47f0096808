import canonicalize from "canonicalize";

import { createInputFile, nodeCrypto } from "@/dev/node/services";
import { buildBackupText } from "@/test/fixtures/backup";
import {
  buildConfirmation,
  buildItem,
  buildLedgerData,
  buildSegment,
  buildSpan,
} from "@/test/fixtures/records";

import { FileRejection } from "../../file-rejection";
import { readBackup } from "../backup-file";

const readContent = (content) => readBackup(createInputFile(content), nodeCrypto);

test("five empty tables have the documented checksum", async () => {
  expect(JSON.parse(await buildBackupText({ items: [] })).checksum).toBe(
    "0def0373124cecb78d8825c4a1da556f346340bbab990a8d4634cf369ebbb5e1",
  );
});

test("the checksum is the SHA-256 of the canonical JSON of the data", async () => {
  const { data, checksum } = JSON.parse(
    await buildBackupText({
      confirmations: Array(120).fill(buildConfirmation({ notes: "é\n😀" })),
    }),
  );

  expect(checksum).toBe(await nodeCrypto.computeSha256(canonicalize(data)));
});

test.each([
  [
    "indentation and CRLF",
    (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n"),
  ],
  ["another key order", (text) => canonicalize(JSON.parse(text))],
  ["a byte-order mark", (text) => `\uFEFF${text}`],
])("reads a backup with %s", async (_, rewriteText) => {
  expect((await readContent(rewriteText(await buildBackupText()))).data).toEqual(buildLedgerData());
});

test("gives optional fields their defaults", async () => {
  const {
    trackingStartDate,
    previousSchedules,
    endDate,
    noticePeriod,
    category,
    paymentMethod,
    icon,
    color,
    ...item
  } = buildItem();
  const { currency, createdAt, ...segment } = buildSegment();

  const { data } = await readContent(
    await buildBackupText({ items: [item], priceSegments: [segment] }),
  );

  expect(data).toEqual(buildLedgerData({ priceSegments: [buildSegment()] }));
});

test("refuses a file over 100 MB without reading it", async () => {
  await expect(readBackup({ byteCount: 100 * 1024 * 1024 + 1 }, nodeCrypto)).rejects.toMatchObject({
    title: "This file is too large",
  });
});

test.each([
  ["This file is not JSON", () => "name,amount"],
  ["This is not a Duedot backup", () => "null"],
  ["This is not a Duedot backup", (text) => text.replace('"schemaVersion":1', '"schemaVersion":0')],
  ["Made by a newer version", () => '{"schemaVersion":2}'],
  ["Checksum mismatch", (text) => text.replace('"amountMinor":1000', '"amountMinor":1001')],
  ["Checksum mismatch", (text) => text.replace('"amountMinor":1000', '"amountMinor":-1')],
])("rejects case %# as “%s”", async (title, rewriteText) => {
  await expect(readContent(rewriteText(await buildBackupText()))).rejects.toMatchObject({ title });
});

test("rejects a backup that is cut short at any byte", async () => {
  const bytes = Buffer.from(await buildBackupText({ items: [buildItem({ name: "Café 😀" })] }));

  for (let byteCount = 0; byteCount < bytes.length; byteCount += 1) {
    await expect(readContent(bytes.subarray(0, byteCount))).rejects.toBeInstanceOf(FileRejection);
  }
});

test.each([
  ["In “Music”, the amount is missing or not valid.", { items: [buildItem({ amountMinor: 1.5 })] }],
  [
    "In “Music”, the currency is missing or not valid.",
    { items: [buildItem({ currency: "XXX" })] },
  ],
  [
    "In “Music”, the first due date is missing or not valid.",
    { items: [buildItem({ anchorDate: "2027-02-30" })] },
  ],
  ["In item number 1, the name is missing or not valid.", { items: [buildItem({ name: "" })] }],
  ["In item number 1, the content is missing or not valid.", { items: [null] }],
  ["Its list of confirmations is missing or not valid.", { confirmations: null }],
  [
    "In “Music”, the identifier is a duplicate of another record’s.",
    { items: [buildItem(), buildItem()] },
  ],
  [
    "In confirmation number 1, the item that it belongs to is missing from the backup.",
    { confirmations: [buildConfirmation({ itemId: "other" })] },
  ],
  [
    "In a pause of “Music”, the resume date is before the start of the pause.",
    { pauseSpans: [buildSpan({ to: "2027-01-31" })] },
  ],
  [
    "In “Music”, the status does not agree with its pause and cancellation dates.",
    { pauseSpans: [buildSpan()] },
  ],
  [
    "In “Music”, the status does not agree with its pause and cancellation dates.",
    { items: [buildItem({ pausedFrom: "2027-02-01" })] },
  ],
  [
    "In a confirmation of “Music”, the actual amount does not agree with whether it was charged.",
    { confirmations: [buildConfirmation({ outcome: "not_charged" })] },
  ],
  [
    "In a confirmation of “Music”, the due date is confirmed twice.",
    { confirmations: [buildConfirmation(), buildConfirmation({ id: "other" })] },
  ],
])("explains invalid case %#: %s", async (message, dataOverrides) => {
  await expect(readContent(await buildBackupText(dataOverrides))).rejects.toMatchObject({
    message,
  });
});
