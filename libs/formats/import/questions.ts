import type { DecimalMark } from "./amount-text";
import type { ColumnMapping, ImportField } from "./columns";
import type { DateOrder } from "./date-text";
import type { CurrencyCode } from "../../ledger/currencies";
import type { Cycle } from "../../ledger/records";

export interface ValueQuestion {
  topic: "currency" | "cycle" | "date-order" | "decimal-mark";
  /** The cell text that raised the question. It is empty where the file names nothing. */
  text: string;
}

export type ImportQuestion = ValueQuestion | { topic: "columns"; missingFields: ImportField[] };

export interface ImportAnswers {
  columns?: ColumnMapping;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Keyed by the question's `text`. */
  currencies?: ReadonlyMap<string, CurrencyCode>;
  /** Keyed by the question's `text`. Null leaves those rows out. */
  cycles?: ReadonlyMap<string, Cycle | null>;
}

/** Stops planning until the user answers `question`. */
export class UnansweredQuestion extends Error {
  readonly question: ImportQuestion;

  constructor(question: ImportQuestion) {
    super(`import question with topic ${question.topic} has no answer`);
    this.question = question;
  }
}

/** Skips one row. Users read `message`. */
export class RowRejection extends Error {}

export const FIELD_LABELS: Record<ImportField, string> = {
  name: "Name",
  amount: "Amount",
  currency: "Currency",
  cycle: "Cycle",
  dueDate: "Next due date",
  startDate: "Start date",
  cycleCount: "Cycle count",
  status: "Status",
  kind: "Kind",
  category: "Category",
  paymentMethod: "Payment method",
  notes: "Notes",
  trialEndDate: "Trial end",
  endDate: "End date",
  noticePeriod: "Notice period",
  pausedFrom: "Paused from",
  cancelledFrom: "Cancelled from",
  icon: "Icon",
  color: "Colour",
  section: "Section",
};

export function describeQuestion(question: ImportQuestion): { title: string; message: string } {
  switch (question.topic) {
    case "columns": {
      const labels = question.missingFields.map((field) => FIELD_LABELS[field].toLowerCase());
      return {
        title: "What is in each column?",
        message:
          labels.length > 0
            ? `Still needed: ${labels.join(", ")}.`
            : "Columns set to “Skip” are not read.",
      };
    }
    case "currency":
      return {
        title: question.text
          ? `Which currency is “${question.text}”?`
          : "Which currency are the amounts in?",
        message: question.text
          ? "Your answer applies to every amount marked this way."
          : "Your answer applies to every amount that names no currency.",
      };
    case "cycle":
      return {
        title: question.text ? `How often is “${question.text}”?` : "How often do these renew?",
        message: question.text
          ? "Your answer applies to every row with this cycle."
          : "Your answer applies to every row that names no cycle.",
      };
    case "date-order":
      return {
        title: `Which date is ${question.text}?`,
        message: "The date order in this file is ambiguous: it could be day first or month first.",
      };
    case "decimal-mark":
      return {
        title: `How much is ${question.text}?`,
        message:
          "The amounts in this file are ambiguous: the decimal mark could be a dot or a comma.",
      };
  }
}
