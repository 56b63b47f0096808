import { buildItem } from "@/test/fixtures/records";
import { PERSONAL_CSV, SUBTRACKR_CSV, WALLOS_CSV } from "@/test/fixtures/spreadsheets";

import { planCsv, planRows } from "./plan-csv";

test("reads a Wallos export", async () => {
  expect((await planCsv(WALLOS_CSV)).preview).toMatchObject({
    newRows: [
      {
        fields: {
          name: "Podcasts",
          amountMinor: 450,
          currency: "EUR",
          anchorDate: "2027-01-27",
          category: "Audio",
          reminderEnabled: false,
        },
      },
      {
        fields: { name: "Arts & Crafts", amountMinor: 2700, currency: "GBP", cycleCount: 3 },
        pausedFrom: null,
        cancelledFrom: null,
      },
      { fields: { name: "Hosting", currency: "USD", cycleUnit: "year" }, pausedFrom: "2027-01-09" },
      { fields: { name: "Milk", cycleUnit: "week", cycleCount: 2 } },
    ],
    rejectedRows: [{ rowNumber: 6, name: "Locker" }],
  });
});

test("reads a SubTrackr export", async () => {
  expect((await planCsv(SUBTRACKR_CSV)).preview.newRows).toMatchObject([
    {
      fields: { name: "Manga", amountMinor: 980, currency: "JPY", anchorDate: "2026-05-31" },
      trackingStartDate: "2027-02-28",
    },
    {
      fields: {
        name: "Sewerage",
        cycleUnit: "month",
        cycleCount: 6,
        noticePeriod: { unit: "day", count: 30 },
      },
    },
    {
      fields: {
        name: "+Yoga",
        kind: "subscription",
        anchorDate: "2027-01-12",
        trialEndDate: "2027-01-12",
      },
    },
    { fields: { name: "Old phone" }, cancelledFrom: "2027-01-09" },
  ]);
});

test("reads a personal spreadsheet", async () => {
  expect((await planCsv(PERSONAL_CSV)).preview).toMatchObject({
    newRows: [
      { fields: { name: "Mortgage", amountMinor: 118_000, anchorDate: "2027-07-01" } },
      {
        fields: {
          name: "Crèche lunches",
          amountMinor: 2240,
          cycleCount: 2,
          notes: "Two children; term time",
        },
      },
      {
        fields: {
          name: "Car insurance",
          amountMinor: 46_500,
          cycleUnit: "year",
          anchorDate: "2027-09-03",
        },
      },
    ],
    rejectedRows: [{ rowNumber: 8, name: "Total", reason: "No cycle or date" }],
  });
});

const CLEAN_CSV =
  'Name,Price,Cycle,Next due\n"Gym, pool",€12.50,monthly,2027-02-01\nWater,€84,quarterly,2027-03-10\n';

test.each([
  ["semicolons", CLEAN_CSV.replace(/,(?! )/g, ";")],
  ["tabs", CLEAN_CSV.replace(/,(?! )/g, "\t")],
  ["stray spaces", CLEAN_CSV.replace(/,(?! )|\n/g, " $& ")],
  ["an upper-case header", CLEAN_CSV.replace(/.*/, (header) => header.toUpperCase())],
  ["CR line endings", CLEAN_CSV.replaceAll("\n", "\r")],
  ["mixed line endings", CLEAN_CSV.replace("\n", "\r\n")],
  ["a separator hint, a title and blank rows", `sep=,\nBills; 2027\n\n${CLEAN_CSV},,,\n`],
  ["the currency in the header", CLEAN_CSV.replaceAll("€", "").replace("Price", "Price (EUR)")],
])("a file with %s gives the same items as a clean one", async (_, content) => {
  const listFields = async (text) =>
    (await planCsv(text)).preview.newRows.map(({ fields }) => fields);

  expect(await listFields(content)).toEqual(await listFields(CLEAN_CSV));
});

test("a past due date is tracked from today", async () => {
  expect((await planRows([{ Due: "2026-03-05" }])).preview.newRows).toMatchObject([
    { trackingStartDate: "2027-01-09" },
  ]);
});

test("only the row with the same name, price, currency and cycle is already in the ledger", async () => {
  const item = buildItem({ name: "Gym" });

  const { preview } = await planRows(
    [{ Name: "GYM" }, { Name: "Pool" }, { Amount: "€11" }, { Amount: "£10" }, { Cycle: "yearly" }],
    { ledgerItems: [{ item, price: item }] },
  );

  expect(preview.existingRows).toMatchObject([{ rowNumber: 2 }]);
});

test("an unquoted decimal comma does not become another amount", async () => {
  expect(
    (await planCsv("Name,Cycle,Due,Price\nGym,monthly,2027-02-01,€12,50")).preview,
  ).toMatchObject({ newRows: [], rejectedRows: [{ rowNumber: 2 }] });
});

const buildLongFile = (rowCount) =>
  `Name,Price,Cycle,Due\n${"Gym,€1,monthly,2027-02-01\n".repeat(rowCount)}`;

test("reads 5,000 items", async () => {
  expect((await planCsv(buildLongFile(5000))).preview.newRows).toHaveLength(5000);
});

test.each([
  ["Windows-1252", Buffer.from("Name,Price\nCafé,1", "latin1"), "CSV UTF-8"],
  ["UTF-16", Buffer.from("Name,Price\nGym,1", "utf16le"), "CSV UTF-8"],
  ["a workbook", Buffer.from("504b03041400060008", "hex"), "CSV UTF-8"],
  ["over 10 MB", Buffer.alloc(10 * 1024 * 1024 + 1), "up to 10 MB"],
  ["5,001 items", buildLongFile(5001), "up to 5,000 items"],
  ["an unclosed quote", 'Name,Price\n"Gym,1\nWater,2', "Row 2"],
  ["only a header", "Name,Price\n", "on each row"],
])("refuses %s", async (_, content, expectedMessage) => {
  await expect(planCsv(content)).rejects.toThrow(expectedMessage);
});

test("an item named Confirmation is not mistaken for a confirmation row", async () => {
  expect((await planRows([{ Name: "Confirmation" }])).preview.newRows).toHaveLength(1);
});
