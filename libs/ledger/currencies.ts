import currencyTable from "./currency-table.json";
import { foldText } from "./text";

/** An ISO 4217 code that is in the currency table. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  name: string;
  /** Decimal digits of the minor unit. Never read from `Intl`, whose values differ between devices. */
  digits: number;
}

export const CURRENCIES: readonly Currency[] = Object.entries(currencyTable).map(([code, row]) => ({
  code,
  ...row,
}));

const currencyByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(text: string): boolean {
  return currencyByCode.has(text);
}

export function getCurrency(code: CurrencyCode): Currency {
  const currency = currencyByCode.get(code);
  if (!currency) throw new RangeError(`code ${code} is not in the currency table`);
  return currency;
}

/** Returns the currencies whose code or name contains `query`: an exact code first, then `preferredCodes`. */
export function searchCurrencies(query: string, preferredCodes: CurrencyCode[]): Currency[] {
  const foldedQuery = foldText(query.trim());
  const firstCodes = [foldedQuery.toUpperCase(), ...preferredCodes].filter(isCurrencyCode);
  return [...new Set([...firstCodes.map(getCurrency), ...CURRENCIES])].filter(({ code, name }) =>
    foldText(`${code} ${name}`).includes(foldedQuery),
  );
}
