import { isDateInRange, type DateRange, type LocalDate } from "./local-date";
import type { Item } from "./records";

/** Returns the trial end date of an item of any kind if it is in `range`. A cancelled item has none. */
export function findTrialEnd({ trialEndDate, status }: Item, range: DateRange): LocalDate | null {
  const isInRange = trialEndDate !== null && isDateInRange(trialEndDate, range);
  return isInRange && status !== "cancelled" ? trialEndDate : null;
}

/** Returns whether the item is of kind `trial`, or has a trial that has not ended before `date`. */
export function isTrialOn(item: Item, date: LocalDate): boolean {
  return item.kind === "trial" || (item.trialEndDate !== null && date <= item.trialEndDate);
}
