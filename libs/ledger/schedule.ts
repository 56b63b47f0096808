import {
  fromDayNumber,
  getClampedDayNumber,
  getDayOfMonth,
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
  MIN_DATE,
  toDayNumber,
  toMonthIndex,
  type DateRange,
  type LocalDate,
} from "./local-date";
import type { Cycle, Schedule } from "./records";

interface DueDateSequence {
  /** Returns the day number of the occurrence at `index`, where the anchor is index 0. */
  getDayNumber: (index: number) => number;
  /** The index of the last occurrence whose week or month does not start after `from`. */
  startIndex: number;
}

function createSequence(
  { anchorDate, cycleUnit, cycleCount }: Schedule,
  from: LocalDate,
): DueDateSequence {
  if (cycleUnit === "week") {
    const anchorDayNumber = toDayNumber(anchorDate);
    const daysPerCycle = cycleCount * 7;
    return {
      getDayNumber: (index) => anchorDayNumber + index * daysPerCycle,
      startIndex: Math.floor((toDayNumber(from) - anchorDayNumber) / daysPerCycle),
    };
  }
  const anchorMonthIndex = toMonthIndex(anchorDate);
  const anchorDay = getDayOfMonth(anchorDate);
  const monthsPerCycle = cycleUnit === "year" ? cycleCount * 12 : cycleCount;
  return {
    // Clamping from `anchorDay` each time restores the 31st after a short month.
    getDayNumber: (index) =>
      getClampedDayNumber(anchorMonthIndex + index * monthsPerCycle, anchorDay),
    startIndex: Math.floor((toMonthIndex(from) - anchorMonthIndex) / monthsPerCycle),
  };
}

/**
 * Returns the first `maxCount` dates of `schedule` inside `range`, in ascending order.
 * The cost does not depend on the distance from the anchor.
 */
export function listDueDates(
  schedule: Schedule,
  range: DateRange,
  maxCount: number = Infinity,
): LocalDate[] {
  const from = getLaterDate(range.from, schedule.trackingStartDate ?? MIN_DATE);
  const to = getEarlierDate(range.to, MAX_DATE);
  const { getDayNumber, startIndex } = createSequence(schedule, from);

  const dueDates: LocalDate[] = [];
  for (let index = Math.max(startIndex, 0); dueDates.length < maxCount; index += 1) {
    const dueDate = fromDayNumber(getDayNumber(index));
    if (dueDate > to) break;
    if (dueDate >= from) dueDates.push(dueDate);
  }
  return dueDates;
}

export function isSameCycle(first: Cycle, second: Cycle): boolean {
  return first.cycleUnit === second.cycleUnit && first.cycleCount === second.cycleCount;
}
