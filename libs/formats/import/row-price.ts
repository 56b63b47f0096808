import {
  detectDecimalMark,
  isDecimalMarkAmbiguous,
  type AmountText,
  type DecimalMark,
} from "./amount-text";
import { listCurrencyCandidates } from "./currency-text";
import { RowRejection, UnansweredQuestion } from "./questions";
import type { RowContext, RowValues } from "./row-context";
import { getCurrency, type CurrencyCode } from "../../ledger/currencies";
import { parseAmountWithDecimalMark, type AmountError, type Money } from "../../ledger/money";

const AMOUNT_PROBLEMS: Record<AmountError, string> = {
  empty: "is empty",
  negative: "is negative",
  malformed: "is not a number",
  "excess-decimals": "has more decimals than its currency",
  "too-large": "is too large",
};

function resolveCurrency(text: string, { defaultCurrency, answers }: RowContext): CurrencyCode {
  const candidates = listCurrencyCandidates(text);
  if (candidates.length === 1) return candidates[0];
  const currency =
    candidates.find((code) => code === defaultCurrency) ?? answers.currencies?.get(text);
  if (!currency) throw new UnansweredQuestion({ topic: "currency", text });
  return currency;
}

function resolveDecimalMark(
  numberText: string,
  currency: CurrencyCode,
  context: RowContext,
): DecimalMark | null {
  if (!isDecimalMarkAmbiguous(numberText)) return detectDecimalMark(numberText);
  // In a currency without decimals, `1,500` can only be grouped.
  if (context.decimalMark !== null || getCurrency(currency).digits === 0) {
    return context.decimalMark;
  }
  throw new UnansweredQuestion({ topic: "decimal-mark", text: numberText });
}

export function readRowPrice(
  values: RowValues,
  { numberText, currencyText }: AmountText,
  context: RowContext,
): Money {
  const currency = resolveCurrency(
    values.currency || currencyText || context.headerCurrencyText,
    context,
  );
  const symbolCandidates = listCurrencyCandidates(currencyText);
  if (symbolCandidates.length === 1 && symbolCandidates[0] !== currency) {
    throw new RowRejection(
      `The amount “${values.amount}” is not in the row’s currency, ${currency}`,
    );
  }

  const result = parseAmountWithDecimalMark(
    numberText,
    currency,
    resolveDecimalMark(numberText, currency, context),
  );
  if (!result.ok) {
    throw new RowRejection(`The amount “${values.amount}” ${AMOUNT_PROBLEMS[result.error]}`);
  }
  return { amountMinor: result.amountMinor, currency };
}
