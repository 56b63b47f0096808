import { sql, type SQL } from "drizzle-orm";
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";

import type { ItemSortOrder } from "@/libs/ledger/item-list";
import { MAX_DATE, MIN_DATE } from "@/libs/ledger/local-date";
import { MAX_AMOUNT_MINOR } from "@/libs/ledger/money";
import {
  CYCLE_UNITS,
  HISTORY_EVENT_TYPES,
  ITEM_KINDS,
  ITEM_STATUSES,
  MAX_CYCLE_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_DAYS_BEFORE,
  OUTCOMES,
  type Item,
} from "@/libs/ledger/records";
import { APPEARANCES, DEFAULT_REMINDER_TIME } from "@/libs/settings";

function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

function isBetween(value: SQLiteColumn | SQL, minimum: number, maximum: number): SQL {
  return sql`${value} between ${minimum} and ${maximum}`.inlineParams();
}

/** `date()` normalizes February 30 to March, so only a real date equals its own result. */
function isDateOrNull(column: SQLiteColumn): SQL {
  return sql`date(${column}, '+0 days') is ${column} and ${column} between ${MIN_DATE} and ${MAX_DATE}`.inlineParams();
}

export const items = sqliteTable(
  "items",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: ITEM_KINDS }).notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    anchorDate: text().notNull(),
    cycleUnit: text({ enum: CYCLE_UNITS }).notNull(),
    cycleCount: integer().notNull(),
    trackingStartDate: text(),
    previousSchedules: text({ mode: "json" }).$type<Item["previousSchedules"]>().notNull(),
    trialEndDate: text(),
    endDate: text(),
    noticePeriod: text({ mode: "json" }).$type<Item["noticePeriod"]>().notNull(),
    status: text({ enum: ITEM_STATUSES }).notNull(),
    pausedFrom: text(),
    cancelledFrom: text(),
    reminderEnabled: integer({ mode: "boolean" }).notNull(),
    reminderDaysBefore: integer().notNull(),
    notes: text().notNull(),
    category: text(),
    paymentMethod: text(),
    icon: text(),
    color: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    check("items_name", isBetween(sql`length(${table.name})`, 1, MAX_NAME_LENGTH)),
    check("items_kind", isOneOf(table.kind, ITEM_KINDS)),
    check("items_amount", isBetween(table.amountMinor, 0, MAX_AMOUNT_MINOR)),
    check("items_currency", sql`length(${table.currency}) = 3`),
    check("items_anchor_date", isDateOrNull(table.anchorDate)),
    check("items_cycle_unit", isOneOf(table.cycleUnit, CYCLE_UNITS)),
    check("items_cycle_count", isBetween(table.cycleCount, 1, MAX_CYCLE_COUNT)),
    check("items_tracking_start_date", isDateOrNull(table.trackingStartDate)),
    check("items_trial_end_date", isDateOrNull(table.trialEndDate)),
    check("items_end_date", isDateOrNull(table.endDate)),
    check("items_cancelled_from", isDateOrNull(table.cancelledFrom)),
    check(
      "items_status",
      sql`${table.status} = case when ${table.cancelledFrom} is not null then 'cancelled' when ${table.pausedFrom} is not null then 'paused' else 'active' end`,
    ),
    check("items_reminder_days", isBetween(table.reminderDaysBefore, 0, MAX_REMINDER_DAYS_BEFORE)),
    check("items_notes", isBetween(sql`length(${table.notes})`, 0, MAX_NOTES_LENGTH)),
    check("items_category", isBetween(sql`length(${table.category})`, 0, MAX_LABEL_LENGTH)),
    check(
      "items_payment_method",
      isBetween(sql`length(${table.paymentMethod})`, 0, MAX_LABEL_LENGTH),
    ),
  ],
);

const itemReference = {
  itemId: text()
    .notNull()
    .references(() => items.id, { onDelete: "cascade" }),
};

