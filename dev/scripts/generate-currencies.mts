// Adds new ISO 4217 currencies to libs/ledger/currency-table.json. Existing rows are never changed
// or removed, because stored amounts and backups depend on their digits.
import { readFileSync, writeFileSync } from "node:fs";

import * as isoCurrencies from "dinero.js/currencies";

const TABLE_PATH = "libs/ledger/currency-table.json";

// With ISO digits, an ordinary bill in these currencies would exceed the maximum amount.
const ZERO_DIGIT_CODES = "COP IDR IQD IRR KHR LAK LBP MGA MMK MNT SYP UZS".split(" ");

function getDigits(code: string, exponent: number): number {
  if (ZERO_DIGIT_CODES.includes(code)) return 0;
  // dinero.js models MRU in base 5, while ISO 4217 assigns it two decimal digits.
  return code === "MRU" ? 2 : exponent;
}

const displayNames = new Intl.DisplayNames("en", { type: "currency" });
const table: Record<string, unknown> = JSON.parse(readFileSync(TABLE_PATH, "utf8"));

for (const { code, exponent } of Object.values(isoCurrencies)) {
  table[code] ??= { name: displayNames.of(code), digits: getDigits(code, exponent) };
}

writeFileSync(TABLE_PATH, JSON.stringify(table));
console.log(
  `Wrote ${Object.keys(table).length} currencies to ${TABLE_PATH}. Run "npm run format".`,
);
