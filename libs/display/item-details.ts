import type { Formatter } from "./formatter";
import { describeNoticePeriod } from "./labels";
import type { Item } from "../ledger/records";

export interface LabelledValue {
  label: string;
  value: string;
}

/** Lists the dates and contract fields that `item` has a value for. */
export function listItemDetails(item: Item, formatter: Formatter): LabelledValue[] {
  const valuesByLabel = {
    "First due date": formatter.formatDate(item.anchorDate, "withYear"),
    "Trial end": item.trialEndDate && formatter.formatDate(item.trialEndDate, "withYear"),
    "End date": item.endDate && formatter.formatDate(item.endDate, "withYear"),
    "Notice period": item.noticePeriod && describeNoticePeriod(item.noticePeriod, formatter),
    Category: item.category,
    "Payment method": item.paymentMethod,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}
