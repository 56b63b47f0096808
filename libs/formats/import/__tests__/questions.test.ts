import { planCsv, planRows } from "./plan-csv";

describe.each([
  ["date-order", { Due: "02/03/2027" }, { dateOrder: "month-first" }, { anchorDate: "2027-02-03" }],
  ["decimal-mark", { Amount: "€1.250" }, { decimalMark: "," }, { amountMinor: 125_000 }],
  ["currency", { Amount: "99 kr" }, { currencies: new Map([["kr", "NOK"]]) }, { currency: "NOK" }],
  ["currency", { Amount: "99" }, { currencies: new Map([["", "CHF"]]) }, { currency: "CHF" }],
  [
    "cycle",
    { Cycle: "Bimonthly" },
    { cycles: new Map([["bimonthly", { cycleUnit: "month", cycleCount: 2 }]]) },
    { cycleCount: 2 },
  ],
  [
    "cycle",
    { Cycle: "" },
    { cycles: new Map([["", { cycleUnit: "year", cycleCount: 1 }]]) },
    { cycleUnit: "year" },
  ],
])("the %s of %j", (topic, cells, answers, expectedFields) => {
  test("is asked for", async () => {
    expect(await planRows([cells])).toMatchObject({ question: { topic } });
  });

  test("is answered once for all rows", async () => {
    expect((await planRows([cells, cells], { answers })).preview.newRows).toMatchObject([
      { fields: expectedFields },
      { fields: expectedFields },
    ]);
  });
});

test.each([
  ["13/03/2027", "2027-03-02"],
  ["03/13/2027", "2027-02-03"],
])("%s in the column makes 02/03/2027 mean %s", async (otherDate, expectedDate) => {
  expect(
    (await planRows([{ Due: "02/03/2027" }, { Due: otherDate }])).preview.newRows[0].fields
      .anchorDate,
  ).toBe(expectedDate);
});

test("a column with both date orders is asked about", async () => {
  expect(await planRows([{ Due: "13/03/2027" }, { Due: "03/13/2027" }])).toMatchObject({
    question: { topic: "date-order" },
  });
});

test.each([
  ["€9,99", 125_000],
  ["€9.99", 125],
])("%s in the column makes €1.250 mean %i minor units", async (otherAmount, expectedAmount) => {
  expect(
    (await planRows([{ Amount: "€1.250" }, { Amount: otherAmount }])).preview.newRows[0].fields
      .amountMinor,
  ).toBe(expectedAmount);
});

describe("a file without a header", () => {
  const content = "Gym;12,50 €;monthly;2027-02-01";

  test("needs its columns assigned", async () => {
    expect(await planCsv(content)).toEqual({
      question: { topic: "columns", missingFields: ["name", "amount", "dueDate"] },
    });
  });

  test("keeps its first row as an item", async () => {
    const { preview } = await planCsv(content, {
      answers: { columns: { name: 0, amount: 1, cycle: 2, dueDate: 3 } },
    });

    expect(preview.newRows).toMatchObject([{ fields: { name: "Gym", amountMinor: 1250 } }]);
  });
});
