import type { CurrencyCode } from "./currencies";
import { groupByKey } from "./grouping";
import type { DateRange, LocalDate } from "./local-date";
import type { Money } from "./money";
import { listUnconfirmedOfItem, type Occurrence, type TrackedItem } from "./occurrences";
import { compareStrings } from "./ordering";
import { splitIntoBuckets } from "./periods";
import { getPriceInForce } from "./prices";

/** A sum of `count` amounts in one currency. */
export interface MoneySum extends Money {
  count: number;
}

/** The sum of the unreversed charges that share `key`: an actual date or an item id. */
export interface ChargeSum extends MoneySum {
  key: string;
}

/** The two figures of one currency. They are never added to each other or to another currency's. */
export interface Figures {
  projectedMinor: number;
  projectedCount: number;
  confirmedMinor: number;
  confirmedCount: number;
}

export interface ChartBar extends Figures {
  range: DateRange;
}

export interface CurrencyTotal extends Figures {
  currency: CurrencyCode;
  overdueCount: number;
  bars: ChartBar[];
}

/** Sums unconfirmed `occurrences` and `charges`, which must all be in one currency. */
export function sumFigures(occurrences: Occurrence[] = [], charges: ChargeSum[] = []): Figures {
  return {
    projectedMinor: occurrences.reduce((sum, { price }) => sum + price.amountMinor, 0),
    projectedCount: occurrences.length,
    confirmedMinor: charges.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
    confirmedCount: charges.reduce((sum, { count }) => sum + count, 0),
  };
}

export function countEntries(figures: Figures): number {
  return figures.projectedCount + figures.confirmedCount;
}

function groupByCurrency(occurrences: Occurrence[]): Map<CurrencyCode, Occurrence[]> {
  return groupByKey(occurrences, ({ price }) => price.currency);
}

/** Sums the projected amounts of `occurrences` per currency, the most frequent currency first. */
export function sumProjectedByCurrency(occurrences: Occurrence[]): MoneySum[] {
  return [...groupByCurrency(occurrences)]
    .map(([currency, group]) => ({
      currency,
      amountMinor: sumFigures(group).projectedMinor,
      count: group.length,
    }))
    .sort(
      (first, second) =>
        second.count - first.count || compareStrings(first.currency, second.currency),
    );
}

function buildChartBars(
  occurrences: Occurrence[],
  chargesByDate: ChargeSum[],
  buckets: DateRange[],
): ChartBar[] {
  const findBucket = (date: LocalDate): DateRange | undefined =>
    buckets.find((bucket) => date <= bucket.to);
  const occurrencesByBucket = groupByKey(occurrences, ({ dueDate }) => findBucket(dueDate));
  const chargesByBucket = groupByKey(chargesByDate, ({ key }) => findBucket(key));
  return buckets.map((range) => ({
    range,
    ...sumFigures(occurrencesByBucket.get(range), chargesByBucket.get(range)),
  }));
}

/**
 * Returns one total for each currency that has an uncancelled item or activity in `range`, the most
 * active first. `chargesByDate` are the charges in `range`, keyed by actual date.
 */
export function buildCurrencyTotals(
  trackedItems: TrackedItem[],
  chargesByDate: ChargeSum[],
  range: DateRange,
  today: LocalDate,
): CurrencyTotal[] {
  const occurrencesByCurrency = groupByCurrency(
    trackedItems.flatMap((trackedItem) => listUnconfirmedOfItem(trackedItem, range)),
  );
  const chargesByCurrency = groupByKey(chargesByDate, ({ currency }) => currency);
  const itemCurrencies = trackedItems
    .filter(({ item }) => item.status !== "cancelled")
    .map((terms) => getPriceInForce(terms, today).currency);
  const currencies = new Set([
    ...itemCurrencies,
    ...occurrencesByCurrency.keys(),
    ...chargesByCurrency.keys(),
  ]);
  const buckets = splitIntoBuckets(range);

  return [...currencies]
    .map((currency) => {
      const occurrences = occurrencesByCurrency.get(currency) ?? [];
      const charges = chargesByCurrency.get(currency) ?? [];
      return {
        currency,
        ...sumFigures(occurrences, charges),
        overdueCount: occurrences.filter(({ dueDate }) => dueDate < today).length,
        bars: buildChartBars(occurrences, charges, buckets),
      };
    })
    .sort(
      (first, second) =>
        countEntries(second) - countEntries(first) ||
        compareStrings(first.currency, second.currency),
    );
}
