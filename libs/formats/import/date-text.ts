import {
  addMonths,
  buildDate,
  fromDayNumber,
  getMonth,
  getYear,
  isLocalDate,
  type LocalDate,
} from "../../ledger/local-date";
import { normalizeDigits } from "../../ledger/money";
import { foldText } from "../../ledger/text";

export type DateOrder = "day-first" | "month-first";

/** Month names and abbreviations in English, German, French and Spanish, without diacritics. */
const MONTH_PATTERNS = [
  /\b(jan|ene)/,
  /\b(feb|fev)/,
  /\b(mar|mrz)/,
  /\b(apr|avr|abr)/,
  /\b(may|mai)/,
  /\b(jun|juin)/,
  /\b(jul|juil)/,
  /\b(aug|aout|ago)/,
  /\bsep/,
  /\b(oct|okt)/,
  /\bnov/,
  /\b(dec|dez|dic)/,
];

const TIME_SUFFIX = /(t|,? | at )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})\D?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
/** A date cell that lost its format holds a day count from 1900. This range is 1982 to 2091. */
const SERIAL_PATTERN = /^[3-6]\d{4}$/;
const SERIAL_OF_1970 = 25_569;
const YEAR_LAST_PATTERN = /^(?:[a-z]+,? )?(\d{1,2})[-./ ]+(\d{1,2})[-./ ]+(\d{4}|\d{2})\.?$/;
const DAY_OF_MONTH_PATTERN =
  /^(?:on |the |every |day )*(\d{1,2})(?:st|nd|rd|th|\.|[.,]0+)?(?: of (?:the|each|every) month)?$/;

/** Drops the time and the offset of a timestamp, which keeps the date as it is written. */
function normalizeDateText(text: string): string {
  return normalizeDigits(foldText(text)).replace(/\s+/g, " ").replace(TIME_SUFFIX, "");
}

function buildValidDate(
  yearText: string,
  month: string | number,
  dayText: string,
): LocalDate | null {
  const century = Number(yearText) < 70 ? "20" : "19";
  const date = buildDate(Number(yearText.padStart(4, century)), Number(month), Number(dayText));
  return isLocalDate(date) ? date : null;
}

function parseSpelledDate(text: string): LocalDate | null {
  const words = text.replace(/\d+/g, " ");
  const months = MONTH_PATTERNS.flatMap((pattern, index) =>
    pattern.test(words) ? [index + 1] : [],
  );
  const numbers: string[] = text.match(/\d+/g) ?? [];
  if (months.length !== 1 || numbers.length !== 2) return null;
  const [dayText, yearText] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return yearText.length % 2 === 0 ? buildValidDate(yearText, months[0], dayText) : null;
}

/** Parses a complete date. `order` applies only to numeric dates that end with the year. */
export function parseDateText(text: string, order: DateOrder): LocalDate | null {
  const dateText = normalizeDateText(text);
  if (SERIAL_PATTERN.test(dateText)) return fromDayNumber(Number(dateText) - SERIAL_OF_1970);
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
  if (yearFirstMatch) {
    return buildValidDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3]);
  }

  const yearLastMatch = YEAR_LAST_PATTERN.exec(dateText);
  if (!yearLastMatch) return parseSpelledDate(dateText);
  const [, first, second, yearText] = yearLastMatch;
  return order === "day-first"
    ? buildValidDate(yearText, second, first)
    : buildValidDate(yearText, first, second);
}

/** Parses text such as `31st` to that day of the latest month, up to the current one, that has it. */
export function parseDayOfMonthText(text: string, today: LocalDate): LocalDate | null {
  const dayText = DAY_OF_MONTH_PATTERN.exec(normalizeDateText(text))?.[1];
  if (dayText === undefined) return null;
  const buildInMonthOf = (date: LocalDate): LocalDate | null =>
    buildValidDate(String(getYear(date)), getMonth(date), dayText);
  // The month before a short month always has 31 days.
  return buildInMonthOf(today) ?? buildInMonthOf(addMonths(today, -1));
}

/** Returns the order that a column's values prove, or a value that has two readings if they prove none. */
export function detectDateOrder(texts: string[]): { order: DateOrder } | { ambiguousText: string } {
  const provenOrders = new Set<DateOrder>();
  let orderDependentText: string | undefined;
  let ambiguousText: string | undefined;
  for (const text of new Set(texts)) {
    const dayFirstDate = parseDateText(text, "day-first");
    const monthFirstDate = parseDateText(text, "month-first");
    if (dayFirstDate === monthFirstDate) continue;
    orderDependentText ??= text;
    if (dayFirstDate && monthFirstDate) ambiguousText ??= text;
    else provenOrders.add(dayFirstDate ? "day-first" : "month-first");
  }
  if (orderDependentText === undefined) return { order: "day-first" };
  return provenOrders.size === 1
    ? { order: [...provenOrders][0] }
    : { ambiguousText: ambiguousText ?? orderDependentText };
}
