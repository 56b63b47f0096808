import { getCurrency, type CurrencyCode } from "../ledger/currencies";
import { addDays, getYear, toDayNumber, type LocalDate } from "../ledger/local-date";
import { formatDecimalAmount, type Money } from "../ledger/money";
import type { Timestamp } from "../ledger/ordering";
import { MILLISECONDS_PER_DAY, toLocalDateTime, type LocalTime } from "../ledger/time-zone";
import type { DeviceLocale } from "../services/device";

export interface FormatterOptions {
  locale: Pick<DeviceLocale, "languageTag" | "decimalSeparator" | "uses24HourClock">;
  timeZone: string;
  today: LocalDate;
}

export interface Formatter {
  formatMoney: (money: Money) => string;
  /** Returns the amount as a user would type it: no symbol and no grouping. */
  formatAmountInput: (money: Money) => string;
  getCurrencySymbol: (currency: CurrencyCode) => string;
  /** Adds the year to a date outside the current year. */
  formatDate: (date: LocalDate, style?: keyof typeof DATE_STYLES) => string;
  formatDatePart: (date: LocalDate, part: keyof typeof DATE_PARTS) => string;
  /** `weekday` is from 0 (Sunday) to 6 (Saturday). */
  formatWeekday: (weekday: number, width: "short" | "long") => string;
  formatTime: (time: LocalTime) => string;
  /** Formats the local date of `timestamp`. */
  formatTimestamp: (timestamp: Timestamp, style?: keyof typeof DATE_STYLES) => string;
  /** Returns `1 charge` or `2 charges`. */
  formatCount: (count: number, noun: string) => string;
  formatNumber: (value: number) => string;
}

const DATE_STYLES = {
  short: { month: "short", day: "numeric" },
  weekday: { weekday: "short", month: "short", day: "numeric" },
  long: { weekday: "long", month: "long", day: "numeric" },
  withYear: { month: "short", day: "numeric", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DATE_PARTS = {
  monthInitial: { month: "narrow" },
  month: { month: "long" },
  monthAndYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const SUNDAY: LocalDate = "1970-01-04";

// Constructing an Intl formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getNumberFormat(languageTag: string, currency?: CurrencyCode): Intl.NumberFormat {
  const key = `${languageTag} ${currency}`;
  let format = numberFormats.get(key);
  if (!format) {
    const digits = currency ? getCurrency(currency).digits : 0;
    const style = currency ? { style: "currency" as const, currency } : {};
    format = new Intl.NumberFormat(languageTag, {
      ...style,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    numberFormats.set(key, format);
  }
  return format;
}

/** The format has a zero offset, so no zone can shift the date or time that it is given. */
function getDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = `${languageTag} ${JSON.stringify(options)}`;
  let format = dateFormats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(languageTag, {
      ...options,
      timeZone: "UTC",
      calendar: "gregory",
    });
    dateFormats.set(key, format);
  }
  return format;
}

export function createFormatter({ locale, timeZone, today }: FormatterOptions): Formatter {
  const { languageTag } = locale;

  const formatWithOptions = (date: LocalDate, options: Intl.DateTimeFormatOptions): string =>
    getDateFormat(languageTag, options).format(toDayNumber(date) * MILLISECONDS_PER_DAY);

  const formatMoney: Formatter["formatMoney"] = ({ amountMinor, currency }) =>
    getNumberFormat(languageTag, currency).format(amountMinor / 10 ** getCurrency(currency).digits);

  const formatDate: Formatter["formatDate"] = (date, style = "short") => {
    const isCurrentYear = getYear(date) === getYear(today);
    return formatWithOptions(
      date,
      isCurrentYear ? DATE_STYLES[style] : { ...DATE_STYLES[style], year: "numeric" },
    );
  };

  return {
    formatMoney,
    formatDate,
    formatAmountInput: (money) => formatDecimalAmount(money).replace(".", locale.decimalSeparator),
    // `NumberFormat.formatToParts` is missing on iOS.
    getCurrencySymbol: (currency) =>
      formatMoney({ amountMinor: 0, currency })
        .replace(/\p{Nd}(.\p{Nd}+)?/u, "")
        .trim(),
    formatDatePart: (date, part) => formatWithOptions(date, DATE_PARTS[part]),
    formatWeekday: (weekday, width) =>
      formatWithOptions(addDays(SUNDAY, weekday), { weekday: width }),
    formatTime: (time) => {
      const [hour, minute] = time.split(":").map(Number);
      const hourCycle = locale.uses24HourClock ? "h23" : "h12";
      return getDateFormat(languageTag, { hour: "numeric", minute: "2-digit", hourCycle }).format(
        Date.UTC(1970, 0, 1, hour, minute),
      );
    },
    formatTimestamp: (timestamp, style) =>
      formatDate(toLocalDateTime(new Date(timestamp), timeZone).date, style),
    formatCount: (count, noun) =>
      `${getNumberFormat(languageTag).format(count)} ${noun}${count === 1 ? "" : "s"}`,
    formatNumber: (value) => getNumberFormat(languageTag).format(value),
  };
}
