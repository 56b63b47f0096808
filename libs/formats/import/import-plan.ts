import { IMPORT_FIELDS, listMissingFields, matchColumns, type ColumnMapping } from "./columns";
import type { CsvRow, CsvTable } from "./csv-table";
import { extractHeaderCurrency } from "./currency-text";
import {
  RowRejection,
  UnansweredQuestion,
  type ImportAnswers,
  type ImportQuestion,
} from "./questions";
import { buildRowContext, type ImportOptions, type RowValues } from "./row-context";
import { readRowItem, type ImportedItem } from "./row-item";
import type { ItemSummary } from "../../ledger/item-list";
import type { Money } from "../../ledger/money";
import type { Cycle } from "../../ledger/records";

interface RejectedRow {
  rowNumber: number;
  name: string;
  reason: string;
}

export interface ImportedRow extends ImportedItem {
  rowNumber: number;
}

export interface ImportPreview {
  newRows: ImportedRow[];
  /** Rows that match an item in the ledger by name, price, currency and cycle. */
  existingRows: ImportedRow[];
  rejectedRows: RejectedRow[];
}

export type ImportPlan = { question: ImportQuestion } | { preview: ImportPreview };

export function getColumnMapping(table: CsvTable, answers: ImportAnswers): ColumnMapping {
  return answers.columns ?? matchColumns(table.headerCells ?? []);
}

function getRowValues({ cells }: CsvRow, mapping: ColumnMapping): RowValues {
  return Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, cells[mapping[field] ?? -1] ?? ""]),
  ) as RowValues;
}

function getMatchKey(
  { name, cycleUnit, cycleCount }: Cycle & { name: string },
  price: Money,
): string {
  const cycle = cycleUnit === "year" ? [cycleCount * 12, "month"] : [cycleCount, cycleUnit];
  return [price.amountMinor, price.currency, ...cycle, name.normalize().toLowerCase()].join(" ");
}

function buildPreview(
  table: CsvTable,
  ledgerItems: ItemSummary[],
  options: ImportOptions,
): ImportPreview {
  const mapping = getColumnMapping(table, options.answers);
  const missingFields = listMissingFields(mapping);
  if (missingFields.length > 0) throw new UnansweredQuestion({ topic: "columns", missingFields });

  const allValues = table.rows.map((row) => getRowValues(row, mapping));
  const amountHeader = table.headerCells?.[mapping.amount ?? -1] ?? "";
  const context = buildRowContext(
    allValues,
    extractHeaderCurrency(amountHeader).currencyText,
    options,
  );
  const ledgerKeys = new Set(ledgerItems.map(({ item, price }) => getMatchKey(item, price)));

  const preview: ImportPreview = { newRows: [], existingRows: [], rejectedRows: [] };
  table.rows.forEach(({ rowNumber, cells }, rowIndex) => {
    try {
      if (cells.slice(table.columnCount).some(Boolean)) {
        throw new RowRejection(
          "More cells than the header has. A value may hold an unquoted separator",
        );
      }
      const item = readRowItem(allValues[rowIndex], context);
      const isInLedger = ledgerKeys.has(getMatchKey(item.fields, item.fields));
      (isInLedger ? preview.existingRows : preview.newRows).push({ ...item, rowNumber });
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      preview.rejectedRows.push({
        rowNumber,
        name: allValues[rowIndex].name,
        reason: error.message,
      });
    }
  });
  return preview;
}

/** Returns the first question that `options.answers` leaves open, or else the preview. */
export function planImport(
  table: CsvTable,
  ledgerItems: ItemSummary[],
  options: ImportOptions,
): ImportPlan {
  try {
    return { preview: buildPreview(table, ledgerItems, options) };
  } catch (error) {
    if (error instanceof UnansweredQuestion) return { question: error.question };
    throw error;
  }
}
