import { groupByItemId } from "./item-terms";
import { getRangeFrom, type DateRange, type LocalDate } from "./local-date";
import type { Money } from "./money";
import { compareStrings } from "./ordering";
import { getPriceInForce } from "./prices";
import { listProjectedDates } from "./projection";
import type { Confirmation, Item, ItemTerms, Outcome } from "./records";

export type OccurrenceState = "projected" | "overdue" | Outcome;

/** The part of an unreversed confirmation that a list of occurrences shows. */
export type ConfirmationSummary = Pick<
  Confirmation,
  "itemId" | "dueDate" | "outcome" | "actualAmountMinor" | "currency"
>;

export interface Occurrence {
  item: Item;
  dueDate: LocalDate;
  /** The projected amount. */
  price: Money;
  confirmation: ConfirmationSummary | null;
}

/** An item's terms with the due dates of its unreversed confirmations in the range being read. */
export interface TrackedItem extends ItemTerms {
  confirmedDates: ReadonlySet<LocalDate>;
}

export function buildOccurrence(
  terms: ItemTerms,
  dueDate: LocalDate,
  confirmation: ConfirmationSummary | null = null,
): Occurrence {
  return { item: terms.item, dueDate, price: getPriceInForce(terms, dueDate), confirmation };
}

export function getOccurrenceKey({ item, dueDate }: Occurrence): string {
  return `${item.id}/${dueDate}`;
}

export function getOccurrenceState(occurrence: Occurrence, today: LocalDate): OccurrenceState {
  return occurrence.confirmation?.outcome ?? (occurrence.dueDate < today ? "overdue" : "projected");
}

/** Returns the amount that `confirmation` recorded, or null if nothing was charged. */
export function getChargedAmount({
  actualAmountMinor,
  currency,
}: Pick<Confirmation, "actualAmountMinor" | "currency">): Money | null {
  return actualAmountMinor === null ? null : { amountMinor: actualAmountMinor, currency };
}

/** Sorts in place by due date. The sort is stable, so occurrences of one date keep the item order. */
function sortByDueDate(occurrences: Occurrence[]): Occurrence[] {
  return occurrences.sort((first, second) => compareStrings(first.dueDate, second.dueDate));
}

/** Returns the item's first `maxCount` unconfirmed occurrences in `range`, oldest first. */
export function listUnconfirmedOfItem(
  trackedItem: TrackedItem,
  range: DateRange,
  maxCount: number = Infinity,
): Occurrence[] {
  const { confirmedDates } = trackedItem;
  return listProjectedDates(trackedItem, range, maxCount + confirmedDates.size)
    .filter((dueDate) => !confirmedDates.has(dueDate))
    .slice(0, maxCount)
    .map((dueDate) => buildOccurrence(trackedItem, dueDate));
}

export function findNextUnconfirmed(trackedItem: TrackedItem, from: LocalDate): Occurrence | null {
  return listUnconfirmedOfItem(trackedItem, getRangeFrom(from), 1).at(0) ?? null;
}

/** Returns the unconfirmed occurrences in `range`, oldest first and at most `maxPerItem` of each item. */
export function listUnconfirmed(
  trackedItems: TrackedItem[],
  range: DateRange,
  maxPerItem?: number,
): Occurrence[] {
  return sortByDueDate(
    trackedItems.flatMap((trackedItem) => listUnconfirmedOfItem(trackedItem, range, maxPerItem)),
  );
}

/**
 * Returns every occurrence in `range`, oldest first. `confirmations` are the unreversed ones due in
 * `range`. Each is an occurrence, even if an edit, pause or cancellation no longer projects its date.
 */
export function listOccurrences(
  allTerms: ItemTerms[],
  confirmations: ConfirmationSummary[],
  range: DateRange,
): Occurrence[] {
  const confirmationsByItemId = groupByItemId(confirmations);
  const occurrences = allTerms.flatMap((terms) => {
    const itemConfirmations = confirmationsByItemId.get(terms.item.id) ?? [];
    const confirmedDates = new Set(itemConfirmations.map(({ dueDate }) => dueDate));
    return [
      ...itemConfirmations.map((confirmation) =>
        buildOccurrence(terms, confirmation.dueDate, confirmation),
      ),
      ...listUnconfirmedOfItem({ ...terms, confirmedDates }, range),
    ];
  });
  return sortByDueDate(occurrences);
}
