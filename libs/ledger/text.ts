// With the `u` flag, a surrogate range matches only surrogates that are not part of a pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Removes NUL, at which iOS truncates bound text, and lone surrogates, which RFC 8785 rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

/** Returns typed or imported `text` in the form that the ledger stores. */
export function cleanText(text: string): string {
  return removeUnstorableCharacters(text).trim();
}

/** Lowercases `text` and removes diacritics and width variants, for tolerant comparisons. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").toLowerCase();
}
