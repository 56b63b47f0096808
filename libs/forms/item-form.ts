import { z } from "zod";

import {
  createAmountField,
  createCountField,
  createTextField,
  dateField,
  hiddenField,
  notesField,
  type FormEnvironment,
} from "./field-schemas";
import { NAMED_CYCLES } from "../display/labels";
import type { ItemFields } from "../ledger/item-fields";
import {
  addMonths,
  ALL_DATES,
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
  type LocalDate,
} from "../ledger/local-date";
import {
  itemSchema,
  MAX_CYCLE_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTICE_COUNT,
  NOTICE_UNITS,
} from "../ledger/records";
import { isSameCycle, listDueDates } from "../ledger/schedule";

const MAX_PAYMENT_COUNT = 999;
const END_MODES = ["never", "date", "count"] as const;

type ConvertedFieldName =
  "amountMinor" | "cycleCount" | "endDate" | "noticePeriod" | "category" | "paymentMethod";

/** The editor's state. Numbers stay as typed text until Save. */
export interface ItemFormValues extends Omit<ItemFields, ConvertedFieldName> {
  amount: string;
  isCustomCycle: boolean;
  cycleCount: string;
  endMode: (typeof END_MODES)[number];
  endDate: LocalDate;
  paymentCount: string;
  noticeUnit: (typeof NOTICE_UNITS)[number] | null;
  noticeCount: string;
  category: string;
  paymentMethod: string;
}

const labelField = createTextField(MAX_LABEL_LENGTH).transform((label) => label || null);
export const noticeCountField = createCountField(MAX_NOTICE_COUNT);
export const cycleCountField = createCountField(MAX_CYCLE_COUNT);
const paymentCountField = createCountField(MAX_PAYMENT_COUNT);

export function resolveEndDate(values: ItemFormValues, cycleCount: number): LocalDate | null {
  if (values.endMode === "date") return values.endDate;
  const paymentCount = paymentCountField.safeParse(values.paymentCount).data;
  if (values.endMode === "never" || paymentCount === undefined) return null;
  const schedule = { ...values, cycleCount, trackingStartDate: null };
  return listDueDates(schedule, ALL_DATES, paymentCount).at(-1) ?? null;
}

/** Builds the schema for `values`, because the rules of some fields depend on other fields. */
export function createItemFormSchema(
  values: ItemFormValues,
  environment: FormEnvironment,
): z.ZodType<ItemFields, ItemFormValues> {
  const endDateField = dateField.refine(
    (endDate) => endDate >= values.anchorDate,
    "The end date can’t be before the first due date.",
  );
  return z
    .object({
      name: createTextField(MAX_NAME_LENGTH).min(1, "Enter a name."),
      amount: createAmountField(values.currency, environment),
      isCustomCycle: z.boolean(),
      cycleCount: cycleCountField,
      anchorDate: dateField,
      trialEndDate: dateField.nullable(),
      notes: notesField,
      endMode: z.enum(END_MODES),
      endDate: values.endMode === "date" ? endDateField : hiddenField,
      paymentCount: values.endMode === "count" ? paymentCountField : hiddenField,
      noticeUnit: z.enum(NOTICE_UNITS).nullable(),
      noticeCount: values.noticeUnit === null ? hiddenField : noticeCountField,
      category: labelField,
      paymentMethod: labelField,
      icon: z.string().nullable(),
      color: z.string().nullable(),
      ...itemSchema.pick({
        kind: true,
        currency: true,
        cycleUnit: true,
        reminderEnabled: true,
        reminderDaysBefore: true,
      }).shape,
    })
    .transform(
      ({ amount, isCustomCycle, endMode, paymentCount, noticeUnit, noticeCount, ...fields }) => ({
        ...fields,
        amountMinor: amount,
        endDate: resolveEndDate(values, fields.cycleCount),
        noticePeriod:
          noticeUnit !== null && noticeCount !== null
            ? { unit: noticeUnit, count: noticeCount }
            : null,
      }),
    );
}

export function toItemFormValues(
  fields: ItemFields,
  { formatter, today }: FormEnvironment,
): ItemFormValues {
  const { amountMinor, noticePeriod, ...otherFields } = fields;
  return {
    ...otherFields,
    amount: formatter.formatAmountInput({ amountMinor, currency: fields.currency }),
    isCustomCycle: !NAMED_CYCLES.some((cycle) => isSameCycle(cycle, fields)),
    cycleCount: String(fields.cycleCount),
    endMode: fields.endDate === null ? "never" : "date",
    endDate:
      fields.endDate ??
      getEarlierDate(addMonths(getLaterDate(fields.anchorDate, today), 12), MAX_DATE),
    paymentCount: "12",
    noticeUnit: noticePeriod?.unit ?? null,
    noticeCount: String(noticePeriod?.count ?? 1),
    category: fields.category ?? "",
    paymentMethod: fields.paymentMethod ?? "",
  };
}
