import { CURRENCIES, isCurrencyCode, type CurrencyCode } from "../../ledger/currencies";

/** The currencies that commonly use each symbol, in the form of `normalizeCurrencyText`. */
const CODES_BY_SYMBOL = {
  "€": "EUR",
  "£": "GBP",
  "₹": "INR",
  "₩": "KRW",
  "₽": "RUB",
  "₺": "TRY",
  "₴": "UAH",
  "₪": "ILS",
  "₫": "VND",
  "₱": "PHP",
  "฿": "THB",
  "₦": "NGN",
  "₸": "KZT",
  円: "JPY",
  元: "CNY TWD",
  "¥": "JPY CNY",
  $: "USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP UYU DOP JMD TTD BBD BSD BZD BMD BND FJD GYD KYD LRD NAD SBD SRD XCD",
  us$: "USD",
  ca$: "CAD",
  c$: "CAD NIO",
  a$: "AUD",
  au$: "AUD",
  nz$: "NZD",
  hk$: "HKD",
  s$: "SGD",
  nt$: "TWD",
  mx$: "MXN",
  mex$: "MXN",
  r$: "BRL",
  kr: "SEK NOK DKK ISK",
  rs: "INR PKR LKR NPR MUR",
  fr: "CHF XOF XAF",
  zł: "PLN",
  kč: "CZK",
  ft: "HUF",
  lei: "RON MDL",
  лв: "BGN",
  rp: "IDR",
  rm: "MYR",
  r: "ZAR",
  euros: "EUR",
};

function normalizeCurrencyText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/[\s.]/g, "");
}

const codesByText = new Map<string, CurrencyCode[]>([
  ...Object.entries(CODES_BY_SYMBOL).map(([symbol, codes]): [string, CurrencyCode[]] => [
    symbol,
    codes.split(" "),
  ]),
  ...CURRENCIES.flatMap(({ code, name }): [string, CurrencyCode[]][] => [
    [normalizeCurrencyText(code), [code]],
    [normalizeCurrencyText(name), [code]],
  ]),
]);

/** Returns the currencies that a code, name or symbol can mean. In `$ CAD`, the code decides. */
export function listCurrencyCandidates(text: string): CurrencyCode[] {
  return (
    codesByText.get(normalizeCurrencyText(text)) ??
    (text.toUpperCase().match(/\b[A-Z]{3}\b/g) ?? []).filter(isCurrencyCode)
  );
}

/** Splits a header such as `Cost (EUR)`, `Price in €` or `amount_usd` into its label and currency. */
export function extractHeaderCurrency(header: string): { label: string; currencyText: string } {
  const [, label, currencyText = ""] =
    /^(.+?)[\s_,([]+(?:in )?([^\s_()[\]]+)[)\]]?$/i.exec(header) ?? [];
  return codesByText.has(normalizeCurrencyText(currencyText))
    ? { label, currencyText }
    : { label: header, currencyText: "" };
}
