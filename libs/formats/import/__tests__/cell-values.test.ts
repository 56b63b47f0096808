import { planRows } from "./plan-csv";

const readFields = async (cells, options) =>
  (await planRows([cells], options)).preview.newRows[0].fields;

test.each([
  ["€9.9", 990, "EUR"],
  ["1.250,00 €", 125_000, "EUR"],
  ["£1,250.00", 125_000, "GBP"],
  ["1 250,50 eur", 125_050, "EUR"],
  ["CHF 1'250.–", 125_000, "CHF"],
  ["$.99", 99, "USD"],
  ["１，５００円", 1500, "JPY"],
  ["$12 CAD", 1200, "CAD"],
  ["R$ 29,90", 2990, "BRL"],
  ["JPY 1,500", 1500, "JPY"],
  ["₹1,23,456.00", 12_345_600, "INR"],
])("reads the amount %s", async (Amount, amountMinor, currency) => {
  expect(await readFields({ Amount })).toMatchObject({ amountMinor, currency });
});

test.each([
  "2027/1/31",
  "2027-01-31T23:30:00-08:00",
  "2027-01-31 00:00:00",
  "20270131",
  "46418",
  "2027年1月31日",
  "31.01.2027",
  "31-1-27",
  "1/31/2027 12:00 AM",
  "Jan 31, 2027",
  "31-JAN-27",
  "Sunday, 31st of January 2027",
  "31. Januar 2027",
])("reads the date %s", async (Due) => {
  expect((await readFields({ Due })).anchorDate).toBe("2027-01-31");
});

test.each([
  ["15th", "2027-02-15"],
  ["31", "2027-01-31"],
])("in February, anchors the day %s on %s", async (Due, anchorDate) => {
  expect(await readFields({ Due }, { today: "2027-02-10" })).toMatchObject({ anchorDate });
});

test.each([
  ["Weekly", 1, "week"],
  ["Bi-weekly", 2, "week"],
  ["every other week", 2, "week"],
  ["Every 28 Days", 4, "week"],
  ["per month", 1, "month"],
  ["QUARTERLY", 3, "month"],
  ["every three months", 3, "month"],
  ["Semi-annually", 6, "month"],
  ["twice a year", 6, "month"],
  ["p.a.", 1, "year"],
  ["2 yrs", 2, "year"],
])("reads the cycle %s", async (Cycle, cycleCount, cycleUnit) => {
  expect(await readFields({ Cycle })).toMatchObject({ cycleCount, cycleUnit });
});

test("multiplies a cycle by a separate interval column", async () => {
  expect(await readFields({ Every: "3", Cycle: "months" })).toMatchObject({
    cycleCount: 3,
    cycleUnit: "month",
  });
});

test("reads a cycle that follows the amount", async () => {
  expect(await readFields({ Amount: "€99/year", Cycle: "" })).toMatchObject({
    amountMinor: 9900,
    cycleUnit: "year",
  });
});

test.each([
  [{ Name: "" }, "No name"],
  [{ Name: "a".repeat(81) }, "More than 80 characters in the name"],
  [{ Amount: "" }, "No amount"],
  [{ Amount: "€5 or €6" }, "The amount “€5 or €6” is not a number"],
  [{ Amount: "-€5" }, "The amount “-€5” is negative"],
  [{ Amount: "€0.125" }, "The amount “€0.125” has more decimals than its currency"],
  [{ Currency: "USD" }, "The amount “€10” is not in the row’s currency, USD"],
  [{ Due: "2027-02-30" }, "“2027-02-30” is not a valid date with a day, month and year"],
  [{ Due: "15", Cycle: "yearly" }, "“15” is only a day, and this cycle needs a full date"],
  [{ Cycle: "One-time" }, "“One-time” does not fit a cycle of 1 to 52 weeks, months or years"],
])("lists a row with %j as not imported", async (cells, reason) => {
  expect((await planRows([cells])).preview.rejectedRows).toMatchObject([{ rowNumber: 2, reason }]);
});
