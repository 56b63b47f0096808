import type { Formatter } from "./formatter";
import { getCurrency, type CurrencyCode } from "../ledger/currencies";
import type { ItemSummary } from "../ledger/item-list";
import { countDaysBetween, type LocalDate } from "../ledger/local-date";
import { MAX_AMOUNT_MINOR, type AmountError, type Money } from "../ledger/money";
import type { Cycle, ItemKind, NoticePeriod, Outcome } from "../ledger/records";
import { isSameCycle } from "../ledger/schedule";
import type { Figures } from "../ledger/totals";

export const KIND_LABELS: Record<ItemKind, string> = {
  subscription: "Subscription",
  membership: "Membership",
  license: "License",
  trial: "Trial",
  bill: "Bill",
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  charged: "charged",
  not_charged: "not charged",
};

export const NAMED_CYCLES: readonly (Cycle & { label: string })[] = [
  { label: "Weekly", cycleUnit: "week", cycleCount: 1 },
  { label: "Monthly", cycleUnit: "month", cycleCount: 1 },
  { label: "Quarterly", cycleUnit: "month", cycleCount: 3 },
  { label: "Yearly", cycleUnit: "year", cycleCount: 1 },
];

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function describeCycle(cycle: Cycle): string {
  const namedCycle = NAMED_CYCLES.find((candidate) => isSameCycle(candidate, cycle));
  return namedCycle?.label.toLowerCase() ?? `every ${cycle.cycleCount} ${cycle.cycleUnit}s`;
}

export function describeRelativeDate(
  date: LocalDate,
  today: LocalDate,
  formatter: Formatter,
): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "tomorrow";
  if (dayCount === -1) return "yesterday";
  const days = formatter.formatCount(Math.abs(dayCount), "day");
  return dayCount > 0 ? `in ${days}` : `${days} ago`;
}

/** Returns the date and, within 30 days of `today`, its distance: `Jun 13, 3 days ago`. */
export function describeDate(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const dateText = formatter.formatDate(date);
  const isNear = Math.abs(countDaysBetween(today, date)) <= 30;
  return isNear ? `${dateText}, ${describeRelativeDate(date, today, formatter)}` : dateText;
}

export function describeDaysBefore(dayCount: number, formatter: Formatter): string {
  return dayCount === 0 ? "on the day" : `${formatter.formatCount(dayCount, "day")} before`;
}

export function describeNoticePeriod({ unit, count }: NoticePeriod, formatter: Formatter): string {
  return formatter.formatCount(count, unit);
}

/** An active item with no renewal left reads as ended. */
export function describeStatus({ item, nextDueDate }: ItemSummary, formatter: Formatter): string {
  if (item.cancelledFrom !== null) {
    return `Cancelled from ${formatter.formatDate(item.cancelledFrom)}`;
  }
  if (item.pausedFrom !== null) return `Paused from ${formatter.formatDate(item.pausedFrom)}`;
  return nextDueDate === null ? "Ended" : "Active";
}

export function describeDifference(actual: Money, projected: Money, formatter: Formatter): string {
  if (actual.currency !== projected.currency) return `Projected in ${projected.currency}`;
  const differenceMinor = actual.amountMinor - projected.amountMinor;
  if (differenceMinor === 0) return "Same as projected";
  const difference = formatter.formatMoney({ ...actual, amountMinor: Math.abs(differenceMinor) });
  return `${difference} ${differenceMinor > 0 ? "more" : "less"} than projected`;
}

export function describeAmountError(
  error: AmountError,
  currency: CurrencyCode,
  formatter: Formatter,
): string {
  const { digits } = getCurrency(currency);
  switch (error) {
    case "empty":
      return "Enter an amount.";
    case "negative":
      return "The amount can’t be negative.";
    case "malformed":
      return `Use a number like ${formatter.formatAmountInput({ amountMinor: 1299, currency })}.`;
    case "excess-decimals":
      return `${currency} amounts have ${digits === 0 ? "no" : `up to ${digits}`} decimals.`;
    case "too-large":
      return `The largest amount is ${formatter.formatMoney({ amountMinor: MAX_AMOUNT_MINOR, currency })}.`;
  }
}

/** Returns the confirmed and the projected figure as two phrases. */
export function describeFigures(
  figures: Figures,
  currency: CurrencyCode,
  formatter: Formatter,
): [string, string] {
  return [
    `${formatter.formatMoney({ amountMinor: figures.confirmedMinor, currency })} confirmed`,
    `${formatter.formatMoney({ amountMinor: figures.projectedMinor, currency })} projected`,
  ];
}
