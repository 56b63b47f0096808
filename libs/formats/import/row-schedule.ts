import { parseCycleText } from "./cycle-text";
import { parseDateText, parseDayOfMonthText } from "./date-text";
import { RowRejection, UnansweredQuestion } from "./questions";
import type { DateField, RowContext, RowValues } from "./row-context";
import { getLaterDate, type LocalDate } from "../../ledger/local-date";
import type { Cycle, Schedule } from "../../ledger/records";
import { isSameCycle, listDueDates } from "../../ledger/schedule";

const MONTHLY: Cycle = { cycleUnit: "month", cycleCount: 1 };
const NO_DATE_PATTERN = /^(|[-–—]+|n\/?a|none|never|ongoing|null)$/i;

export function readRowDate(
  values: RowValues,
  field: DateField,
  context: RowContext,
): LocalDate | null {
  if (NO_DATE_PATTERN.test(values[field])) return null;
  const date = parseDateText(values[field], context.dateOrders[field]);
  if (date === null) {
    throw new RowRejection(`“${values[field]}” is not a valid date with a day, month and year`);
  }
  return date;
}

function readRowCycle(values: RowValues, { answers }: RowContext): Cycle {
  const parsedCycle = parseCycleText(values.cycle, values.cycleCount);
  if (parsedCycle === "unsupported") {
    throw new RowRejection(
      `“${values.cycle}” does not fit a cycle of 1 to 52 weeks, months or years`,
    );
  }
  if (parsedCycle !== "unknown") return parsedCycle;

  const text = values.cycle.toLowerCase();
  const answeredCycle = answers.cycles?.get(text);
  if (answeredCycle === undefined) throw new UnansweredQuestion({ topic: "cycle", text });
  if (answeredCycle === null) {
    throw new RowRejection(text ? `“${values.cycle}” is not a cycle` : "No cycle");
  }
  return answeredCycle;
}

/** Returns a schedule that starts today or on the next due date, so it has no overdue occurrence. */
export function readRowSchedule(
  values: RowValues,
  context: RowContext,
): Schedule & { nextDueDate: LocalDate } {
  const { today } = context;
  const dayOfMonthAnchor = parseDayOfMonthText(values.dueDate, today);
  const startDate = readRowDate(values, "startDate", context);
  const nextDueDate = dayOfMonthAnchor ?? readRowDate(values, "dueDate", context) ?? startDate;
  if (nextDueDate === null) throw new RowRejection(values.cycle ? "No date" : "No cycle or date");

  const cycle = readRowCycle(values, context);
  if (dayOfMonthAnchor !== null && !isSameCycle(cycle, MONTHLY)) {
    throw new RowRejection(`“${values.dueDate}” is only a day, and this cycle needs a full date`);
  }

  // Anchoring on the start date keeps the 31st when the next due date is in a shorter month.
  const isStartDateAnchor =
    startDate !== null &&
    listDueDates(
      { ...cycle, anchorDate: startDate, trackingStartDate: null },
      { from: nextDueDate, to: nextDueDate },
    ).length > 0;
  return {
    ...cycle,
    anchorDate: isStartDateAnchor ? startDate : nextDueDate,
    trackingStartDate: getLaterDate(today, nextDueDate),
    nextDueDate,
  };
}
