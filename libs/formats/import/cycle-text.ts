import { MAX_CYCLE_COUNT, type Cycle } from "../../ledger/records";
import { foldText } from "../../ledger/text";

interface CycleWord {
  pattern: RegExp;
  unit: Cycle["cycleUnit"] | "day";
  count: number;
}

/** Patterns match the text without spaces, punctuation, filler words and its number. */
const CYCLE_WORDS: CycleWord[] = [
  { pattern: /^(d|days?|daily|taglich)$/, unit: "day", count: 1 },
  { pattern: /^(w|wks?|weeks?|weekly|wochentlich|hebdomadaire|semanal)$/, unit: "week", count: 1 },
  { pattern: /^(fortnight(ly)?|biweekly)$/, unit: "week", count: 2 },
  {
    pattern: /^(m|pm|pcm|mos?|mths?|mthly|months?|monthly|monatlich|mensuel(le)?|mensual)$/,
    unit: "month",
    count: 1,
  },
  {
    pattern: /^(q|qtr(ly)?|quarters?|quarterly|vierteljahrlich|trimestriel(le)?|trimestral)$/,
    unit: "month",
    count: 3,
  },
  {
    pattern: /^((semi|half|twice)(annual(ly)?|year(ly)?)|halbjahrlich|semestriel(le)?|semestral)$/,
    unit: "month",
    count: 6,
  },
  {
    pattern: /^(y|pa|yrs?|years?|yearly|annual(ly)?|annum|jahrlich|annuel(le)?|anual)$/,
    unit: "year",
    count: 1,
  },
  { pattern: /^biennial(ly)?$/, unit: "year", count: 2 },
];

const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const FILLER_WORDS = ["every", "each", "per", "once", "a", "billed", "paid"];
const ONE_TIME_PATTERN = /^(once|onetime|oneoff|lifetime|never)$/;

function parseCount(word: string): number | null {
  if (word === "other") return 2;
  if (NUMBER_WORDS.includes(word)) return NUMBER_WORDS.indexOf(word) + 1;
  return /^\d+$/.test(word) ? Number(word) : null;
}

/**
 * Parses text such as `Fortnightly` or `Every 2 Quarters`. `countText` is a separate interval
 * column, which applies only if `text` has no number. Words with two meanings, such as `bimonthly`,
 * are `unknown`. One-time cycles and day counts that are not whole weeks are `unsupported`.
 */
export function parseCycleText(text: string, countText: string): Cycle | "unknown" | "unsupported" {
  const words: string[] =
    foldText(text)
      .replace(/([a-z])\./g, "$1")
      .match(/\d+|[a-z]+/g) ?? [];
  if (ONE_TIME_PATTERN.test(words.join(""))) return "unsupported";

  const counts = words.flatMap((word) => parseCount(word) ?? []);
  const unitText = words
    .filter((word) => parseCount(word) === null && !FILLER_WORDS.includes(word))
    .join("");
  const cycleWord = CYCLE_WORDS.find(({ pattern }) => pattern.test(unitText));
  if (!cycleWord || counts.length > 1) return "unknown";

  const unitCount = cycleWord.count * (counts.at(0) ?? (parseFloat(countText) || 1));
  const cycle: Cycle =
    cycleWord.unit === "day"
      ? { cycleUnit: "week", cycleCount: unitCount / 7 }
      : { cycleUnit: cycleWord.unit, cycleCount: unitCount };
  const isSupported =
    Number.isInteger(cycle.cycleCount) &&
    cycle.cycleCount >= 1 &&
    cycle.cycleCount <= MAX_CYCLE_COUNT;
  return isSupported ? cycle : "unsupported";
}
