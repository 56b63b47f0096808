import { CATALOGUE, type CatalogueEntry } from "./entries";
import { foldText } from "../ledger/text";

const MAX_SUGGESTION_COUNT = 4;

/** Returns the words of `name`, each after one space, so that a substring match starts at a word. */
function toWordText(name: string): string {
  return ` ${foldText(name)
    .replace(/[\s+()/,.:–-]+/g, " ")
    .trim()}`;
}

const indexedEntries = CATALOGUE.map((entry) => ({ entry, wordText: toWordText(entry.name) }));
const entriesByNameLength = [...indexedEntries].sort(
  (first, second) => second.wordText.length - first.wordText.length,
);

/** Returns the entries that start with `query`, then those with a later word that does. */
export function suggestEntries(query: string): CatalogueEntry[] {
  const queryText = toWordText(query);
  if (queryText === " ") return [];
  const matches = new Set([
    ...indexedEntries.filter(({ wordText }) => wordText.startsWith(queryText)),
    ...indexedEntries.filter(({ wordText }) => wordText.includes(queryText)),
  ]);
  return [...matches].slice(0, MAX_SUGGESTION_COUNT).map(({ entry }) => entry);
}

/** Returns the entry with the longest name that `itemName` contains as whole words. */
export function findEntry(itemName: string): CatalogueEntry | undefined {
  const nameText = `${toWordText(itemName)} `;
  return entriesByNameLength.find(({ wordText }) => nameText.includes(`${wordText} `))?.entry;
}

export function listCatalogueCategories(): string[] {
  return [...new Set(CATALOGUE.map(({ category }) => category))];
}
