import { z } from "zod";

import { isCurrencyCode } from "./currencies";
import { isLocalDate } from "./local-date";
import { MAX_AMOUNT_MINOR } from "./money";
import { removeUnstorableCharacters } from "./text";

export const ITEM_KINDS = ["subscription", "membership", "license", "trial", "bill"] as const;
export const ITEM_STATUSES = ["active", "paused", "cancelled"] as const;
export const CYCLE_UNITS = ["week", "month", "year"] as const;
export const NOTICE_UNITS = ["day", "month"] as const;
export const OUTCOMES = ["charged", "not_charged"] as const;
export const HISTORY_EVENT_TYPES = [
  "created",
  "edited",
  "paused",
  "resumed",
  "cancelled",
  "price_changed",
  "confirmed",
  "reversed",
] as const;

export const MAX_NAME_LENGTH = 80;
export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_CYCLE_COUNT = 52;
export const MAX_REMINDER_DAYS_BEFORE = 30;
export const MAX_NOTICE_COUNT = 365;

const textSchema = z.string().overwrite(removeUnstorableCharacters);
const idSchema = z.string().regex(/^[ -~]{1,100}$/);
const labelSchema = textSchema.max(MAX_LABEL_LENGTH);
const notesSchema = textSchema.max(MAX_NOTES_LENGTH);
const dateSchema = z.string().refine(isLocalDate);
const amountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
const currencySchema = z.string().refine(isCurrencyCode);
export const timestampSchema = z.iso.datetime({ offset: true });

const scheduleSchema = z.object({
  anchorDate: dateSchema,
  cycleUnit: z.enum(CYCLE_UNITS),
  cycleCount: z.int().min(1).max(MAX_CYCLE_COUNT),
  /** The schedule yields no date before this one. The anchor day is kept. */
  trackingStartDate: dateSchema.nullable().default(null),
});

const noticePeriodSchema = z.object({
  unit: z.enum(NOTICE_UNITS),
  count: z.int().min(0).max(MAX_NOTICE_COUNT),
});

export const itemSchema = z.object({
  id: idSchema,
  name: textSchema.max(MAX_NAME_LENGTH).regex(/\S/),
  kind: z.enum(ITEM_KINDS),
  /** With `currency`, the price before the first price segment. */
  amountMinor: amountSchema,
  currency: currencySchema,
  ...scheduleSchema.shape,
  /** Each yields its dates before its `replacementDate`. */
  previousSchedules: z.array(scheduleSchema.extend({ replacementDate: dateSchema })).default([]),
  trialEndDate: dateSchema.nullable(),
  /** The last date that can hold an occurrence. */
  endDate: dateSchema.nullable().default(null),
  noticePeriod: noticePeriodSchema.nullable().default(null),
  status: z.enum(ITEM_STATUSES),
  pausedFrom: dateSchema.nullable(),
  cancelledFrom: dateSchema.nullable(),
  reminderEnabled: z.boolean(),
  reminderDaysBefore: z.int().min(0).max(MAX_REMINDER_DAYS_BEFORE),
  notes: notesSchema,
  category: labelSchema.nullable().default(null),
  paymentMethod: labelSchema.nullable().default(null),
  /** A glyph key. Null derives the glyph from `name`, and an unknown key shows its first letter. */
  icon: textSchema.max(100).nullable().default(null),
  /** `#RRGGBB`. Null, or any other form, derives the colour from `name`. */
  color: labelSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const priceSegmentSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  amountMinor: amountSchema,
  currency: currencySchema,
  effectiveFrom: dateSchema,
  createdAt: timestampSchema,
});

/** Covers the half-open interval [from, to). A null `to` means that the span is open. */
export const pauseSpanSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  from: dateSchema,
  to: dateSchema.nullable(),
});

export const confirmationSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  dueDate: dateSchema,
  outcome: z.enum(OUTCOMES),
  actualAmountMinor: amountSchema.nullable(),
  currency: currencySchema,
  actualDate: dateSchema,
  notes: notesSchema,
  createdAt: timestampSchema,
  reversedAt: timestampSchema.nullable(),
  reversalReason: notesSchema.nullable(),
});

export const historyEventSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  type: z.enum(HISTORY_EVENT_TYPES),
  at: timestampSchema,
  /** Any JSON value. This app writes a `HistoryPayload`. */
  payload: z.unknown().default(null),
});

const historyValuesSchema = z
  .object({
    ...itemSchema.shape,
    ...confirmationSchema.shape,
    effectiveFrom: dateSchema,
  })
  .partial();

export const historyPayloadSchema = z.object({
  before: historyValuesSchema.nullable(),
  after: historyValuesSchema,
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type NoticePeriod = z.infer<typeof noticePeriodSchema>;
export type Item = z.infer<typeof itemSchema>;
export type PriceSegment = z.infer<typeof priceSegmentSchema>;
export type PauseSpan = z.infer<typeof pauseSpanSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type HistoryValues = z.input<typeof historyValuesSchema>;
export type HistoryPayload = z.input<typeof historyPayloadSchema>;

export type ItemKind = Item["kind"];
export type Cycle = Pick<Schedule, "cycleUnit" | "cycleCount">;
export type Outcome = Confirmation["outcome"];

/** The tables that a backup holds. */
export interface LedgerData {
  items: Item[];
  priceSegments: PriceSegment[];
  pauseSpans: PauseSpan[];
  confirmations: Confirmation[];
  historyEvents: HistoryEvent[];
}

/** An item with the records that determine its projected dates and amounts. */
export interface ItemTerms {
  item: Item;
  priceSegments: PriceSegment[];
  pauseSpans: PauseSpan[];
}
