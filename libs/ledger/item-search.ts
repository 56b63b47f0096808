import Fuse from "fuse.js";

import type { ItemSummary } from "./item-list";
import { foldText } from "./text";

/**
 * Indexes `summaries` and returns the search function. Names match fuzzily and rank first. Category,
 * payment method and notes match by substring, because a fuzzy match finds noise in long text.
 */
export function createItemSearch(summaries: ItemSummary[]): (query: string) => ItemSummary[] {
  const nameIndex = new Fuse(
    summaries.map(({ item }) => foldText(item.name)),
    { threshold: 0.3, ignoreLocation: true },
  );
  const searchTexts = summaries.map(({ item }) =>
    foldText([item.name, item.category, item.paymentMethod, item.notes].join(" ")),
  );

  return (query) => {
    const foldedQuery = foldText(query.trim());
    if (foldedQuery === "") return summaries;
    const words = foldedQuery.split(/\s+/);
    const nameMatches = nameIndex.search(foldedQuery).map(({ refIndex }) => summaries[refIndex]);
    const textMatches = summaries.filter((_, index) =>
      words.every((word) => searchTexts[index].includes(word)),
    );
    return [...new Set([...nameMatches, ...textMatches])];
  };
}
