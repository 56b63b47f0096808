import canonicalize from "canonicalize";

import { planReversals } from "./confirmations";
import { groupByKey } from "./grouping";
import { groupByItemId } from "./item-terms";
import { deriveStatus } from "./lifecycle";
import { getEarlierDate } from "./local-date";
import { compareStrings, compareTimestamps } from "./ordering";
import type { Confirmation, HistoryEvent, Item, LedgerData, PauseSpan } from "./records";

const DUPLICATE_REASON = "Duplicate found in a merge";

export interface MergeResult {
  data: LedgerData;
  /** The confirmations that this merge reversed because both sides confirmed one occurrence. */
  duplicates: Confirmation[];
}

/** Returns a positive number to keep `first`, a negative one to keep `second`, and 0 for a tie. */
type Preference<Row> = (first: Row, second: Row) => number;

export function mapById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Compares canonical JSON. The native serializer is much faster, so it checks for equality first. */
export function compareContent(first: object, second: object): number {
  if (first === second || JSON.stringify(first) === JSON.stringify(second)) return 0;
  return compareStrings(String(canonicalize(first)), String(canonicalize(second)));
}

/** A tie goes to the greater canonical JSON, so the result does not depend on which side is local. */
function mergeById<Row extends { id: string }>(
  localRows: Row[],
  incomingRows: Row[],
  comparePreference: Preference<Row>,
): Row[] {
  const rowsById = mapById(localRows);
  for (const incomingRow of incomingRows) {
    const localRow = rowsById.get(incomingRow.id);
    if (
      !localRow ||
      (comparePreference(incomingRow, localRow) || compareContent(incomingRow, localRow)) > 0
    ) {
      rowsById.set(incomingRow.id, incomingRow);
    }
  }
  return [...rowsById.values()];
}

/** Prefers a value over null, and the earlier of two values. */
function preferEarlier(
  first: string | null,
  second: string | null,
  compareValues: Preference<string>,
): number {
  if (first === null || second === null) return Number(second === null) - Number(first === null);
  return compareValues(second, first);
}

/**
 * Closes each open span that only `ownSpans` has, on the earliest later resume date that only
 * `otherSpans` has. Both sides then paused the item, and the other side resumed it.
 */
function applyOtherSideResumes(ownSpans: PauseSpan[], otherSpans: PauseSpan[]): PauseSpan[] {
  const ownSpansById = mapById(ownSpans);
  const otherSpansById = mapById(otherSpans);
  const unseenSpansByItemId = groupByItemId(
    otherSpans.filter(({ id }) => !ownSpansById.get(id)?.to),
  );
  return ownSpans.map((span) => {
    if (span.to !== null || otherSpansById.has(span.id)) return span;
    const resumeDates = (unseenSpansByItemId.get(span.itemId) ?? []).flatMap(({ to }) =>
      to !== null && to > span.from ? [to] : [],
    );
    return resumeDates.length > 0 ? { ...span, to: resumeDates.reduce(getEarlierDate) } : span;
  });
}

function mergePauseSpans(localSpans: PauseSpan[], incomingSpans: PauseSpan[]): PauseSpan[] {
  return mergeById(
    applyOtherSideResumes(localSpans, incomingSpans),
    applyOtherSideResumes(incomingSpans, localSpans),
    (first, second) => preferEarlier(first.to, second.to, compareStrings),
  );
}

function mergeItems(localItems: Item[], incomingItems: Item[], pauseSpans: PauseSpan[]): Item[] {
  const spansByItemId = groupByItemId(pauseSpans);
  const versionsById = groupByKey([...localItems, ...incomingItems], ({ id }) => id);
  // Both versions get the merged status first, so a tie has the same winner in a repeated merge.
  const applyMergedStatus = (item: Item): Item => {
    const cancelDates = (versionsById.get(item.id) ?? []).flatMap(
      ({ cancelledFrom }) => cancelledFrom ?? [],
    );
    return {
      ...item,
      ...deriveStatus(cancelDates.sort().at(0) ?? null, spansByItemId.get(item.id) ?? []),
    };
  };
  return mergeById(
    localItems.map(applyMergedStatus),
    incomingItems.map(applyMergedStatus),
    (first, second) => compareTimestamps(first.updatedAt, second.updatedAt),
  );
}

/** Reverses all but the latest unreversed confirmation of each occurrence. */
function reverseDuplicates(confirmations: Confirmation[]): {
  duplicates: Confirmation[];
  events: HistoryEvent[];
} {
  const groups = groupByKey(
    confirmations.filter(({ reversedAt }) => reversedAt === null),
    ({ itemId, dueDate }) => dueDate + itemId,
  );
  const reversals = [...groups.values()]
    .filter((group) => group.length > 1)
    .flatMap((group) => {
      const [latest, ...duplicates] = group.sort(
        (first, second) =>
          compareTimestamps(second.createdAt, first.createdAt) ||
          compareStrings(second.id, first.id),
      );
      // The time and the event id come from the records, so both sides produce the same event.
      return duplicates.map((duplicate) =>
        planReversals(
          { now: latest.createdAt, createId: () => duplicate.id },
          [duplicate],
          DUPLICATE_REASON,
        ),
      );
    });
  return {
    duplicates: reversals.flatMap((reversal) => reversal.confirmations),
    events: reversals.flatMap((reversal) => reversal.historyEvents),
  };
}

const preferEarlierReversal: Preference<Confirmation> = (first, second) =>
  preferEarlier(first.reversedAt, second.reversedAt, compareTimestamps);

const preferEarlierEvent: Preference<HistoryEvent> = (first, second) =>
  compareTimestamps(second.at, first.at);

/** Merges two valid ledgers by record id. The operation is commutative and idempotent. */
export function mergeLedgers(local: LedgerData, incoming: LedgerData): MergeResult {
  const pauseSpans = mergePauseSpans(local.pauseSpans, incoming.pauseSpans);
  const confirmations = mergeById(
    local.confirmations,
    incoming.confirmations,
    preferEarlierReversal,
  );
  const { duplicates, events } = reverseDuplicates(confirmations);
  return {
    data: {
      items: mergeItems(local.items, incoming.items, pauseSpans),
      priceSegments: mergeById(local.priceSegments, incoming.priceSegments, () => 0),
      pauseSpans,
      confirmations: mergeById(confirmations, duplicates, preferEarlierReversal),
      historyEvents: mergeById(
        local.historyEvents,
        [...incoming.historyEvents, ...events],
        preferEarlierEvent,
      ),
    },
    duplicates,
  };
}
