// A leading apostrophe is escaped too, so that unescaping restores every text exactly.
const FORMULA_START = /^[=+\-@\t\r\n']/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string | null): string | null {
  return text !== null && FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
}
