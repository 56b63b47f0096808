import { readFile, stat } from "node:fs/promises";

import { importItems } from "@/db/commands/import-items";
import { commitRestore, previewRestore } from "@/db/commands/restore";
import type { ExportContext } from "@/db/exports";
import { loadItemSummaries } from "@/db/queries/occurrences";
import { readBackup } from "@/libs/formats/backup/backup-file";
import { FileRejection } from "@/libs/formats/file-rejection";
import { readCsvTable } from "@/libs/formats/import/csv-table";
import { planImport } from "@/libs/formats/import/import-plan";
import { describeQuestion } from "@/libs/formats/import/questions";
import type { CurrencyCode } from "@/libs/ledger/currencies";
import type { InputFile } from "@/libs/services/files";

/** Workbooks go to the CSV reader too, which explains how to convert them. */
const SPREADSHEET_PATH_PATTERN = /\.(csv|tsv|txt|xlsx?|ods|numbers)$/i;

async function importCsv(
  context: ExportContext,
  file: InputFile,
  defaultCurrency: CurrencyCode | null,
): Promise<string[]> {
  const { database, today } = context;
  const answers = defaultCurrency === null ? {} : { currencies: new Map([["", defaultCurrency]]) };
  const plan = planImport(await readCsvTable(file), loadItemSummaries(database, today), {
    today,
    defaultCurrency,
    answers,
  });
  if ("question" in plan) {
    const { title, message } = describeQuestion(plan.question);
    throw new FileRejection(title, message);
  }

  const { newRows, existingRows, rejectedRows } = plan.preview;
  importItems(context, newRows);
  const skippedRows = [
    ...rejectedRows,
    ...existingRows.map(({ rowNumber, fields }) => ({
      rowNumber,
      name: fields.name,
      reason: "Already in the ledger",
    })),
  ];
  return skippedRows.map(
    ({ rowNumber, name, reason }) => `Row ${rowNumber} (${name}) skipped: ${reason}`,
  );
}

/** Imports a spreadsheet or merges a backup, and returns one line for each skipped row. */
export async function loadFile(
  context: ExportContext,
  path: string,
  defaultCurrency: CurrencyCode | null,
): Promise<string[]> {
  const file = { byteCount: (await stat(path)).size, readBytes: () => readFile(path) };
  if (SPREADSHEET_PATH_PATTERN.test(path)) return importCsv(context, file, defaultCurrency);
  const backup = await readBackup(file, context.crypto);
  commitRestore(context.database, previewRestore(context.database, backup, "merge"));
  return [];
}