export const priceSegments = sqliteTable(
  "priceSegments",
  {
    id: text().primaryKey(),
    ...itemReference,
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    effectiveFrom: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index("price_segments_by_item").on(table.itemId),
    check("price_segments_amount", isBetween(table.amountMinor, 0, MAX_AMOUNT_MINOR)),
    check("price_segments_effective_from", isDateOrNull(table.effectiveFrom)),
  ],
);

export const pauseSpans = sqliteTable(
  "pauseSpans",
  {
    id: text().primaryKey(),
    ...itemReference,
    from: text().notNull(),
    to: text(),
  },
  (table) => [
    index("pause_spans_by_item").on(table.itemId),
    check("pause_spans_from", isDateOrNull(table.from)),
    check("pause_spans_to", isDateOrNull(table.to)),
    check("pause_spans_order", sql`${table.from} <= ${table.to}`),
  ],
);

export const confirmations = sqliteTable(
  "confirmations",
  {
    id: text().primaryKey(),
    ...itemReference,
    dueDate: text().notNull(),
    outcome: text({ enum: OUTCOMES }).notNull(),
    actualAmountMinor: integer(),
    currency: text().notNull(),
    actualDate: text().notNull(),
    notes: text().notNull(),
    createdAt: text().notNull(),
    reversedAt: text(),
    reversalReason: text(),
  },
  (table) => [
    uniqueIndex("confirmations_one_unreversed")
      .on(table.itemId, table.dueDate)
      .where(sql`${table.reversedAt} is null`),
    index("confirmations_by_item").on(table.itemId, table.dueDate, table.reversedAt),
    index("confirmations_by_due_date").on(table.dueDate),
    index("confirmations_by_actual_date").on(table.actualDate),
    check("confirmations_due_date", isDateOrNull(table.dueDate)),
    check("confirmations_actual_date", isDateOrNull(table.actualDate)),
    check("confirmations_outcome", isOneOf(table.outcome, OUTCOMES)),
    check("confirmations_amount", isBetween(table.actualAmountMinor, 0, MAX_AMOUNT_MINOR)),
    check(
      "confirmations_amount_if_charged",
      sql`(${table.outcome} = 'charged') = (${table.actualAmountMinor} is not null)`,
    ),
  ],
);

export const historyEvents = sqliteTable(
  "historyEvents",
  {
    id: text().primaryKey(),
    ...itemReference,
    type: text({ enum: HISTORY_EVENT_TYPES }).notNull(),
    at: text().notNull(),
    payload: text({ mode: "json" }).notNull(),
  },
  (table) => [
    index("history_events_by_item").on(table.itemId),
    check("history_events_type", isOneOf(table.type, HISTORY_EVENT_TYPES)),
  ],
);

export const reminderSchedules = sqliteTable(
  "reminderSchedules",
  {
    ...itemReference,
    dueDate: text().notNull(),
    notificationId: text().notNull(),
    fireAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.dueDate] })],
);

/** One row. A null `firstWeekday` or `defaultCurrency` follows the device. */
export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    remindersMaster: integer({ mode: "boolean" }).notNull().default(false),
    reminderTime: text().notNull().default(DEFAULT_REMINDER_TIME),
    lastExportAt: text(),
    appearance: text({ enum: APPEARANCES }).notNull().default("system"),
    firstWeekday: integer(),
    defaultCurrency: text(),
    itemSortOrder: text().$type<ItemSortOrder>().notNull().default("next-renewal"),
    /** Set in the transaction of a restore, so it always names the copy from before that restore. */
    recoveryFileName: text(),
  },
  (table) => [check("settings_one_row", sql`${table.id} = 1`)],
);

/** One row. */
export const feedbackDraft = sqliteTable(
  "feedbackDraft",
  {
    id: integer().primaryKey(),
    message: text().notNull().default(""),
    email: text().notNull().default(""),
    screenshotNames: text({ mode: "json" }).$type<string[]>().notNull().default([]),
  },
  (table) => [check("feedback_draft_one_row", sql`${table.id} = 1`)],
);

export const failures = sqliteTable("failures", {
  id: integer().primaryKey(),
  at: text().notNull(),
  operation: text().notNull(),
  errorCode: text().notNull(),
});
