import type { LocalDate } from "./local-date";
import type { Money } from "./money";
import { compareStrings, compareTimestamps, getTimestampAfter } from "./ordering";
import type { ItemTerms, PriceSegment } from "./records";
import { buildHistoryEvent, type LedgerChange, type WriteContext } from "./write-context";

function compareSegments(first: PriceSegment, second: PriceSegment): number {
  return (
    compareStrings(first.effectiveFrom, second.effectiveFrom) ||
    compareTimestamps(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the greatest segment by (effectiveFrom, createdAt, id) that has begun on `date`. */
export function findSegmentInForce(terms: ItemTerms, date: LocalDate): PriceSegment | null {
  let segmentInForce: PriceSegment | null = null;
  for (const segment of terms.priceSegments) {
    if (segment.effectiveFrom > date) continue;
    if (segmentInForce === null || compareSegments(segment, segmentInForce) > 0) {
      segmentInForce = segment;
    }
  }
  return segmentInForce;
}

export function getPriceInForce(terms: ItemTerms, date: LocalDate): Money {
  const { amountMinor, currency } = findSegmentInForce(terms, date) ?? terms.item;
  return { amountMinor, currency };
}

/** Builds a segment that supersedes any with the same `effectiveFrom`, even if the clock went back. */
export function buildPriceSegment(
  context: WriteContext,
  terms: ItemTerms,
  price: Money,
  effectiveFrom: LocalDate,
): PriceSegment {
  let createdAt = context.now;
  for (const segment of terms.priceSegments) {
    createdAt = getTimestampAfter(segment.createdAt, createdAt);
  }
  const { amountMinor, currency } = price;
  return {
    id: context.createId(),
    itemId: terms.item.id,
    amountMinor,
    currency,
    effectiveFrom,
    createdAt,
  };
}

export function planPriceChange(
  context: WriteContext,
  terms: ItemTerms,
  price: Money,
  effectiveFrom: LocalDate,
): LedgerChange {
  const payload = {
    before: getPriceInForce(terms, effectiveFrom),
    after: { ...price, effectiveFrom },
  };
  return {
    priceSegments: [buildPriceSegment(context, terms, price, effectiveFrom)],
    historyEvents: [buildHistoryEvent(context, terms.item.id, "price_changed", payload)],
  };
}
