import * as fc from "fast-check";
import ICAL from "ical.js";
import Papa from "papaparse";

import { createInputFile } from "@/dev/node/services";
import { readCsvTable } from "@/libs/formats/import/csv-table";
import { planImport } from "@/libs/formats/import/import-plan";
import { applyHistory, historyArbitrary } from "@/test/fixtures/command-history";
import { createTestLedger } from "@/test/fixtures/ledger";

import { reverseConfirmations } from "../commands/confirmations";
import { importItems } from "../commands/import-items";
import { loadItemSummaries } from "../queries/occurrences";

const today = "2027-01-09";

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

describe("CSV", () => {
  const exportRows = async () =>
    Papa.parse(await ledger.exportText("csv"), { header: true, skipEmptyLines: true }).data;

  test("is one table of equal-width CRLF lines after a byte-order mark", async () => {
    ledger.confirmDate(ledger.addItem(), "2027-01-15");

    expect(await ledger.exportText("csv")).toMatch(/^\uFEFF(([^,\r\n]*,){27}[^,\r\n]*\r\n){3}$/);
  });

  test("puts every item before the first confirmation", async () => {
    ledger.confirmDate(ledger.addItem({ name: "A" }), "2027-01-15");
    ledger.addItem({ name: "B" });

    expect((await exportRows()).map(({ section, name }) => `${section} ${name}`)).toEqual([
      "item A",
      "item B",
      "confirmation A",
    ]);
  });

  test("marks a reversed confirmation", async () => {
    ledger.runCommand(reverseConfirmations, {
      confirmationIds: [ledger.confirmDate(ledger.addItem(), "2027-01-15")],
      reason: "Refund",
    });

    expect((await exportRows())[1]).toMatchObject({
      status: "reversed",
      reversal_reason: "Refund",
    });
  });

  test("shows the price in force", async () => {
    ledger.editItem(ledger.addItem(), { amountMinor: 5, currency: "KWD" }, "from-today");

    expect(await exportRows()).toMatchObject([{ amount: "0.005", currency: "KWD" }]);
  });

  test.each(["=1+1", "+1", "-1", "@a", "\ta", "\na", "'a"])(
    "keeps %j as text in a spreadsheet",
    async (text) => {
      ledger.addItem({ name: text, notes: text, category: text, paymentMethod: text });

      const escapedText = `'${text}`;
      expect(await exportRows()).toMatchObject([
        {
          name: escapedText,
          notes: escapedText,
          category: escapedText,
          payment_method: escapedText,
        },
      ]);
    },
  );

  test("imports back with the same names, notes, contracts, prices and next due dates", () => {
    const describeItems = ({ database }) =>
      loadItemSummaries(database, today).map(({ item, price, nextDueDate }) => [
        item.name,
        item.notes,
        item.category,
        item.noticePeriod,
        item.endDate,
        price,
        nextDueDate,
      ]);

    return fc.assert(
      fc.asyncProperty(historyArbitrary, async (steps) => {
        const [source, target] = [await createTestLedger(), await createTestLedger()];
        applyHistory(source, steps);
        const table = await readCsvTable(createInputFile(await source.exportText("csv")));

        target.runCommand(
          importItems,
          planImport(table, [], { today, defaultCurrency: "USD", answers: {} }).preview.newRows,
        );

        expect(describeItems(target)).toEqual(describeItems(source));
      }),
      { numRuns: 60 },
    );
  });
});

test.each([
  "Music\n  €10.00 monthly · EUR · Subscription · Active",
  "Notice period: 3 days",
  "Payment method: Visa",
  "Jan 15, 2027 · Music · €10.00 projected",
])("the text export holds %j", async (expectedText) => {
  ledger.addItem({ noticePeriod: { unit: "day", count: 3 }, paymentMethod: "Visa" });

  expect(await ledger.exportText("text")).toContain(expectedText);
});

describe("iCalendar", () => {
  async function exportValues(propertyName) {
    const events = ICAL.Component.fromString(await ledger.exportText("ics")).getAllSubcomponents(
      "vevent",
    );
    return events.map((event) => String(event.getFirstPropertyValue(propertyName)));
  }

  test("has a single all-day event in a short month", async () => {
    ledger.addItem({ anchorDate: "2027-01-31" });

    expect((await exportValues("dtstart")).slice(0, 3)).toEqual([
      "2027-01-31",
      "2027-02-28",
      "2027-03-31",
    ]);
  });

  test("covers 12 months", async () => {
    ledger.addItem({ anchorDate: today });

    expect(await exportValues("dtstart")).toHaveLength(12);
  });

  test("includes trial ends and cancel-by dates", async () => {
    ledger.addItem({
      name: "Gym; pool, spa",
      cycleUnit: "year",
      trialEndDate: "2027-01-14",
      noticePeriod: { unit: "day", count: 3 },
    });

    expect(await exportValues("summary")).toEqual([
      "Gym; pool, spa: €10.00 projected",
      "Gym; pool, spa: trial ends",
      "Gym; pool, spa: cancel-by date for the renewal projected on Jan 15, 2027",
    ]);
  });

  test("keeps its UIDs when the item is renamed on a later day", async () => {
    const itemId = ledger.addItem();
    const uids = await exportValues("uid");
    ledger.clock.localTime = "2027-01-10T12:00";

    ledger.editItem(itemId, { name: "Renamed" });

    expect(await exportValues("uid")).toEqual(uids);
  });

  test("folds lines at 75 octets", async () => {
    ledger.addItem({ name: "aé😀".repeat(26) });

    const lines = (await ledger.exportText("ics")).split("\r\n");

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });
});
