import type { Formatter } from "./formatter";
import {
  countDaysBetween,
  getDayOfMonth,
  getMonthRange,
  getYear,
  getYearRange,
  type DateRange,
} from "../ledger/local-date";

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** Names a whole year or month, and otherwise gives the bounds. */
export function describeRange(range: DateRange, formatter: Formatter): string {
  const { from, to } = range;
  if (isSameRange(range, getYearRange(from))) return String(getYear(from));
  if (isSameRange(range, getMonthRange(from))) {
    return formatter.formatDatePart(from, "monthAndYear");
  }
  return from === to
    ? formatter.formatDate(from)
    : `${formatter.formatDate(from)} – ${formatter.formatDate(to)}`;
}

/** Returns each bucket's first day, month or year, whichever matches the longest bucket. */
export function listAxisLabels(buckets: DateRange[], formatter: Formatter): string[] {
  const maxDayCount = Math.max(...buckets.map(({ from, to }) => countDaysBetween(from, to) + 1));
  return buckets.map(({ from, to }) => {
    if (maxDayCount >= 365) return `’${from.slice(2, 4)}`;
    // A numbered month, such as `12月`, fits under its bar only without the suffix.
    if (maxDayCount > 7) {
      return formatter.formatDatePart(from, "monthInitial").replace(/(\d)\D+$/, "$1");
    }
    return [...new Set([from, to])]
      .map((date) => formatter.formatNumber(getDayOfMonth(date)))
      .join("–");
  });
}
