import { ARABIC_DECIMAL_MARK, normalizeDigits } from "../../ledger/money";

export type DecimalMark = "." | ",";

export interface AmountText {
  numberText: string;
  /** The symbol or code beside the number. */
  currencyText: string;
  /** What follows `/` or `per`, as in `$9.99/month`. */
  cycleText: string;
}

const NUMBER_PATTERN = /\d(?:[\d.,'\u2019\u066C\s]*\d)?/;

/** Splits an amount cell into its parts. Returns null unless it holds exactly one number. */
export function splitAmountText(text: string): AmountText | null {
  const [priceText, cycleText = ""] = normalizeDigits(text.normalize("NFKC"))
    .replace(ARABIC_DECIMAL_MARK, ".")
    .replace(/[.,/][-\u2013]+/, "") // `12,-` is a whole amount.
    .replace(/(^|[^\p{L}\d])([.,]\d)/u, (_, prefix, fraction) => `${prefix}0${fraction}`)
    .split(/\/| per /i);
  const match = NUMBER_PATTERN.exec(priceText);
  const surroundingText = priceText.replace(NUMBER_PATTERN, " ");
  if (!match || /[\d%]/.test(surroundingText) || /^[\d\s]+$/.test(cycleText)) return null;

  const isNegative = /[-\u2212]/.test(surroundingText) || /\(\D*\d/.test(priceText);
  return {
    numberText: isNegative ? `-${match[0]}` : match[0],
    currencyText: surroundingText.replace(/[-\u2212()+']/g, "").trim(),
    cycleText,
  };
}

function getOtherMark(mark: string): DecimalMark {
  return mark === "." ? "," : ".";
}

/** Returns whether `numberText`, such as `1,250`, is valid with either decimal mark. */
export function isDecimalMarkAmbiguous(numberText: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
}

/** Returns the decimal mark that `numberText` proves, or null if it has no mark or is ambiguous. */
export function detectDecimalMark(numberText: string): DecimalMark | null {
  const lastMark = numberText.match(/[.,]/g)?.at(-1);
  if (lastMark === undefined || isDecimalMarkAmbiguous(numberText)) return null;
  const isGrouping = numberText.indexOf(lastMark) !== numberText.lastIndexOf(lastMark);
  return isGrouping ? getOtherMark(lastMark) : (lastMark as DecimalMark);
}
