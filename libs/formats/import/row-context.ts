import { detectDecimalMark, splitAmountText, type DecimalMark } from "./amount-text";
import type { ImportField } from "./columns";
import { detectDateOrder, type DateOrder } from "./date-text";
import { UnansweredQuestion, type ImportAnswers } from "./questions";
import type { CurrencyCode } from "../../ledger/currencies";
import type { LocalDate } from "../../ledger/local-date";

const DATE_FIELDS = [
  "dueDate",
  "startDate",
  "trialEndDate",
  "endDate",
  "pausedFrom",
  "cancelledFrom",
] as const;

export type DateField = (typeof DATE_FIELDS)[number];

/** The cell text of each field in one row. A field that the file lacks is empty. */
export type RowValues = Record<ImportField, string>;

export interface ImportOptions {
  today: LocalDate;
  defaultCurrency: CurrencyCode | null;
  answers: ImportAnswers;
}

/** The decisions that are made once per column. */
export interface RowContext extends ImportOptions {
  dateOrders: Record<DateField, DateOrder>;
  /** Null if the amounts prove no single mark and the user has not chosen one. */
  decimalMark: DecimalMark | null;
  /** The currency that the amount column's header names, or empty. */
  headerCurrencyText: string;
}

/** Returns whether the row comes from Duedot's own export. */
export function isOwnRow(values: RowValues): boolean {
  return values.section.toLowerCase() === "item";
}

function resolveDateOrder(texts: string[], answers: ImportAnswers): DateOrder {
  const detection = detectDateOrder(texts);
  if ("order" in detection) return detection.order;
  if (answers.dateOrder) return answers.dateOrder;
  throw new UnansweredQuestion({ topic: "date-order", text: detection.ambiguousText });
}

function resolveDecimalMark(rows: RowValues[], answers: ImportAnswers): DecimalMark | null {
  const provenMarks = new Set(
    rows.flatMap(
      ({ amount }) => detectDecimalMark(splitAmountText(amount)?.numberText ?? "") ?? [],
    ),
  );
  if (provenMarks.size === 1) return [...provenMarks][0];
  const isUneditedExport = rows.every((values) => isOwnRow(values) && !values.amount.includes(","));
  return isUneditedExport ? "." : (answers.decimalMark ?? null);
}

export function buildRowContext(
  rows: RowValues[],
  headerCurrencyText: string,
  options: ImportOptions,
): RowContext {
  const dateOrders = DATE_FIELDS.map((field) => {
    const texts = rows.map((values) => values[field]);
    return [field, resolveDateOrder(texts, options.answers)];
  });
  return {
    ...options,
    dateOrders: Object.fromEntries(dateOrders),
    decimalMark: resolveDecimalMark(rows, options.answers),
    headerCurrencyText,
  };
}
