import { groupByKey } from "./grouping";
import { compareNames, compareStrings } from "./ordering";
import type { ItemTerms, LedgerData } from "./records";

export function groupByItemId<Row extends { itemId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupByKey(rows, (row) => row.itemId);
}

/** Joins each item with its price segments and pause spans. The result is in name order. */
export function joinItemTerms(
  data: Pick<LedgerData, "items" | "priceSegments" | "pauseSpans">,
): ItemTerms[] {
  const segmentsByItemId = groupByItemId(data.priceSegments);
  const spansByItemId = groupByItemId(data.pauseSpans);
  return [...data.items]
    .sort(
      (first, second) =>
        compareNames(first.name, second.name) || compareStrings(first.id, second.id),
    )
    .map((item) => ({
      item,
      priceSegments: segmentsByItemId.get(item.id) ?? [],
      pauseSpans: spansByItemId.get(item.id) ?? [],
    }));
}
