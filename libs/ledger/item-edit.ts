import { diffItemFields, getItemFields, type ItemFields } from "./item-fields";
import { addDays, getEarlierDate, getLaterDate, getPastRange, type LocalDate } from "./local-date";
import { isSameMoney, type Money } from "./money";
import type { TrackedItem } from "./occurrences";
import { buildPriceSegment, findSegmentInForce, getPriceInForce } from "./prices";
import { listProjectedDates } from "./projection";
import type { Cycle, Item, PriceSegment } from "./records";
import { isSameCycle } from "./schedule";
import {
  buildHistoryEvent,
  buildUpdatedItem,
  type LedgerChange,
  type WriteContext,
} from "./write-context";

/** Whether changed terms apply from today on, or correct the terms that are in force. */
export type EditScope = "from-today" | "correction";

export interface ItemEdit {
  fields: ItemFields;
  scope: EditScope;
  /** Applies only when the edit replaces the schedule. */
  trackingStartDate: LocalDate | null;
}

export function isScheduleChanged(item: Item, fields: Cycle & Pick<Item, "anchorDate">): boolean {
  return item.anchorDate !== fields.anchorDate || !isSameCycle(item, fields);
}

/** Returns `today`, or the day after the latest confirmed due date if that is later. */
export function getCutoverDate({ confirmedDates }: TrackedItem, today: LocalDate): LocalDate {
  const yesterday = addDays(today, -1);
  return addDays([...confirmedDates].reduce(getLaterDate, yesterday), 1);
}

/** Returns whether `fields` changes the terms of an item with a past occurrence or a confirmation. */
export function requiresEditScope(
  target: TrackedItem,
  fields: ItemFields,
  today: LocalDate,
): boolean {
  const areTermsChanged =
    isScheduleChanged(target.item, fields) || !isSameMoney(getPriceInForce(target, today), fields);
  const hasPast =
    target.confirmedDates.size > 0 || listProjectedDates(target, getPastRange(today), 1).length > 0;
  return areTermsChanged && hasPast;
}

/** A confirmed item's schedule is never replaced, because paid periods would return as overdue. */
export function isScheduleReplaced(
  target: TrackedItem,
  fields: ItemFields,
  scope: EditScope,
): boolean {
  return (
    isScheduleChanged(target.item, fields) &&
    scope === "correction" &&
    target.confirmedDates.size === 0
  );
}

function getScheduleChanges(
  target: TrackedItem,
  edit: ItemEdit,
  cutoverDate: LocalDate,
): Partial<Item> {
  if (!isScheduleChanged(target.item, edit.fields)) return {};
  if (isScheduleReplaced(target, edit.fields, edit.scope)) {
    return { trackingStartDate: edit.trackingStartDate, previousSchedules: [] };
  }
  const { anchorDate, cycleUnit, cycleCount, trackingStartDate, previousSchedules } = target.item;
  return {
    trackingStartDate: cutoverDate,
    previousSchedules: [
      // An earlier cutover is after `cutoverDate` if an early confirmation has been reversed since.
      ...previousSchedules.map((schedule) => ({
        ...schedule,
        replacementDate: getEarlierDate(schedule.replacementDate, cutoverDate),
      })),
      { anchorDate, cycleUnit, cycleCount, trackingStartDate, replacementDate: cutoverDate },
    ],
  };
}

/** A correction changes the item's own price, unless a segment has already superseded that. */
function getPriceChanges(
  context: WriteContext,
  target: TrackedItem,
  { fields, scope }: ItemEdit,
  cutoverDate: LocalDate,
): { itemPrice?: Money; segments?: PriceSegment[] } {
  const price = { amountMinor: fields.amountMinor, currency: fields.currency };
  if (isSameMoney(getPriceInForce(target, context.today), price)) return {};
  const effectiveFrom =
    scope === "from-today" ? cutoverDate : findSegmentInForce(target, context.today)?.effectiveFrom;
  if (effectiveFrom === undefined) return { itemPrice: price };
  return { segments: [buildPriceSegment(context, target, price, effectiveFrom)] };
}

export function planItemEdit(
  context: WriteContext,
  target: TrackedItem,
  edit: ItemEdit,
): LedgerChange {
  const previousFields = getItemFields(target, context.today);
  const payload = diffItemFields(previousFields, edit.fields);
  if (payload === null) return {};

  const cutoverDate = getCutoverDate(target, context.today);
  const { amountMinor, currency, ...otherFields } = edit.fields;
  const price = getPriceChanges(context, target, edit, cutoverDate);
  const itemChanges = {
    ...otherFields,
    ...getScheduleChanges(target, edit, cutoverDate),
    ...price.itemPrice,
  };
  if (edit.scope === "from-today") payload.after.effectiveFrom = cutoverDate;

  return {
    items: [buildUpdatedItem(context, target.item, itemChanges)],
    priceSegments: price.segments,
    historyEvents: [buildHistoryEvent(context, target.item.id, "edited", payload)],
  };
}
