import { getEarlierDate, getLaterDate, type LocalDate } from "./local-date";
import type { Item, ItemTerms, PauseSpan } from "./records";
import {
  buildHistoryEvent,
  buildUpdatedItem,
  type LedgerChange,
  type WriteContext,
} from "./write-context";

type StatusFields = Pick<Item, "status" | "pausedFrom" | "cancelledFrom">;

/** Derives an item's status fields from its cancellation date and its pause spans. */
export function deriveStatus(
  cancelledFrom: LocalDate | null,
  pauseSpans: PauseSpan[],
): StatusFields {
  const openDates = pauseSpans.filter((span) => span.to === null).map((span) => span.from);
  const pausedFrom = openDates.length > 0 ? openDates.reduce(getEarlierDate) : null;
  if (cancelledFrom !== null) return { status: "cancelled", pausedFrom, cancelledFrom };
  return { status: pausedFrom === null ? "active" : "paused", pausedFrom, cancelledFrom };
}

function planStatusChange(
  context: WriteContext,
  item: Item,
  type: "paused" | "resumed" | "cancelled",
  effectiveFrom: LocalDate,
  statusFields: StatusFields,
): LedgerChange {
  const payload = {
    before: { status: item.status },
    after: { status: statusFields.status, effectiveFrom },
  };
  return {
    items: [buildUpdatedItem(context, item, statusFields)],
    historyEvents: [buildHistoryEvent(context, item.id, type, payload)],
  };
}

export function planPause(
  context: WriteContext,
  { item }: ItemTerms,
  pauseDate: LocalDate,
): LedgerChange {
  if (item.status !== "active") {
    throw new RangeError(`item ${item.id} has status ${item.status}, expected active`);
  }
  const pauseSpans = [{ id: context.createId(), itemId: item.id, from: pauseDate, to: null }];
  return {
    ...planStatusChange(context, item, "paused", pauseDate, deriveStatus(null, pauseSpans)),
    pauseSpans,
  };
}

/** Closes every open span. One that starts after `resumeDate`, as a merge can leave, becomes empty. */
export function closeOpenSpans(pauseSpans: PauseSpan[], resumeDate: LocalDate): PauseSpan[] {
  return pauseSpans.map((span) => ({
    ...span,
    to: span.to ?? getLaterDate(span.from, resumeDate),
  }));
}

export function planResume(
  context: WriteContext,
  terms: ItemTerms,
  resumeDate: LocalDate,
): LedgerChange {
  const { item } = terms;
  if (item.pausedFrom === null) {
    throw new RangeError(`item ${item.id} has status ${item.status}, expected paused`);
  }
  if (resumeDate < item.pausedFrom) {
    throw new RangeError(`resumeDate ${resumeDate} is before pausedFrom ${item.pausedFrom}`);
  }
  const pauseSpans = closeOpenSpans(terms.pauseSpans, resumeDate);
  return {
    ...planStatusChange(context, item, "resumed", resumeDate, deriveStatus(null, pauseSpans)),
    pauseSpans,
  };
}

export function planCancellation(
  context: WriteContext,
  { item, pauseSpans }: ItemTerms,
  cancelDate: LocalDate,
): LedgerChange {
  return planStatusChange(
    context,
    item,
    "cancelled",
    cancelDate,
    deriveStatus(cancelDate, pauseSpans),
  );
}
