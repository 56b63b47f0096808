// The group captures a valid surrogate pair, which the replacement keeps.
const UNSTORABLE_CHARACTERS = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Removes NUL, at which iOS truncates bound text, and lone surrogates, which RFC 8785 rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "$1");
}

/** Returns typed or imported `text` in the form that the ledger stores. */
export function cleanText(text: string): string {
  return removeUnstorableCharacters(text).trim();
}

/** Lowercases `text` and removes diacritics and width variants, for tolerant comparisons. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").toLowerCase();
}
