import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from "./local-date";
import type { Item, PauseSpan, Schedule } from "./records";
import { listDueDates } from "./schedule";

type ScheduledItem = Schedule &
  Pick<Item, "kind" | "previousSchedules" | "trialEndDate" | "endDate" | "cancelledFrom">;

type PauseInterval = Pick<PauseSpan, "from" | "to">;

/** The part of `ItemTerms` that decides dates. */
export interface DateTerms {
  item: ScheduledItem;
  pauseSpans: PauseInterval[];
}

/** Returns `to`, moved back to the last date that the item's end, trial and cancellation allow. */
export function limitLastDate(item: ScheduledItem, to: LocalDate): LocalDate {
  let lastDate = to;
  if (item.endDate !== null) lastDate = getEarlierDate(lastDate, item.endDate);
  if (item.kind === "trial" && item.trialEndDate !== null) {
    lastDate = getEarlierDate(lastDate, item.trialEndDate);
  }
  if (item.cancelledFrom !== null) {
    lastDate = getEarlierDate(lastDate, addDays(item.cancelledFrom, -1));
  }
  return lastDate;
}

function getRangeBefore(range: DateRange, date: LocalDate): DateRange {
  return { from: range.from, to: getEarlierDate(range.to, addDays(date, -1)) };
}

/** Returns the non-empty parts of `range` outside the half-open interval [span.from, span.to). */
function subtractPauseSpan(range: DateRange, span: PauseInterval): DateRange[] {
  const parts = [getRangeBefore(range, span.from)];
  if (span.to !== null) parts.push({ from: getLaterDate(range.from, span.to), to: range.to });
  return parts.filter((part) => part.from <= part.to);
}

/**
 * Returns the item's first `maxCount` projected dates inside `range`, in ascending order and
 * without duplicates. It reads the item's dates and spans, never its `status`.
 */
export function listProjectedDates(
  { item, pauseSpans }: DateTerms,
  range: DateRange,
  maxCount: number = Infinity,
): LocalDate[] {
  const limitedRange = { from: range.from, to: limitLastDate(item, range.to) };
  if (pauseSpans.length === 0 && item.previousSchedules.length === 0) {
    return listDueDates(item, limitedRange, maxCount);
  }

  let unpausedRanges = [limitedRange];
  for (const span of pauseSpans) {
    unpausedRanges = unpausedRanges.flatMap((part) => subtractPauseSpan(part, span));
  }
  const dueDates = unpausedRanges.flatMap((part) => [
    ...item.previousSchedules.flatMap((schedule) =>
      listDueDates(schedule, getRangeBefore(part, schedule.replacementDate), maxCount),
    ),
    ...listDueDates(item, part, maxCount),
  ]);
  return [...new Set(dueDates)].sort().slice(0, maxCount);
}
