import { createTestLedger, getSqliteErrorCode } from "@/test/fixtures/ledger";
import { buildFields, buildLedgerData } from "@/test/fixtures/records";

import { reverseConfirmations } from "../commands/confirmations";
import { importItems } from "../commands/import-items";
import { cancelItem, changePrice, deleteItem, pauseItem, resumeItem } from "../commands/items";
import { findOccurrenceDetail } from "../queries/occurrences";

const date = "2027-02-01";

let ledger;
let itemId;
let confirmationId;

beforeEach(async () => {
  ledger = await createTestLedger();
  itemId = ledger.addItem();
  confirmationId = ledger.confirmDate(itemId, "2027-01-15");
});

const reverseConfirmation = () =>
  ledger.runCommand(reverseConfirmations, { confirmationIds: [confirmationId], reason: "Refund" });

test.each([
  ["create", () => ledger.addItem()],
  ["edit", () => ledger.editItem(itemId, { amountMinor: 1 }, "from-today")],
  ["pause", () => ledger.runCommand(pauseItem, { itemId, date })],
  ["cancel", () => ledger.runCommand(cancelItem, { itemId, date })],
  [
    "change price",
    () =>
      ledger.runCommand(changePrice, { itemId, date, price: { amountMinor: 1, currency: "EUR" } }),
  ],
  ["confirm", () => ledger.confirmDate(itemId, "2027-02-15")],
  ["reverse", reverseConfirmation],
  [
    "import",
    () =>
      ledger.runCommand(importItems, [
        { fields: buildFields(), trackingStartDate: null, pausedFrom: null, cancelledFrom: null },
      ]),
  ],
])("%s changes nothing when its history event cannot be written", async (_, runCommand) => {
  const dataBefore = ledger.loadData();
  ledger.injectWriteFailure("historyEvents");

  expect(await getSqliteErrorCode(runCommand)).toBe("SQLITE_CONSTRAINT_TRIGGER");
  expect(ledger.loadData()).toEqual(dataBefore);
});

test("an occurrence cannot have two unreversed confirmations", async () => {
  expect(await getSqliteErrorCode(() => ledger.confirmDate(itemId, "2027-01-15"))).toBe(
    "SQLITE_CONSTRAINT_UNIQUE",
  );
});

test("a reversed occurrence can be confirmed again", () => {
  reverseConfirmation();

  ledger.confirmDate(itemId, "2027-01-15");

  expect(ledger.loadData().confirmations).toMatchObject([
    { reversalReason: "Refund" },
    { reversedAt: null },
  ]);
});

test("a confirmation cannot be reversed twice", () => {
  reverseConfirmation();

  expect(reverseConfirmation).toThrow("already reversed");
});

test("a reversed date can still be opened after a cancellation removes it from the projection", () => {
  reverseConfirmation();

  ledger.runCommand(cancelItem, { itemId, date: "2027-01-01" });

  expect(findOccurrenceDetail(ledger.database, itemId, "2027-01-15")).toMatchObject({
    confirmation: null,
  });
});

test("a cancelled item cannot be changed", () => {
  ledger.runCommand(cancelItem, { itemId, date });

  expect(() => ledger.editItem(itemId, { notes: "Changed" })).toThrow("is cancelled");
});

test("a resume date cannot be before its pause", () => {
  ledger.runCommand(pauseItem, { itemId, date });

  expect(() => ledger.runCommand(resumeItem, { itemId, date: "2027-01-31" })).toThrow(
    "is before pausedFrom",
  );
});

test("deleting an item removes all of its records", () => {
  ledger.runCommand(pauseItem, { itemId, date });
  ledger.editItem(itemId, { amountMinor: 1 }, "from-today");

  ledger.runCommand(deleteItem, itemId);

  expect(ledger.loadData()).toEqual(buildLedgerData({ items: [] }));
});

test.each([
  { name: "" },
  { amountMinor: 100_000_000 },
  { cycleCount: 53 },
  { anchorDate: "2027-02-30" },
  { kind: "loan" },
])("the schema refuses %j", async (overrides) => {
  expect(await getSqliteErrorCode(() => ledger.addItem(overrides))).toBe("SQLITE_CONSTRAINT_CHECK");
});

test("the last charge skips a renewal that was not charged", () => {
  ledger.confirmDate(itemId, "2027-02-15", { outcome: "not_charged" });

  expect(findOccurrenceDetail(ledger.database, itemId, "2027-03-15").lastCharge.dueDate).toBe(
    "2027-01-15",
  );
});
