import type { Formatter } from "./formatter";
import { capitalizeText } from "./labels";
import { diffItemFields, getItemFields } from "../ledger/item-fields";
import type { LocalDate } from "../ledger/local-date";
import type { ItemUpdate } from "../ledger/restore-plan";

const FIELD_LABELS: Record<string, string | undefined> = {
  name: "name",
  kind: "kind",
  amountMinor: "price",
  cycleUnit: "cycle",
  anchorDate: "due date",
  trialEndDate: "trial end",
  endDate: "end date",
  noticePeriod: "notice period",
  reminderEnabled: "reminder",
  notes: "notes",
  category: "category",
  paymentMethod: "payment method",
  icon: "icon",
};

/** Summarizes what a restore changes in one item, such as `2 more confirmations, different notes`. */
export function describeItemUpdate(
  { terms, previousTerms, confirmationCounts }: ItemUpdate,
  today: LocalDate,
  formatter: Formatter,
): string {
  const { added, changed, removed } = confirmationCounts;
  const changedFields =
    diffItemFields(getItemFields(previousTerms, today), getItemFields(terms, today))?.after ?? {};
  const fieldLabels = Object.keys(changedFields).flatMap((name) => FIELD_LABELS[name] ?? []);

  const parts: string[] = [];
  if (terms.item.status !== previousTerms.item.status) parts.push(`now ${terms.item.status}`);
  if (added > 0) parts.push(formatter.formatCount(added, "more confirmation"));
  if (changed > 0) parts.push(formatter.formatCount(changed, "changed confirmation"));
  if (removed > 0) parts.push(`${formatter.formatCount(removed, "confirmation")} removed`);
  if (fieldLabels.length > 0) parts.push(`different ${fieldLabels.join(", ")}`);
  return capitalizeText(parts.join(", ") || "different history");
}
