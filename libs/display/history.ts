import type { Formatter } from "./formatter";
import {
  describeCycle,
  describeDaysBefore,
  describeNoticePeriod,
  KIND_LABELS,
  OUTCOME_LABELS,
} from "./labels";
import { historyPayloadSchema, type HistoryEvent, type HistoryValues } from "../ledger/records";

/** Used when a restored event's payload lacks the values for a full sentence. */
const EVENT_TITLES: Record<HistoryEvent["type"], string> = {
  created: "Added",
  edited: "Edited",
  paused: "Paused",
  resumed: "Resumed",
  cancelled: "Cancelled",
  price_changed: "Price changed",
  confirmed: "Renewal confirmed",
  reversed: "Confirmation reversed",
};

/** Labels of the values that an edit changes from its `effectiveFrom` date. */
const DATED_LABELS = ["Price", "Cycle", "First due date"];

/** Returns each value as text by its label, or undefined where `values` omits it. */
function formatValues(
  values: HistoryValues,
  formatter: Formatter,
): Record<string, string | undefined> {
  const { amountMinor, currency, cycleUnit, cycleCount = 1, reminderDaysBefore = 0 } = values;
  const formatValue = <Value>(
    value: Value | null | undefined,
    toText: (value: Value) => string | undefined,
  ): string | undefined => {
    if (value === undefined) return undefined;
    return value === null ? "none" : toText(value);
  };
  return {
    Name: values.name,
    Kind: formatValue(values.kind, (kind) => KIND_LABELS[kind]),
    Price: formatValue(
      amountMinor,
      (amount) => currency && formatter.formatMoney({ amountMinor: amount, currency }),
    ),
    Cycle: cycleUnit && describeCycle({ cycleUnit, cycleCount }),
    "First due date": formatValue(values.anchorDate, formatter.formatDate),
    "Trial end": formatValue(values.trialEndDate, formatter.formatDate),
    "End date": formatValue(values.endDate, formatter.formatDate),
    "Notice period": formatValue(values.noticePeriod, (period) =>
      describeNoticePeriod(period, formatter),
    ),
    Reminder: formatValue(values.reminderEnabled, (isEnabled) =>
      isEnabled ? describeDaysBefore(reminderDaysBefore, formatter) : "off",
    ),
    Category: formatValue(values.category, String),
    "Payment method": formatValue(values.paymentMethod, String),
  };
}

function describeCreation(after: HistoryValues, formatter: Formatter): string[] {
  const texts = formatValues(after, formatter);
  if (!texts.Price || !texts.Cycle) return [];
  const details = ["Trial end", "End date", "Notice period", "Category", "Payment method"]
    .filter((label) => texts[label] && texts[label] !== "none")
    .map((label) => `${label}: ${texts[label]}`);
  return [`Added at ${texts.Price} ${texts.Cycle}`, ...details];
}

function describeChanges(
  before: HistoryValues,
  after: HistoryValues,
  formatter: Formatter,
): string[] {
  const previousTexts = formatValues(before, formatter);
  const dateSuffix = after.effectiveFrom
    ? `, from ${formatter.formatDate(after.effectiveFrom)}`
    : "";
  const sentences = Object.entries(formatValues(after, formatter))
    .filter(([label, text]) => text && previousTexts[label] && text !== previousTexts[label])
    .map(
      ([label, text]) =>
        `${label} changed from ${previousTexts[label]} to ${text}${DATED_LABELS.includes(label) ? dateSuffix : ""}`,
    );
  if (after.notes !== before.notes) sentences.push("Notes changed");
  if (after.icon !== before.icon || after.color !== before.color) sentences.push("Icon changed");
  return sentences;
}

function describeConfirmation(
  { dueDate, outcome, actualAmountMinor, currency }: HistoryValues,
  formatter: Formatter,
): string[] {
  if (!dueDate || !outcome) return [];
  const amount =
    typeof actualAmountMinor === "number" && currency
      ? `, ${formatter.formatMoney({ amountMinor: actualAmountMinor, currency })}`
      : "";
  return [`Confirmed ${formatter.formatDate(dueDate)} as ${OUTCOME_LABELS[outcome]}${amount}`];
}

function describePayload(
  type: HistoryEvent["type"],
  before: HistoryValues,
  after: HistoryValues,
  formatter: Formatter,
): string[] {
  switch (type) {
    case "created":
      return describeCreation(after, formatter);
    case "edited":
    case "price_changed":
      return describeChanges(before, after, formatter);
    case "paused":
    case "resumed":
    case "cancelled":
      return after.effectiveFrom
        ? [`${EVENT_TITLES[type]} from ${formatter.formatDate(after.effectiveFrom)}`]
        : [];
    case "confirmed":
      return describeConfirmation(after, formatter);
    case "reversed":
      if (!before.dueDate || !after.reversalReason) return [];
      return [
        `Reversed the confirmation for ${formatter.formatDate(before.dueDate)}`,
        `Reason: ${after.reversalReason}`,
      ];
  }
}

/** Returns one or more sentences for `event`. */
export function describeHistoryEvent(event: HistoryEvent, formatter: Formatter): string[] {
  const payload = historyPayloadSchema.safeParse(event.payload).data;
  const sentences = describePayload(
    event.type,
    payload?.before ?? {},
    payload?.after ?? {},
    formatter,
  );
  return sentences.length > 0 ? sentences : [EVENT_TITLES[event.type]];
}
