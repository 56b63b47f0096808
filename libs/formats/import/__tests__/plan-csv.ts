import { createInputFile } from "@/dev/node/services";

import { readCsvTable } from "../csv-table";
import { planImport } from "../import-plan";

export async function planCsv(content, { ledgerItems = [], ...options } = {}) {
  return planImport(await readCsvTable(createInputFile(content)), ledgerItems, {
    today: "2027-01-09",
    defaultCurrency: "USD",
    answers: {},
    ...options,
  });
}

/** Plans a file with one row for each entry of `rows`, which overrides the cells of a valid row. */
export function planRows(rows, options) {
  const records = rows.map((cells) => ({
    Name: "Gym",
    Amount: "€10",
    Cycle: "monthly",
    Due: "2027-01-31",
    ...cells,
  }));
  return planCsv(
    [Object.keys(records[0]), ...records.map(Object.values)]
      .map((cells) => cells.join("\t"))
      .join("\n"),
    options,
  );
}
