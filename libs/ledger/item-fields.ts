import type { LocalDate } from "./local-date";
import { getPriceInForce } from "./prices";
import type { HistoryPayload, Item, ItemTerms } from "./records";

/** The fields that the user edits. History records the fields of one group together. */
const FIELD_GROUPS = [
  ["name"],
  ["kind"],
  ["amountMinor", "currency"],
  ["cycleUnit", "cycleCount"],
  ["anchorDate"],
  ["trialEndDate"],
  ["endDate"],
  ["noticePeriod"],
  ["reminderEnabled", "reminderDaysBefore"],
  ["notes"],
  ["category"],
  ["paymentMethod"],
  ["icon", "color"],
] as const;

type FieldName = (typeof FIELD_GROUPS)[number][number];

export type ItemFields = Pick<Item, FieldName>;

export const DEFAULT_ITEM_FIELDS = {
  kind: "subscription",
  cycleUnit: "month",
  cycleCount: 1,
  trialEndDate: null,
  endDate: null,
  noticePeriod: null,
  reminderEnabled: false,
  reminderDaysBefore: 2,
  notes: "",
  category: null,
  paymentMethod: null,
  icon: null,
  color: null,
} satisfies Partial<ItemFields>;

function pickFields<Name extends FieldName>(
  fields: ItemFields,
  names: Name[],
): Pick<ItemFields, Name> {
  return Object.fromEntries(names.map((name) => [name, fields[name]])) as Pick<ItemFields, Name>;
}

/** Returns the item's editable fields, with the price that is in force on `today`. */
export function getItemFields(terms: ItemTerms, today: LocalDate): ItemFields {
  return { ...pickFields(terms.item, FIELD_GROUPS.flat()), ...getPriceInForce(terms, today) };
}

/** Returns the values of each field group that differs, or null if none does. */
export function diffItemFields(before: ItemFields, after: ItemFields): HistoryPayload | null {
  const changedNames = FIELD_GROUPS.filter((group) =>
    group.some((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name])),
  ).flat();
  if (changedNames.length === 0) return null;
  return { before: pickFields(before, changedNames), after: pickFields(after, changedNames) };
}
