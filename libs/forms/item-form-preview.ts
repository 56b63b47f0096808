// The dates that the editor shows while the user types. Each is null while its inputs are invalid.
import {
  cycleCountField,
  noticeCountField,
  resolveEndDate,
  type ItemFormValues,
} from "./item-form";
import { toDateTerms } from "../ledger/item-creation";
import { ALL_DATES, getRangeFrom, type LocalDate } from "../ledger/local-date";
import { listNoticeDates } from "../ledger/notice";
import { listProjectedDates, type DateTerms } from "../ledger/projection";

const PREVIEW_DATE_COUNT = 3;

function readDateTerms(values: ItemFormValues): DateTerms | null {
  const cycleCount = cycleCountField.safeParse(values.cycleCount).data;
  if (cycleCount === undefined) return null;
  return toDateTerms({ ...values, cycleCount, endDate: resolveEndDate(values, cycleCount) });
}

export function listNextDueDates(values: ItemFormValues, today: LocalDate): LocalDate[] | null {
  const terms = readDateTerms(values);
  return terms && listProjectedDates(terms, getRangeFrom(today), PREVIEW_DATE_COUNT);
}

export function findLastDueDate(values: ItemFormValues): LocalDate | null {
  const terms = readDateTerms(values);
  if (!terms?.item.endDate) return null;
  return listProjectedDates(terms, ALL_DATES).at(-1) ?? null;
}

export function findNextCancelByDate(values: ItemFormValues, today: LocalDate): LocalDate | null {
  const terms = readDateTerms(values);
  const count = noticeCountField.safeParse(values.noticeCount).data;
  if (terms === null || values.noticeUnit === null || count === undefined) return null;
  return (
    listNoticeDates(terms, { unit: values.noticeUnit, count }, getRangeFrom(today), 1).at(0)
      ?.date ?? null
  );
}
