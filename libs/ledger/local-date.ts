import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** An interval that includes both `from` and `to`. It is empty when `from` is after `to`. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MIN_DATE: LocalDate = "1970-01-01";
export const MAX_DATE: LocalDate = "2100-12-31";
export const ALL_DATES: DateRange = { from: MIN_DATE, to: MAX_DATE };

const EPOCH_YEAR = 1970;
const MEAN_DAYS_PER_MONTH = 365.2425 / 12;
const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-\d{2}$/;

// Memoized, because they dominate a projection or a restore on an engine without a JIT.
const firstDayNumberByMonthIndex = new Map<number, number>();
const dateByDayNumber = new Map<number, LocalDate>();
const validDates = new Set<string>();

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month of `date`, from 1 to 12. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Formats the components without validation. `month` is from 1 to 12. */
export function buildDate(year: number, month: number, day: number): LocalDate {
  return [year, String(month).padStart(2, "0"), String(day).padStart(2, "0")].join("-");
}

/** Returns the number of months from January 1970 to the month of `date`. */
export function toMonthIndex(date: LocalDate): number {
  return (getYear(date) - EPOCH_YEAR) * 12 + getMonth(date) - 1;
}

function getFirstDayNumber(monthIndex: number): number {
  let dayNumber = firstDayNumberByMonthIndex.get(monthIndex);
  if (dayNumber === undefined) {
    // Measured between 15ths: zones that crossed the date line lack a local day at a month's end.
    dayNumber = differenceInCalendarDays(
      new Date(EPOCH_YEAR, monthIndex, 15),
      new Date(EPOCH_YEAR, 0, 15),
    );
    firstDayNumberByMonthIndex.set(monthIndex, dayNumber);
  }
  return dayNumber;
}

/** Returns the day number of `dayOfMonth` in `monthIndex`, clamped to the month's last day. */
export function getClampedDayNumber(monthIndex: number, dayOfMonth: number): number {
  return (
    Math.min(getFirstDayNumber(monthIndex) + dayOfMonth, getFirstDayNumber(monthIndex + 1)) - 1
  );
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: LocalDate): number {
  return getFirstDayNumber(toMonthIndex(date)) + getDayOfMonth(date) - 1;
}

function computeDate(dayNumber: number): LocalDate {
  let monthIndex = Math.floor(dayNumber / MEAN_DAYS_PER_MONTH) + 1;
  while (getFirstDayNumber(monthIndex) > dayNumber) monthIndex -= 1;
  const yearOffset = Math.floor(monthIndex / 12);
  const month = monthIndex - yearOffset * 12 + 1;
  return buildDate(EPOCH_YEAR + yearOffset, month, dayNumber - getFirstDayNumber(monthIndex) + 1);
}

export function fromDayNumber(dayNumber: number): LocalDate {
  let date = dateByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = computeDate(dayNumber);
    dateByDayNumber.set(dayNumber, date);
  }
  return date;
}

/** Returns whether `text` is a real calendar date from `MIN_DATE` to `MAX_DATE`. */
export function isLocalDate(text: string): boolean {
  if (validDates.has(text)) return true;
  const isValid =
    LOCAL_DATE_PATTERN.test(text) &&
    isDateInRange(text, ALL_DATES) &&
    fromDayNumber(toDayNumber(text)) === text;
  if (isValid) validDates.add(text);
  return isValid;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Adds `monthCount` months and clamps the day to the last day of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return fromDayNumber(getClampedDayNumber(toMonthIndex(date) + monthCount, getDayOfMonth(date)));
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Returns the weekday of `date`, from 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: LocalDate): number {
  const epochWeekday = 4;
  return (toDayNumber(date) + epochWeekday) % 7;
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    from: buildDate(getYear(date), getMonth(date), 1),
    to: fromDayNumber(getClampedDayNumber(toMonthIndex(date), 31)),
  };
}

export function getYearRange(date: LocalDate): DateRange {
  return { from: buildDate(getYear(date), 1, 1), to: buildDate(getYear(date), 12, 31) };
}

/** Returns the 31 dates from `today` to `today` + 30. */
export function getNext30DaysRange(today: LocalDate): DateRange {
  return { from: today, to: addDays(today, 30) };
}

/** Returns every date before `today`. */
export function getPastRange(today: LocalDate): DateRange {
  return { from: MIN_DATE, to: addDays(today, -1) };
}

/** Returns every date from `from` on. */
export function getRangeFrom(from: LocalDate): DateRange {
  return { from, to: MAX_DATE };
}
