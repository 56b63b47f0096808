import { z } from "zod";

import type { Formatter } from "../display/formatter";
import { describeAmountError } from "../display/labels";
import type { CurrencyCode } from "../ledger/currencies";
import { isLocalDate, type LocalDate } from "../ledger/local-date";
import { normalizeDigits, parseAmount } from "../ledger/money";
import { MAX_NOTES_LENGTH } from "../ledger/records";
import { cleanText, foldText } from "../ledger/text";

export interface FormEnvironment {
  locale: { groupingSeparator: string };
  formatter: Formatter;
  today: LocalDate;
}

export function createTextField(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const notesField = createTextField(MAX_NOTES_LENGTH);

/** A field that the current choices hide. Its content is kept, but not validated or saved. */
export const hiddenField = z.string().transform(() => null);

export const dateField = z.string().refine(isLocalDate, "Choose a date from 1970 to 2100.");

/** Converts typed text to minor units of `currency`. */
export function createAmountField(
  currency: CurrencyCode,
  { locale, formatter }: FormEnvironment,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, currency, locale.groupingSeparator);
    if (result.ok) return result.amountMinor;
    context.addIssue(describeAmountError(result.error, currency, formatter));
    return z.NEVER;
  });
}

/** Converts typed text to an integer from 1 to `maximum`. */
export function createCountField(maximum: number): z.ZodType<number, string> {
  const message = `Enter a whole number from 1 to ${maximum}.`;
  return z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(1, message).max(maximum, message));
}

/** Keyboards substitute curly quotes and cannot type every symbol, so only letters and digits count. */
function toComparableText(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, "") || text.trim();
}

export function createTypedConfirmationField(expectedText: string): z.ZodString {
  return z
    .string()
    .refine(
      (text) => toComparableText(text) === toComparableText(expectedText),
      "That doesn’t match.",
    );
}
