import type { ItemFields } from "./item-fields";
import { getPastRange, type LocalDate } from "./local-date";
import { listProjectedDates, type DateTerms } from "./projection";
import type { HistoryEvent, Item } from "./records";
import { buildHistoryEvent, type WriteContext } from "./write-context";

/** The editable fields that decide a new item's dates. */
type DateFields = Pick<
  ItemFields,
  "kind" | "anchorDate" | "cycleUnit" | "cycleCount" | "trialEndDate" | "endDate"
>;

export interface NewItem {
  fields: ItemFields;
  trackingStartDate: LocalDate | null;
}

/** Returns the terms that a new item with `fields` would have. */
export function toDateTerms(fields: DateFields): DateTerms {
  return {
    item: { ...fields, trackingStartDate: null, previousSchedules: [], cancelledFrom: null },
    pauseSpans: [],
  };
}

export function countPastDates(fields: DateFields, today: LocalDate): number {
  return listProjectedDates(toDateTerms(fields), getPastRange(today)).length;
}

export function buildNewItem(
  context: WriteContext,
  { fields, trackingStartDate }: NewItem,
): { item: Item; createdEvent: HistoryEvent } {
  const item: Item = {
    id: context.createId(),
    ...fields,
    trackingStartDate,
    previousSchedules: [],
    status: "active",
    pausedFrom: null,
    cancelledFrom: null,
    createdAt: context.now,
    updatedAt: context.now,
  };
  return {
    item,
    createdEvent: buildHistoryEvent(context, item.id, "created", { before: null, after: fields }),
  };
}
