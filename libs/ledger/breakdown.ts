import type { CurrencyCode } from "./currencies";
import { groupByKey } from "./grouping";
import type { DateRange } from "./local-date";
import { listUnconfirmedOfItem, type TrackedItem } from "./occurrences";
import type { Item } from "./records";
import { countEntries, sumFigures, type ChargeSum, type Figures } from "./totals";

export type BreakdownDimension = "item" | "category" | "paymentMethod";

export interface BreakdownRequest {
  currency: CurrencyCode;
  range: DateRange;
  dimension: BreakdownDimension;
}

export interface BreakdownRow extends Figures {
  /** The item's name, the category or the payment method. Null groups the items that have none. */
  label: string | null;
  /** The first item of the group by name. */
  item: Item;
}

export interface Breakdown {
  total: Figures;
  rows: BreakdownRow[];
}

/** Returns the length of the row's bar, which stacks both figures. */
export function getStackedMinor(figures: Figures): number {
  return figures.confirmedMinor + figures.projectedMinor;
}

/** Splits one currency's total, largest row first. `chargesByItem` are keyed by item id. */
export function buildBreakdown(
  trackedItems: TrackedItem[],
  chargesByItem: ChargeSum[],
  { currency, range, dimension }: BreakdownRequest,
): Breakdown {
  const chargesByItemId = groupByKey(
    chargesByItem.filter((charge) => charge.currency === currency),
    ({ key }) => key,
  );
  const itemEntries = trackedItems.map((trackedItem) => ({
    item: trackedItem.item,
    occurrences: listUnconfirmedOfItem(trackedItem, range).filter(
      ({ price }) => price.currency === currency,
    ),
    charges: chargesByItemId.get(trackedItem.item.id) ?? [],
  }));
  const sumEntries = (entries: typeof itemEntries): Figures =>
    sumFigures(
      entries.flatMap(({ occurrences }) => occurrences),
      entries.flatMap(({ charges }) => charges),
    );

  // Labels are free text, so "Visa" and "visa" are one group.
  const groups = groupByKey(itemEntries, ({ item }) =>
    dimension === "item" ? item.id : item[dimension]?.toLowerCase(),
  );
  const rows = [...groups.values()]
    .map((entries) => {
      const { item } = entries[0];
      return {
        label: dimension === "item" ? item.name : item[dimension],
        item,
        ...sumEntries(entries),
      };
    })
    .filter((row) => countEntries(row) > 0)
    .sort((first, second) => getStackedMinor(second) - getStackedMinor(first));
  return { total: sumEntries(itemEntries), rows };
}
