import { MAX_DATE, type LocalDate } from "./local-date";
import type { Money } from "./money";
import { findNextUnconfirmed, type TrackedItem } from "./occurrences";
import { compareStrings } from "./ordering";
import { getPriceInForce } from "./prices";
import { ITEM_STATUSES, type Item } from "./records";
import { isTrialOn } from "./trials";

export type ItemFilter = "all" | Item["status"] | "trial";
export type ItemSortOrder = "next-renewal" | "name" | "amount";

export interface ItemSummary {
  item: Item;
  /** The price in force today. */
  price: Money;
  nextDueDate: LocalDate | null;
}

export function summarizeItem(trackedItem: TrackedItem, today: LocalDate): ItemSummary {
  return {
    item: trackedItem.item,
    price: getPriceInForce(trackedItem, today),
    nextDueDate: findNextUnconfirmed(trackedItem, today)?.dueDate ?? null,
  };
}

export function filterItems(
  summaries: ItemSummary[],
  filter: ItemFilter,
  today: LocalDate,
): ItemSummary[] {
  if (filter === "all") return summaries;
  return summaries.filter(({ item }) =>
    filter === "trial" ? isTrialOn(item, today) : item.status === filter,
  );
}

function compareNextRenewals(first: ItemSummary, second: ItemSummary): number {
  return (
    compareStrings(first.nextDueDate ?? MAX_DATE, second.nextDueDate ?? MAX_DATE) ||
    ITEM_STATUSES.indexOf(first.item.status) - ITEM_STATUSES.indexOf(second.item.status)
  );
}

/** Amounts in different currencies are not comparable, so each currency is sorted on its own. */
function compareAmounts({ price: first }: ItemSummary, { price: second }: ItemSummary): number {
  return compareStrings(first.currency, second.currency) || second.amountMinor - first.amountMinor;
}

/** Sorts `summaries`, which must be in name order. Ties stay in name order. */
export function sortItems(summaries: ItemSummary[], order: ItemSortOrder): ItemSummary[] {
  if (order === "name") return summaries;
  return [...summaries].sort(order === "amount" ? compareAmounts : compareNextRenewals);
}
