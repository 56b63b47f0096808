// The dates that the editor shows while the user types. Each is null while its inputs are invalid.
import {
  cycleCountField,
  noticeCountField,
  resolveEndDate,
  type ItemFormValues,
} from "./item-form";
import { toDateTerms } from "../ledger/item-creation";
import { isScheduleChanged } from "../ledger/item-edit";
import { ALL_DATES, getRangeFrom, type LocalDate } from "../ledger/local-date";
import { listNoticeDates } from "../ledger/notice";
import { listProjectedDates, type DateTerms } from "../ledger/projection";
import type { ItemTerms } from "../ledger/records";

const PREVIEW_DATE_COUNT = 3;

/** `editedTerms` is the stored item that the form edits, or null for a new item. */
function readDateTerms(values: ItemFormValues, editedTerms: ItemTerms | null): DateTerms | null {
  const cycleCount = cycleCountField.safeParse(values.cycleCount).data;
  if (cycleCount === undefined) return null;
  const terms = toDateTerms({ ...values, cycleCount, endDate: resolveEndDate(values, cycleCount) });
  if (editedTerms === null) return terms;

  const { item, pauseSpans } = editedTerms;
  if (isScheduleChanged(item, terms.item)) return { item: terms.item, pauseSpans };
  const { trackingStartDate, previousSchedules } = item;
  return { item: { ...terms.item, trackingStartDate, previousSchedules }, pauseSpans };
}

export function listNextDueDates(
  values: ItemFormValues,
  editedTerms: ItemTerms | null,
  today: LocalDate,
): LocalDate[] | null {
  const terms = readDateTerms(values, editedTerms);
  return terms && listProjectedDates(terms, getRangeFrom(today), PREVIEW_DATE_COUNT);
}

export function findLastDueDate(
  values: ItemFormValues,
  editedTerms: ItemTerms | null,
): LocalDate | null {
  const terms = readDateTerms(values, editedTerms);
  if (!terms?.item.endDate) return null;
  return listProjectedDates(terms, ALL_DATES).at(-1) ?? null;
}

export function findNextCancelByDate(
  values: ItemFormValues,
  editedTerms: ItemTerms | null,
  today: LocalDate,
): LocalDate | null {
  const terms = readDateTerms(values, editedTerms);
  const count = noticeCountField.safeParse(values.noticeCount).data;
  if (terms === null || values.noticeUnit === null || count === undefined) return null;
  return (
    listNoticeDates(terms, { unit: values.noticeUnit, count }, getRangeFrom(today), 1).at(0)
      ?.date ?? null
  );
}
