import type { CommandContext } from "@/db/commands/command-context";
import { confirmOccurrences } from "@/db/commands/confirmations";
import { createItem } from "@/db/commands/items";
import { loadUpcoming } from "@/db/queries/occurrences";
import { findEntry } from "@/libs/catalogue/lookup";
import { buildProjectedConfirmation, type NewConfirmation } from "@/libs/ledger/confirmations";
import { DEFAULT_ITEM_FIELDS, type ItemFields } from "@/libs/ledger/item-fields";
import { addDays, addMonths, getEarlierDate, type LocalDate } from "@/libs/ledger/local-date";

export interface SampleItem extends Partial<ItemFields> {
  name: string;
  amountMinor: number;
  /** The number of days from today to one of the item's due dates. */
  dueInDays: number;
  /** The number of months from the first due date to that date. */
  ageInMonths?: number;
}

/** Returns a context for a command that the user would have run on `date`. */
export function backdateContext(context: CommandContext, date: LocalDate): CommandContext {
  return { ...context, today: date, now: `${date}T11:00:00.000Z` };
}

/** Creates the item, in euros unless it names a currency, and returns its id. */
export function addSampleItem(
  context: CommandContext,
  { dueInDays, ageInMonths = 0, ...overrides }: SampleItem,
): string {
  const anchorDate = addMonths(addDays(context.today, dueInDays), -ageInMonths);
  const { kind, category } = findEntry(overrides.name) ?? DEFAULT_ITEM_FIELDS;
  const fields = {
    ...DEFAULT_ITEM_FIELDS,
    kind,
    category,
    currency: "EUR",
    anchorDate,
    ...overrides,
  };
  const creationDate = addDays(getEarlierDate(anchorDate, context.today), -3);
  return createItem(backdateContext(context, creationDate), { fields, trackingStartDate: null });
}

/** Confirms every overdue occurrence before `date` as charged, and returns the confirmation ids. */
export function confirmChargesBefore(
  context: CommandContext,
  date: LocalDate,
  adjustCharge: (confirmation: NewConfirmation) => NewConfirmation = (confirmation) => confirmation,
): string[] {
  return loadUpcoming(context.database, date).overdue.flatMap((occurrence) =>
    confirmOccurrences(backdateContext(context, occurrence.dueDate), [
      adjustCharge(buildProjectedConfirmation(occurrence, "charged")),
    ]),
  );
}
