import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildBackupText } from "@/test/fixtures/backup";
import { buildItem } from "@/test/fixtures/records";
import { WALLOS_CSV } from "@/test/fixtures/spreadsheets";

function inspectFile(fileName, content, ...options) {
  const directory = mkdtempSync(path.join(tmpdir(), "duedot-inspect-"));
  writeFileSync(path.join(directory, fileName), content);
  const nodeArguments = [
    "--import",
    "tsx",
    "dev/inspect/inspect-ledger.ts",
    "--now",
    "2027-01-09T12:00",
    ...options,
    path.join(directory, fileName),
  ];
  const result = spawnSync(process.execPath, nodeArguments, {
    encoding: "utf8",
    env: { ...process.env, TZ: "Asia/Tokyo" },
  });
  rmSync(directory, { recursive: true });
  return result;
}

test("prints the items, occurrences, totals and reminders of a backup", async () => {
  const item = buildItem({ reminderEnabled: true, endDate: "2027-01-15" });

  const { stdout } = inspectFile(
    "backup.json",
    await buildBackupText({ items: [item] }),
    "--from",
    "2027-01-01",
    "--to",
    "2027-12-31",
  );

  expect(JSON.parse(stdout)).toEqual({
    items: [item],
    occurrences: [
      {
        itemId: "item-1",
        dueDate: "2027-01-15",
        projectedAmountMinor: 1000,
        currency: "EUR",
        state: "projected",
      },
    ],
    totals: [
      {
        currency: "EUR",
        projectedMinor: 1000,
        projectedCount: 1,
        confirmedMinor: 0,
        confirmedCount: 0,
      },
    ],
    reminders: [{ itemId: "item-1", dueDate: "2027-01-15", fireAt: "2027-01-13T00:00:00.000Z" }],
  });
});

test.each([
  ["a rejected file", ["backup.json", "{"], 1, "not JSON"],
  ["an open question", ["list.csv", WALLOS_CSV], 1, "Which currency is “$”?"],
  ["a skipped row", ["list.csv", WALLOS_CSV, "--currency", "USD"], 0, "Row 6 (Locker) skipped"],
])("names %s on standard error", (_, inspectArguments, status, expectedText) => {
  expect(inspectFile(...inspectArguments)).toMatchObject({
    status,
    stderr: expect.stringContaining(expectedText),
  });
});
