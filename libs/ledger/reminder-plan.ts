import { addDays, getRangeFrom, type LocalDate } from "./local-date";
import { listAnnouncedCancelByDates } from "./notice";
import { listUnconfirmedOfItem, type Occurrence, type TrackedItem } from "./occurrences";
import { compareStrings } from "./ordering";
import type { Item } from "./records";
import type { LocalDateTime, LocalTime } from "./time-zone";
import { findTrialEnd } from "./trials";

const MAX_PENDING_COUNT = 64;
const RENEWALS_PER_ITEM = 3;

/** Everything that one item has on one date. */
export interface Reminder {
  item: Item;
  date: LocalDate;
  fireDate: LocalDate;
  /** The renewal that is due on `date` or, for a trial end, the first one from `date` on. */
  renewal?: Occurrence;
  isTrialEnd: boolean;
  /** The later renewal whose cancel-by date is `date`. */
  cancelByRenewal?: Occurrence;
}

export interface PlannedReminder extends Reminder {
  /** Whether this is the item's last scheduled reminder while more of its dates follow. */
  isLastBeforeGap: boolean;
}

export interface ReminderPlan {
  reminders: PlannedReminder[];
  /** Every reminder that fires through this date is scheduled. Null if none is left out. */
  completeThrough: LocalDate | null;
}

interface ItemReminders {
  eligible: Reminder[];
  /** The first reminders beyond the item's own limits. */
  overLimit: Reminder[];
}

function listItemReminders(trackedItem: TrackedItem, firstFireDate: LocalDate): ItemReminders {
  const { item } = trackedItem;
  const range = getRangeFrom(addDays(firstFireDate, item.reminderDaysBefore));
  const renewals = listUnconfirmedOfItem(trackedItem, range, RENEWALS_PER_ITEM + 1);
  const cancelByDates = listAnnouncedCancelByDates(trackedItem, range, 2);
  const trialEndDate = findTrialEnd(item, range);

  const eligibleDates = new Set(renewals.slice(0, RENEWALS_PER_ITEM).map(({ dueDate }) => dueDate));
  if (trialEndDate !== null) eligibleDates.add(trialEndDate);
  if (cancelByDates.length > 0) eligibleDates.add(cancelByDates[0].date);
  const laterDates = [
    ...renewals.map(({ dueDate }) => dueDate),
    ...cancelByDates.map(({ date }) => date),
  ].filter((date) => !eligibleDates.has(date));

  const buildReminder = (date: LocalDate): Reminder => ({
    item,
    date,
    fireDate: addDays(date, -item.reminderDaysBefore),
    renewal: renewals.find(({ dueDate }) =>
      date === trialEndDate ? dueDate >= date : dueDate === date,
    ),
    isTrialEnd: date === trialEndDate,
    cancelByRenewal: cancelByDates.find((cancelBy) => cancelBy.date === date)?.occurrence,
  });
  return {
    eligible: [...eligibleDates].map(buildReminder),
    overLimit: laterDates.map(buildReminder),
  };
}

function sortByFireDate(reminders: Reminder[]): Reminder[] {
  return reminders.sort((first, second) => compareStrings(first.fireDate, second.fireDate));
}

/** Plans the soonest 64 reminders that fire after `now`, each at `reminderTime`. */
export function planReminders(
  trackedItems: TrackedItem[],
  now: LocalDateTime,
  reminderTime: LocalTime,
): ReminderPlan {
  const firstFireDate = now.time < reminderTime ? now.date : addDays(now.date, 1);
  const itemReminders = trackedItems
    .filter(({ item }) => item.reminderEnabled)
    .map((trackedItem) => listItemReminders(trackedItem, firstFireDate));

  const eligible = sortByFireDate(itemReminders.flatMap((reminders) => reminders.eligible));
  const scheduled = eligible.slice(0, MAX_PENDING_COUNT);
  const omitted = sortByFireDate([
    ...eligible.slice(MAX_PENDING_COUNT),
    ...itemReminders.flatMap((reminders) => reminders.overLimit),
  ]);

  const itemsWithOmissions = new Set(omitted.map(({ item }) => item));
  const lastReminderByItem = new Map(scheduled.map((reminder) => [reminder.item, reminder]));
  return {
    reminders: scheduled.map((reminder) => ({
      ...reminder,
      isLastBeforeGap:
        itemsWithOmissions.has(reminder.item) && lastReminderByItem.get(reminder.item) === reminder,
    })),
    completeThrough: omitted.length > 0 ? addDays(omitted[0].fireDate, -1) : null,
  };
}

/** The id names its target, so a tap still resolves after the reminder's row has been replaced. */
export function buildReminderId({ item, date }: Reminder): string {
  return `${date}_${item.id}`;
}

export function parseReminderId(id: string): { itemId: string; date: LocalDate } {
  const separatorIndex = id.indexOf("_");
  return { date: id.slice(0, separatorIndex), itemId: id.slice(separatorIndex + 1) };
}
