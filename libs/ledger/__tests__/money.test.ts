import * as fc from "fast-check";

import { getCurrency, searchCurrencies } from "../currencies";
import { formatDecimalAmount, parseAmount } from "../money";

test.each([
  ["275,50", "EUR", ".", 27_550],
  ["2.000", "EUR", ".", 200_000],
  ["1'234.56", "CHF", "’", 123_456],
  ["1\u202F234,56", "EUR", "\u202F", 123_456],
  ["19.99", "EUR", ",", 1999],
  ["12,49", "EUR", ",", 1249],
  ["12.490", "EUR", ",", 1249],
  [".5", "EUR", ",", 50],
  ["0", "EUR", ",", 0],
  ["999,999.99", "EUR", ",", 99_999_999],
  ["1,23,456", "INR", ",", 12_345_600],
  ["463.872", "LYD", ",", 463_872],
  ["463.872", "LYD", ".", 463_872],
  ["1500", "JPY", ",", 1500],
  ["1500000", "IDR", ",", 1_500_000],
  ["١٢٫٥٠", "EGP", "٬", 1250],
  ["۱۲۵۰", "IRR", "٬", 1250],
])("parses %s in %s where %s groups digits", (text, currency, groupingSeparator, amountMinor) => {
  expect(parseAmount(text, currency, groupingSeparator)).toEqual({ ok: true, amountMinor });
});

test.each([
  ["12.499", "EUR", "excess-decimals"],
  ["1500.5", "JPY", "excess-decimals"],
  ["-1", "EUR", "negative"],
  ["1e3", "EUR", "malformed"],
  ["1,2,3", "EUR", "malformed"],
  ["12 50", "EUR", "malformed"],
  [".", "EUR", "malformed"],
  [" ", "EUR", "empty"],
  ["1000000", "EUR", "too-large"],
])("rejects %j in %s as %s", (text, currency, error) => {
  expect(parseAmount(text, currency, ",")).toEqual({ ok: false, error });
});

test("parses every formatted amount back to its minor units", () => {
  fc.assert(
    fc.property(
      fc.nat(99_999_999),
      fc.constantFrom("EUR", "JPY", "KWD", "CLF"),
      fc.constantFrom(".", ","),
      (amountMinor, currency, groupingSeparator) => {
        expect(
          parseAmount(formatDecimalAmount({ amountMinor, currency }), currency, groupingSeparator),
        ).toEqual({ ok: true, amountMinor });
      },
    ),
  );
});

test.each([
  ["MRU", 2],
  ["HUF", 2],
  ["IQD", 0],
  ["COP", 0],
  ["BHD", 3],
])("gives %s %i digits", (code, digits) => {
  expect(getCurrency(code).digits).toBe(digits);
});

test("lists an exact currency code before other matches", () => {
  expect(searchCurrencies("ron", ["DKK"]).slice(0, 2)).toMatchObject([
    { code: "RON" },
    { code: "DKK" },
  ]);
});
