import {
  addDays,
  addMonths,
  countDaysBetween,
  getEarlierDate,
  getMonthRange,
  getNext30DaysRange,
  getWeekday,
  getYear,
  getYearRange,
  toMonthIndex,
  type DateRange,
  type LocalDate,
} from "./local-date";

/** `offset` counts months or years from the current one. */
export type Period =
  | { type: "month" | "year"; offset: number }
  | { type: "next-30-days" }
  | { type: "custom"; range: DateRange };

const MAX_BUCKET_COUNT = 12;

export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  switch (period.type) {
    case "month":
      return getMonthRange(addMonths(today, period.offset));
    case "year":
      return getYearRange(addMonths(today, 12 * period.offset));
    case "next-30-days":
      return getNext30DaysRange(today);
    case "custom":
      return period.range;
  }
}

/** Returns the last date of the bucket of `range` that starts on `from`. */
function getBucketEnd(from: LocalDate, range: DateRange): LocalDate {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  if (dayCount <= 7) return from;
  if (dayCount <= 42) return addDays(from, 6);

  const monthCount = toMonthIndex(range.to) - toMonthIndex(range.from) + 1;
  if (monthCount <= 2 * MAX_BUCKET_COUNT) {
    return getMonthRange(addMonths(from, Math.ceil(monthCount / MAX_BUCKET_COUNT) - 1)).to;
  }
  const yearCount = getYear(range.to) - getYear(range.from) + 1;
  return getYearRange(addMonths(from, 12 * (Math.ceil(yearCount / MAX_BUCKET_COUNT) - 1))).to;
}

/** Splits `range` into at most 12 adjacent ranges of days, weeks, months or years. */
export function splitIntoBuckets(range: DateRange): DateRange[] {
  const buckets: DateRange[] = [];
  let from = range.from;
  while (from <= range.to) {
    const to = getEarlierDate(getBucketEnd(from, range), range.to);
    buckets.push({ from, to });
    from = addDays(to, 1);
  }
  return buckets;
}

export function listDatesInRange(range: DateRange): LocalDate[] {
  const length = countDaysBetween(range.from, range.to) + 1;
  return Array.from({ length }, (_, dayOffset) => addDays(range.from, dayOffset));
}

/**
 * Returns the month of `date` as rows of seven cells, with null outside the month.
 * `firstWeekday` is from 0 (Sunday) to 6 (Saturday).
 */
export function listMonthWeeks(date: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const dates = listDatesInRange(getMonthRange(date));
  const leadingCellCount = (getWeekday(dates[0]) - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: 7 },
      (_, columnIndex) => dates[weekIndex * 7 + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
