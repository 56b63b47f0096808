import * as fc from "fast-check";

import { rangeArbitrary } from "@/test/fixtures/arbitraries";
import { applyHistory, historyArbitrary } from "@/test/fixtures/command-history";
import { createTestLedger } from "@/test/fixtures/ledger";

import { reverseConfirmations } from "../commands/confirmations";
import { cancelItem, changePrice } from "../commands/items";
import { loadBreakdown } from "../queries/totals";

const ZERO_FIGURES = { projectedMinor: 0, projectedCount: 0, confirmedMinor: 0, confirmedCount: 0 };

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

const loadJanuary = () => ledger.loadTotals("2027-01-01", "2027-01-31");

test("an overdue renewal counts as projected, beside the confirmed ones", () => {
  const itemId = ledger.addItem({
    amountMinor: 33_000,
    cycleUnit: "week",
    anchorDate: "2019-06-07",
  });
  for (const dueDate of ["2019-06-07", "2019-06-14", "2019-06-21"]) {
    ledger.confirmDate(itemId, dueDate);
  }

  expect(ledger.loadTotals("2019-06-01", "2019-06-30")).toMatchObject([
    {
      confirmedMinor: 99_000,
      confirmedCount: 3,
      projectedMinor: 33_000,
      projectedCount: 1,
      overdueCount: 1,
    },
  ]);
});

test.each([
  ["2027-03-01", "2027-03-31", 6900],
  ["2027-04-01", "2027-04-30", 0],
])("a yearly item due in March projects, from %s to %s, %i", (from, to, projectedMinor) => {
  ledger.addItem({ amountMinor: 6900, cycleUnit: "year", anchorDate: "2027-03-01" });

  expect(ledger.loadTotals(from, to)).toMatchObject([{ projectedMinor }]);
});

test("a year uses the price in force on each date", () => {
  const itemId = ledger.addItem();
  ledger.runCommand(changePrice, {
    itemId,
    date: "2027-07-15",
    price: { amountMinor: 1200, currency: "EUR" },
  });

  expect(ledger.loadTotals("2027-01-01", "2027-12-31")).toMatchObject([
    { projectedMinor: 13_200, projectedCount: 12 },
  ]);
});

test("a charge counts in the month of its actual date", () => {
  ledger.confirmDate(ledger.addItem({ anchorDate: "2027-01-31" }), "2027-01-31", {
    actualAmountMinor: 1249,
    actualDate: "2027-02-02",
  });

  expect([...loadJanuary(), ...ledger.loadTotals("2027-02-01", "2027-02-28")]).toMatchObject([
    ZERO_FIGURES,
    { confirmedMinor: 1249 },
  ]);
});

test("a renewal that was not charged counts in neither figure", () => {
  ledger.confirmDate(ledger.addItem(), "2027-01-15", { outcome: "not_charged" });

  expect(loadJanuary()).toMatchObject([ZERO_FIGURES]);
});

test("a charge keeps its currency when the item's currency is corrected", () => {
  const itemId = ledger.addItem();
  ledger.confirmDate(itemId, "2027-01-15");

  ledger.editItem(itemId, { currency: "USD" });

  expect(loadJanuary()).toMatchObject([
    { currency: "EUR", confirmedMinor: 1000 },
    { currency: "USD", ...ZERO_FIGURES },
  ]);
});

describe("a charge after the cancellation date", () => {
  let confirmationId;

  beforeEach(() => {
    const itemId = ledger.addItem({ anchorDate: "2027-01-31" });
    confirmationId = ledger.confirmDate(itemId, "2027-01-31");
    ledger.runCommand(cancelItem, { itemId, date: "2027-01-20" });
  });

  test("is still listed", () => {
    expect(ledger.loadOccurrences("2027-01-01", "2027-12-31")).toMatchObject([
      { dueDate: "2027-01-31" },
    ]);
  });

  test("is still totalled", () => {
    expect(loadJanuary()).toMatchObject([{ confirmedMinor: 1000 }]);
  });

  test("leaves no card once it is reversed", () => {
    ledger.runCommand(reverseConfirmations, {
      confirmationIds: [confirmationId],
      reason: "Refund",
    });

    expect(loadJanuary()).toEqual([]);
  });
});

test("a renewal due today is not counted as overdue", () => {
  ledger.addItem({ anchorDate: "2027-01-09" });

  expect(loadJanuary()).toMatchObject([{ projectedCount: 1, overdueCount: 0 }]);
});

test("a chart puts a renewal in the week of its due date and a charge in that of its actual date", () => {
  ledger.addItem({ anchorDate: "2027-01-14" });
  ledger.confirmDate(ledger.addItem(), "2027-01-15", { actualDate: "2027-01-22" });

  expect(loadJanuary()[0].bars).toMatchObject([
    ZERO_FIGURES,
    { projectedMinor: 1000 },
    ZERO_FIGURES,
    { confirmedMinor: 1000 },
    ZERO_FIGURES,
  ]);
});

test("a breakdown treats labels that differ only in letter case as one", () => {
  for (const category of ["Home", "home"]) ledger.addItem({ category });
  const range = { from: "2027-01-01", to: "2027-01-31" };

  expect(
    loadBreakdown(ledger.database, { currency: "EUR", range, dimension: "category" }).rows,
  ).toMatchObject([{ projectedCount: 2 }]);
});

function sumParts(parts) {
  return Object.fromEntries(
    Object.keys(ZERO_FIGURES).map((name) => [
      name,
      parts.reduce((sum, part) => sum + part[name], 0),
    ]),
  );
}

function assertPartsAddUp(listParts) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, rangeArbitrary, async (steps, range) => {
      const randomLedger = await createTestLedger();
      applyHistory(randomLedger, steps);
      for (const total of randomLedger.loadTotals(range.from, range.to)) {
        expect(total).toMatchObject(sumParts(listParts(total, randomLedger.database, range)));
      }
    }),
    { numRuns: 30 },
  );
}

test("chart bars add up exactly to their card", () => assertPartsAddUp(({ bars }) => bars));

test.each(["item", "category", "paymentMethod"])(
  "the breakdown by %s adds up exactly to its card",
  (dimension) =>
    assertPartsAddUp(
      ({ currency }, database, range) =>
        loadBreakdown(database, { currency, range, dimension }).rows,
    ),
);
