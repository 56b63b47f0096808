import { formatter } from "@/test/fixtures/formatter";

import { createFormatter } from "../formatter";

const germanFormatter = createFormatter({
  locale: { languageTag: "de-DE", decimalSeparator: ",", uses24HourClock: true },
  timeZone: "Europe/Berlin",
  today: "2027-01-09",
});

test.each([
  ["JPY", "¥1,500"],
  ["HUF", "HUF\u00A015.00"],
  ["KWD", "KWD\u00A01.500"],
])("formats 1500 minor units of %s with the table's digits", (currency, expectedText) => {
  expect(formatter.formatMoney({ amountMinor: 1500, currency })).toBe(expectedText);
});

test.each([
  ["2027-12-31", "Dec 31"],
  ["2028-01-01", "Jan 1, 2028"],
])("in 2027, formats %s as %s", (date, expectedText) => {
  expect(formatter.formatDate(date)).toBe(expectedText);
});

test("shows a timestamp on its local date", () => {
  expect(formatter.formatTimestamp("2027-01-09T23:30:00Z")).toBe("Jan 10");
});

test("prefills an amount with the device's decimal mark", () => {
  expect(germanFormatter.formatAmountInput({ amountMinor: 123_450, currency: "EUR" })).toBe(
    "1234,50",
  );
});

test("finds a currency symbol that follows the amount", () => {
  expect(germanFormatter.getCurrencySymbol("EUR")).toBe("€");
});

test("follows a 24-hour clock", () => {
  expect(germanFormatter.formatTime("18:05")).toBe("18:05");
});
