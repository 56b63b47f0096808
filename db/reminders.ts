import { sql } from "drizzle-orm";

import type { Formatter } from "@/libs/display/formatter";
import { describeReminder } from "@/libs/display/reminder-text";
import { getRangeFrom, type LocalDate } from "@/libs/ledger/local-date";
import {
  buildReminderId,
  planReminders,
  type PlannedReminder,
  type ReminderPlan,
} from "@/libs/ledger/reminder-plan";
import { toInstant, type LocalTime } from "@/libs/ledger/time-zone";
import { getLocalNow, type Clock } from "@/libs/services/clock";
import type { ReminderScheduler } from "@/libs/services/reminder-scheduler";

import { defineStatement, runTransaction, type Database } from "./database";
import { loadTrackedItems } from "./queries/items";
import { items, reminderSchedules } from "./schema";
import { loadSettings } from "./settings";

type ReminderSchedule = typeof reminderSchedules.$inferSelect;

export interface ReminderDependencies {
  database: Database;
  clock: Clock;
  scheduler: ReminderScheduler;
  formatter: Formatter;
}

export interface ReminderCoverage {
  pendingCount: number;
  completeThrough: LocalDate | null;
}

const EMPTY_PLAN: ReminderPlan = { reminders: [], completeThrough: null };

const getStatements = defineStatement((database) => ({
  itemIds: database.select({ id: items.id }).from(items).prepare(),
  deleteSchedules: database.delete(reminderSchedules).prepare(),
  insertSchedule: database
    .insert(reminderSchedules)
    .values({
      itemId: sql.placeholder("itemId"),
      dueDate: sql.placeholder("dueDate"),
      notificationId: sql.placeholder("notificationId"),
      fireAt: sql.placeholder("fireAt"),
    })
    .prepare(),
}));

export function loadReminderPlan(
  database: Database,
  clock: Clock,
  reminderTime: LocalTime,
): ReminderPlan {
  const now = getLocalNow(clock);
  return planReminders(loadTrackedItems(database, getRangeFrom(now.date)), now, reminderTime);
}

export function buildReminderSchedule(
  reminder: PlannedReminder,
  clock: Clock,
  reminderTime: LocalTime,
): ReminderSchedule {
  return {
    itemId: reminder.item.id,
    dueDate: reminder.date,
    notificationId: buildReminderId(reminder),
    fireAt: toInstant(
      { date: reminder.fireDate, time: reminderTime },
      clock.getTimeZone(),
    ).toISOString(),
  };
}

function replaceSchedules(database: Database, schedules: ReminderSchedule[]): void {
  const statements = getStatements(database);
  runTransaction(database, () => {
    statements.deleteSchedules.run();
    // An item can be deleted during a run. The run that the deletion queued cancels its reminders.
    const itemIds = new Set(statements.itemIds.all().map(({ id }) => id));
    for (const schedule of schedules) {
      if (itemIds.has(schedule.itemId)) statements.insertSchedule.run(schedule);
    }
  });
}

/**
 * Cancels every pending reminder, schedules the current plan and records the result. If a reminder
 * fails, the others are still scheduled and the first error is thrown. Runs must not overlap.
 */
export async function rescheduleReminders({
  database,
  clock,
  scheduler,
  formatter,
}: ReminderDependencies): Promise<ReminderCoverage> {
  const { remindersMaster, reminderTime } = loadSettings(database);
  const isEnabled = remindersMaster && (await scheduler.permissionStatus()) === "granted";
  const plan = isEnabled ? loadReminderPlan(database, clock, reminderTime) : EMPTY_PLAN;

  await scheduler.cancelAll();
  const schedules: ReminderSchedule[] = [];
  const errors: unknown[] = [];
  for (const reminder of plan.reminders) {
    const schedule = buildReminderSchedule(reminder, clock, reminderTime);
    try {
      await scheduler.schedule(
        schedule.notificationId,
        new Date(schedule.fireAt),
        reminder.item.name,
        describeReminder(reminder, formatter),
      );
      schedules.push(schedule);
    } catch (error) {
      errors.push(error);
    }
  }
  replaceSchedules(database, schedules);

  if (errors.length > 0) throw errors[0];
  return {
    pendingCount: (await scheduler.listPending()).length,
    completeThrough: plan.completeThrough,
  };
}
