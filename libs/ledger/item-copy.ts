import type { NewItem } from "./item-creation";
import { getCutoverDate } from "./item-edit";
import { getItemFields } from "./item-fields";
import type { LocalDate } from "./local-date";
import type { TrackedItem } from "./occurrences";

/**
 * Returns a duplicate that starts after the original's past and confirmed dates. An end date or
 * trial end that has passed is dropped, because the duplicate would project nothing with it.
 */
export function buildItemCopy(original: TrackedItem, today: LocalDate): NewItem {
  const fields = getItemFields(original, today);
  const keepIfCurrent = (date: LocalDate | null): LocalDate | null =>
    date !== null && date >= today ? date : null;
  return {
    fields: {
      ...fields,
      endDate: keepIfCurrent(fields.endDate),
      trialEndDate: keepIfCurrent(fields.trialEndDate),
    },
    trackingStartDate: getCutoverDate(original, today),
  };
}
