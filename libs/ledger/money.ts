import { getCurrency, type CurrencyCode } from "./currencies";

export interface Money {
  amountMinor: number;
  currency: CurrencyCode;
}

export const MAX_AMOUNT_MINOR = 99_999_999;

export type AmountError = "empty" | "negative" | "malformed" | "excess-decimals" | "too-large";

export type AmountParseResult =
  { ok: true; amountMinor: number } | { ok: false; error: AmountError };

export const ARABIC_DECIMAL_MARK = "\u066B";
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const GROUPING_ONLY_SEPARATORS = /[\s\u2019\u066C]/g;
const WESTERN_GROUPING = /^[1-9]\d{0,2}([.,'])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Converts Arabic-Indic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  // Both Unicode blocks start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns `text` with ASCII digits, and `'` for each separator that cannot be a decimal mark. */
function normalizeAmountText(text: string): string {
  return normalizeDigits(text.trim()).replace(GROUPING_ONLY_SEPARATORS, "'");
}

function findDecimalMark(text: string, digits: number, groupingSeparator: string): string | null {
  const separators = text.match(/\D/g) ?? [];
  const mark = separators.at(-1);
  if (mark !== "." && mark !== "," && mark !== ARABIC_DECIMAL_MARK) return null;
  const isRepeated = text.indexOf(mark) !== text.lastIndexOf(mark);
  const isLocaleGrouping =
    separators.length === 1 && /\D\d{3}$/.test(text) && mark === groupingSeparator && digits < 3;
  return isRepeated || isLocaleGrouping ? null : mark;
}

function isValidInteger(text: string): boolean {
  return /^\d*$/.test(text) || WESTERN_GROUPING.test(text) || INDIAN_GROUPING.test(text);
}

/** Parses `text` to minor units without floating point. A null `decimalMark` means no fraction. */
export function parseAmountWithDecimalMark(
  text: string,
  currency: CurrencyCode,
  decimalMark: string | null,
): AmountParseResult {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === "") return { ok: false, error: "empty" };
  if (/^[-\u2212]/.test(normalizedText)) return { ok: false, error: "negative" };

  const parts = decimalMark === null ? [normalizedText] : normalizedText.split(decimalMark);
  const [integerText, fractionText = ""] = parts;
  const isWellFormed =
    parts.length <= 2 &&
    /\d/.test(normalizedText) &&
    isValidInteger(integerText) &&
    /^\d*$/.test(fractionText);
  if (!isWellFormed) return { ok: false, error: "malformed" };

  const { digits } = getCurrency(currency);
  if (/[1-9]/.test(fractionText.slice(digits))) return { ok: false, error: "excess-decimals" };

  const amountMinor = Number(
    integerText.replace(/\D/g, "") + fractionText.slice(0, digits).padEnd(digits, "0"),
  );
  return amountMinor > MAX_AMOUNT_MINOR
    ? { ok: false, error: "too-large" }
    : { ok: true, amountMinor };
}

/**
 * Parses a typed amount with either decimal mark. A single separator before exactly three digits is
 * grouping only if it equals `groupingSeparator` and `currency` has fewer than three digits.
 */
export function parseAmount(
  text: string,
  currency: CurrencyCode,
  groupingSeparator: string,
): AmountParseResult {
  const decimalMark = findDecimalMark(
    normalizeAmountText(text),
    getCurrency(currency).digits,
    groupingSeparator,
  );
  return parseAmountWithDecimalMark(text, currency, decimalMark);
}

/** Returns the exact amount in major units, with a dot and no grouping, such as `1234.50`. */
export function formatDecimalAmount({ amountMinor, currency }: Money): string {
  const { digits } = getCurrency(currency);
  if (digits === 0) return String(amountMinor);
  const paddedText = String(amountMinor).padStart(digits + 1, "0");
  return `${paddedText.slice(0, -digits)}.${paddedText.slice(-digits)}`;
}

export function isSameMoney(first: Money, second: Money): boolean {
  return first.amountMinor === second.amountMinor && first.currency === second.currency;
}
