import { createTestLedger } from "@/test/fixtures/ledger";

import { reverseConfirmations } from "../commands/confirmations";
import { changePrice } from "../commands/items";
import { loadUpcoming } from "../queries/occurrences";

let ledger;
let itemId;

beforeEach(async () => {
  ledger = await createTestLedger("2027-04-01T12:00");
  itemId = ledger.addItem({ anchorDate: "2027-01-15" });
});

const loadOccurrences = () => ledger.loadOccurrences("2027-01-01", "2027-05-31");
const listMonthDays = () => loadOccurrences().map(({ dueDate }) => dueDate.slice(5));
const listAmounts = () => loadOccurrences().map(({ price }) => price.amountMinor);

test.each(["from-today", "correction"])(
  "moving the due day (%s) does not make paid months overdue",
  (scope) => {
    ledger.confirmDate(itemId, "2027-01-15");
    ledger.confirmDate(itemId, "2027-02-15");

    ledger.editItem(itemId, { anchorDate: "2027-01-20" }, scope);

    expect(loadUpcoming(ledger.database, "2027-04-01")).toMatchObject({
      overdue: [{ dueDate: "2027-03-15" }],
      next30Days: [{ dueDate: "2027-04-20" }],
    });
  },
);

test("a new schedule starts after a renewal that was confirmed early", () => {
  ledger.confirmDate(itemId, "2027-04-15");

  ledger.editItem(itemId, { anchorDate: "2027-01-10" }, "from-today");

  expect(listMonthDays()).toEqual(["01-15", "02-15", "03-15", "04-15", "05-10"]);
});

test("an earlier cutover ends every older schedule", () => {
  const confirmationId = ledger.confirmDate(itemId, "2027-04-15");
  ledger.editItem(itemId, { anchorDate: "2027-01-10" }, "from-today");
  ledger.runCommand(reverseConfirmations, { confirmationIds: [confirmationId], reason: "Mistake" });

  ledger.editItem(itemId, { anchorDate: "2027-01-05" }, "from-today");

  expect(listMonthDays()).toEqual(["01-15", "02-15", "03-15", "04-05", "05-05"]);
});

test("correcting an unconfirmed item replaces every earlier schedule and its tracking start", () => {
  ledger.editItem(itemId, { anchorDate: "2027-01-10" }, "from-today");

  ledger.editItem(itemId, { anchorDate: "2027-03-20" }, "correction");

  expect(listMonthDays()).toEqual(["03-20", "04-20", "05-20"]);
});

test.each([
  ["from-today", [1000, 1000, 1000, 1200, 1200]],
  ["correction", [1200, 1200, 1200, 1200, 1200]],
])("a new amount (%s) gives %j", (scope, expectedAmounts) => {
  ledger.editItem(itemId, { amountMinor: 1200 }, scope);

  expect(listAmounts()).toEqual(expectedAmounts);
});

test("a correction supersedes the segment in force, even if the clock went back", () => {
  ledger.runCommand(changePrice, {
    itemId,
    date: "2027-03-01",
    price: { amountMinor: 1200, currency: "EUR" },
  });
  ledger.clock.localTime = "2027-04-01T08:00";

  ledger.editItem(itemId, { amountMinor: 1300 }, "correction");

  expect(listAmounts()).toEqual([1000, 1000, 1300, 1300, 1300]);
});

test("a new currency leaves earlier amounts in their own currency", () => {
  ledger.editItem(itemId, { amountMinor: 1500, currency: "JPY" }, "from-today");

  expect(loadOccurrences().slice(2, 4)).toMatchObject([
    { price: { amountMinor: 1000, currency: "EUR" } },
    { price: { amountMinor: 1500, currency: "JPY" } },
  ]);
});

test("an edit advances updatedAt even if the clock went back", () => {
  ledger.clock.localTime = "2027-03-01T12:00";

  ledger.editItem(itemId, { notes: "Changed" });

  expect(ledger.loadData().items[0].updatedAt).toBe("2027-04-01T10:00:00.001Z");
});

test("an edit records the values before and after", () => {
  ledger.editItem(itemId, { category: "Audio" });

  expect(ledger.loadData().historyEvents[1]).toMatchObject({
    type: "edited",
    payload: { before: { category: null }, after: { category: "Audio" } },
  });
});

test("an edit that changes nothing writes nothing", () => {
  const dataBefore = ledger.loadData();

  ledger.editItem(itemId, {});

  expect(ledger.loadData()).toEqual(dataBefore);
});
