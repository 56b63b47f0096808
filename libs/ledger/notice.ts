import { addDays, addMonths, isDateInRange, type DateRange, type LocalDate } from "./local-date";
import { buildOccurrence, type Occurrence } from "./occurrences";
import { listProjectedDates, type DateTerms } from "./projection";
import type { Cycle, ItemTerms, NoticePeriod } from "./records";

export interface CancelByDate {
  date: LocalDate;
  /** The renewal that `date` precedes by the notice period. */
  occurrence: Occurrence;
}

/** Month-end clamping moves a date back by at most three days, from the 31st to the 28th. */
const MAX_CLAMPED_DAY_COUNT = 3;

function addNoticePeriods(
  date: LocalDate,
  { unit, count }: NoticePeriod,
  periodCount: 1 | -1,
): LocalDate {
  return unit === "day" ? addDays(date, count * periodCount) : addMonths(date, count * periodCount);
}

/** Returns the first `maxCount` dates in `range` that precede a projected date by `noticePeriod`. */
export function listNoticeDates(
  terms: DateTerms,
  noticePeriod: NoticePeriod,
  range: DateRange,
  maxCount: number = Infinity,
): { date: LocalDate; dueDate: LocalDate }[] {
  const dueRange = {
    from: addNoticePeriods(range.from, noticePeriod, 1),
    to: addDays(addNoticePeriods(range.to, noticePeriod, 1), MAX_CLAMPED_DAY_COUNT),
  };
  // After clamping, the first due date in `dueRange` can have its cancel-by date before `range`.
  return listProjectedDates(terms, dueRange, maxCount + 1)
    .map((dueDate) => ({ date: addNoticePeriods(dueDate, noticePeriod, -1), dueDate }))
    .filter(({ date }) => isDateInRange(date, range))
    .slice(0, maxCount);
}

/** Returns the item's first `maxCount` cancel-by dates in `range`. A cancelled item has none. */
export function listCancelByDates(
  terms: ItemTerms,
  range: DateRange,
  maxCount?: number,
): CancelByDate[] {
  const { noticePeriod, status } = terms.item;
  if (noticePeriod === null || status === "cancelled") return [];
  return listNoticeDates(terms, noticePeriod, range, maxCount).map(({ date, dueDate }) => ({
    date,
    occurrence: buildOccurrence(terms, dueDate),
  }));
}

function isLongerThanMonth({ cycleUnit, cycleCount }: Cycle): boolean {
  return cycleUnit === "year" || cycleCount > (cycleUnit === "month" ? 1 : 4);
}

/** Returns the cancel-by dates that Upcoming and reminders announce: cycles over a month only. */
export function listAnnouncedCancelByDates(
  terms: ItemTerms,
  range: DateRange,
  maxCount?: number,
): CancelByDate[] {
  return isLongerThanMonth(terms.item) ? listCancelByDates(terms, range, maxCount) : [];
}
