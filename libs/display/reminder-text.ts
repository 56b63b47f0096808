import type { Formatter } from "./formatter";
import type { Occurrence } from "../ledger/occurrences";
import type { PlannedReminder } from "../ledger/reminder-plan";

/** Returns the body of the notification. Its title is the item's name. */
export function describeReminder(reminder: PlannedReminder, formatter: Formatter): string {
  const date = formatter.formatDate(reminder.date, "weekday");
  const describeRenewal = ({ price, dueDate }: Occurrence): string =>
    `${formatter.formatMoney(price)} projected for ${formatter.formatDate(dueDate, "weekday")}`;

  const sentences: string[] = [];
  if (reminder.isTrialEnd) sentences.push(`Trial ends ${date}.`);
  if (reminder.renewal) sentences.push(`${describeRenewal(reminder.renewal)}.`);
  if (reminder.cancelByRenewal) {
    sentences.push(
      `${date} is the cancel-by date for the ${describeRenewal(reminder.cancelByRenewal)}.`,
    );
  }
  if (reminder.isLastBeforeGap) sentences.push("Open Duedot to keep its reminders coming.");
  return sentences.join(" ");
}
