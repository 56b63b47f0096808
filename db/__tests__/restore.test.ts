import * as fc from "fast-check";

import { buildBackupText } from "@/test/fixtures/backup";
import { applyHistory, historyArbitrary } from "@/test/fixtures/command-history";
import { createTestLedger, getSqliteErrorCode } from "@/test/fixtures/ledger";
import {
  buildConfirmation,
  buildHistoryEvent,
  buildLedgerData,
  buildSegment,
  buildSpan,
  TIMESTAMP,
} from "@/test/fixtures/records";

import { commitRestore, previewRestore } from "../commands/restore";
import { loadSettings, updateSettings } from "../settings";

/** Checks `verifyPhones` on two ledgers that share one history and then diverge. */
function assertForTwoPhones(verifyPhones) {
  return fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      historyArbitrary,
      historyArbitrary,
      async (sharedSteps, firstSteps, secondSteps) => {
        const [first, second] = [await createTestLedger(), await createTestLedger()];
        applyHistory(first, sharedSteps);
        await second.restoreBackup(await first.exportText("json"), "replace");
        applyHistory(first, firstSteps);
        applyHistory(second, secondSteps);
        await verifyPhones(first, second);
      },
    ),
    { numRuns: 30 },
  );
}

async function exchangeBackups(first, second) {
  const [firstBackup, secondBackup] = [
    await first.exportText("json"),
    await second.exportText("json"),
  ];
  await first.restoreBackup(secondBackup, "merge");
  await second.restoreBackup(firstBackup, "merge");
}

const listReversedIds = (ledger) =>
  ledger
    .loadData()
    .confirmations.filter(({ reversedAt }) => reversedAt !== null)
    .map(({ id }) => id);

test("export then Replace reproduces the exported ledger", () =>
  assertForTwoPhones(async (first, second) => {
    await second.restoreBackup(await first.exportText("json"), "replace");

    expect(second.loadData()).toEqual(first.loadData());
  }));

test("merging a file twice equals merging it once", () =>
  assertForTwoPhones(async (first, second) => {
    const backup = await second.exportText("json");
    await first.restoreBackup(backup, "merge");
    const dataAfterOneMerge = first.loadData();

    await first.restoreBackup(backup, "merge");

    expect(first.loadData()).toEqual(dataAfterOneMerge);
  }));

test("two phones that merge each other's backups agree on every record and total", () =>
  assertForTwoPhones(async (first, second) => {
    await exchangeBackups(first, second);

    expect(first.loadData()).toEqual(second.loadData());
    expect(first.loadTotals("2024-01-01", "2028-12-31")).toEqual(
      second.loadTotals("2024-01-01", "2028-12-31"),
    );
  }));

test("a merge loses no reversal", () =>
  assertForTwoPhones(async (first, second) => {
    const reversedIds = [first, second].flatMap(listReversedIds);

    await exchangeBackups(first, second);

    expect(listReversedIds(first)).toEqual(expect.arrayContaining(reversedIds));
  }));

test("a merged ledger exports a valid backup", () =>
  assertForTwoPhones(async (first, second) => {
    await exchangeBackups(first, second);

    await expect(
      second.restoreBackup(await first.exportText("json"), "replace"),
    ).resolves.toBeUndefined();
  }));

describe.each(["merge", "replace"])("%s", (mode) => {
  const records = {
    priceSegments: [buildSegment()],
    pauseSpans: [buildSpan({ to: "2027-03-01" })],
    confirmations: [buildConfirmation()],
    historyEvents: [buildHistoryEvent()],
  };

  test.each(["items", ...Object.keys(records)])(
    "leaves the data unchanged when a write to %s fails",
    async (tableName) => {
      const ledger = await createTestLedger();
      ledger.confirmDate(ledger.addItem(), "2027-01-15");
      const dataBefore = ledger.loadData();
      ledger.injectWriteFailure(tableName);

      const errorCode = await getSqliteErrorCode(async () =>
        ledger.restoreBackup(await buildBackupText(records), mode),
      );

      expect(errorCode).toBe("SQLITE_CONSTRAINT_TRIGGER");
      expect(ledger.loadData()).toEqual(dataBefore);
    },
  );

  test("keeps the settings", async () => {
    const ledger = await createTestLedger();
    updateSettings(ledger, { reminderTime: "18:30" });

    await ledger.restoreBackup(await buildBackupText(), mode);

    expect(loadSettings(ledger.database).reminderTime).toBe("18:30");
  });
});

test("Replace also removes an item that was added after the preview", async () => {
  const ledger = await createTestLedger();
  const preview = previewRestore(ledger.database, { data: buildLedgerData() }, "replace");
  ledger.addItem();

  commitRestore(ledger.database, preview);

  expect(ledger.loadData()).toEqual(buildLedgerData());
});

test("Replace can swap which of two confirmations is the reversed one", async () => {
  const buildBackup = (reversedId) =>
    buildBackupText({
      confirmations: ["a", "b"].map((id) =>
        buildConfirmation({ id, reversedAt: id === reversedId ? TIMESTAMP : null }),
      ),
    });
  const ledger = await createTestLedger();
  await ledger.restoreBackup(await buildBackup("a"), "replace");

  await ledger.restoreBackup(await buildBackup("b"), "replace");

  expect(listReversedIds(ledger)).toEqual(["b"]);
});
