import { decode } from "html-entities";

import type { NewItem } from "../../ledger/item-creation";
import { DEFAULT_ITEM_FIELDS } from "../../ledger/item-fields";
import {
  addDays,
  ALL_DATES,
  getLaterDate,
  MAX_DATE,
  type LocalDate,
} from "../../ledger/local-date";
import { limitLastDate, listProjectedDates, type DateTerms } from "../../ledger/projection";
import {
  ITEM_KINDS,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_NOTICE_COUNT,
  type ItemKind,
  type NoticePeriod,
} from "../../ledger/records";
import { cleanText } from "../../ledger/text";
import { unescapeFormula } from "../formula-escape";
import { splitAmountText } from "./amount-text";
import { RowRejection } from "./questions";
import { isOwnRow, type RowContext, type RowValues } from "./row-context";
import { readRowPrice } from "./row-price";
import { readRowDate, readRowSchedule } from "./row-schedule";

export interface ImportedItem extends NewItem {
  pausedFrom: LocalDate | null;
  cancelledFrom: LocalDate | null;
}

const PAUSED_PATTERN = /^(paused?|disabled|inactive|on hold|suspended|no|false|0)$/i;
const CANCELLED_PATTERN = /^(cancell?ed|ended|expired|terminated)$/i;
const TRIAL_PATTERN = /^(free )?trial(ing)?$/i;

function readText(
  values: RowValues,
  field: "name" | "notes" | "category" | "paymentMethod",
  label: string,
  maxLength: number,
): string {
  // Wallos escapes text as HTML. In Duedot's own rows, `&amp;` is what the user typed.
  const text = unescapeFormula(
    cleanText(isOwnRow(values) ? values[field] : decode(values[field], { scope: "strict" })),
  );
  if ([...text].length > maxLength) {
    throw new RowRejection(`More than ${maxLength} characters in the ${label}`);
  }
  return text;
}

function readKind(text: string): ItemKind {
  const kindText = text.toLowerCase().replace("licence", "license");
  return ITEM_KINDS.find((kind) => kind === kindText) ?? DEFAULT_ITEM_FIELDS.kind;
}

function readNoticePeriod(text: string): NoticePeriod | null {
  if (!/[1-9]/.test(text)) return null;
  const [, countText, unit = "day"] =
    /^(\d+)(?:[.,]0+)?\s*(day|week|month)?s?$/.exec(text.toLowerCase()) ?? [];
  const count = Number(countText) * (unit === "week" ? 7 : 1);
  if (countText === undefined || count > MAX_NOTICE_COUNT) {
    throw new RowRejection(`“${text}” is not a notice period in days, weeks or months`);
  }
  return { unit: unit === "month" ? "month" : "day", count };
}

/** An exported item has no next date when its last dates were already confirmed or paused. */
function skipRemainingDates(importedItem: ImportedItem, today: LocalDate): ImportedItem {
  const { pausedFrom } = importedItem;
  const lastDate = limitLastDate(
    getDateTerms(importedItem).item,
    pausedFrom ? addDays(pausedFrom, -1) : MAX_DATE,
  );
  if (lastDate === MAX_DATE) return importedItem;
  return { ...importedItem, trackingStartDate: getLaterDate(today, addDays(lastDate, 1)) };
}

/** Converts one row. Throws a `RowRejection` or an `UnansweredQuestion`. */
export function readRowItem(values: RowValues, context: RowContext): ImportedItem {
  const name = readText(values, "name", "name", MAX_NAME_LENGTH);
  if (name === "") throw new RowRejection("No name");

  const amountText = splitAmountText(values.amount);
  const cycle = values.cycle || (amountText?.cycleText ?? "");
  const { trackingStartDate, nextDueDate, ...schedule } = readRowSchedule(
    { ...values, cycle },
    context,
  );
  if (amountText === null) {
    throw new RowRejection(
      values.amount ? `The amount “${values.amount}” is not a number` : "No amount",
    );
  }

  // Only Duedot's own export dates a status. A future date is kept, with the renewals before it.
  const readStatusDate = (
    field: "pausedFrom" | "cancelledFrom",
    statusPattern: RegExp,
  ): LocalDate | null => {
    const date =
      readRowDate(values, field, context) ??
      (statusPattern.test(values.status) ? context.today : null);
    return date && getLaterDate(date, context.today);
  };

  const importedItem: ImportedItem = {
    fields: {
      ...DEFAULT_ITEM_FIELDS,
      ...schedule,
      ...readRowPrice(values, amountText, context),
      name,
      kind: readKind(values.kind),
      trialEndDate:
        readRowDate(values, "trialEndDate", context) ??
        (TRIAL_PATTERN.test(values.status) ? nextDueDate : null),
      endDate: readRowDate(values, "endDate", context),
      noticePeriod: readNoticePeriod(values.noticePeriod),
      notes: readText(values, "notes", "notes", MAX_NOTES_LENGTH),
      category: readText(values, "category", "category", MAX_LABEL_LENGTH) || null,
      paymentMethod: readText(values, "paymentMethod", "payment method", MAX_LABEL_LENGTH) || null,
      icon: /^[\w:-]{1,40}$/.test(values.icon) ? values.icon : null,
      color: /^#[\da-f]{6}$/i.test(values.color) ? values.color : null,
    },
    trackingStartDate,
    pausedFrom: readStatusDate("pausedFrom", PAUSED_PATTERN),
    cancelledFrom: readStatusDate("cancelledFrom", CANCELLED_PATTERN),
  };
  return isOwnRow(values) && values.dueDate === ""
    ? skipRemainingDates(importedItem, context.today)
    : importedItem;
}

function getDateTerms({
  fields,
  trackingStartDate,
  pausedFrom,
  cancelledFrom,
}: ImportedItem): DateTerms {
  return {
    item: { ...fields, trackingStartDate, cancelledFrom, previousSchedules: [] },
    pauseSpans: pausedFrom === null ? [] : [{ from: pausedFrom, to: null }],
  };
}

/** Returns the first date that `importedItem` will project once it is saved. */
export function findFirstDueDate(importedItem: ImportedItem): LocalDate | null {
  return listProjectedDates(getDateTerms(importedItem), ALL_DATES, 1).at(0) ?? null;
}
