import Papa from "papaparse";

import { escapeFormula } from "./formula-escape";
import type { ItemSummary } from "../ledger/item-list";
import { groupByItemId } from "../ledger/item-terms";
import { formatDecimalAmount } from "../ledger/money";
import { getChargedAmount } from "../ledger/occurrences";
import { compareStrings, compareTimestamps } from "../ledger/ordering";
import type { Confirmation, Item } from "../ledger/records";

const BYTE_ORDER_MARK = "\uFEFF";

const COLUMNS = [
  "section",
  "item_id",
  "name",
  "kind",
  "status",
  "amount",
  "currency",
  "cycle_unit",
  "cycle_count",
  "first_due_date",
  "next_projected_date",
  "trial_end_date",
  "end_date",
  "paused_from",
  "cancelled_from",
  "notice_period",
  "category",
  "payment_method",
  "reminder_enabled",
  "reminder_days_before",
  "icon",
  "color",
  "due_date",
  "outcome",
  "actual_date",
  "reversed_at",
  "reversal_reason",
  "notes",
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | boolean | null>>;

function buildItemRow({ item, price, nextDueDate }: ItemSummary): CsvRow {
  return {
    section: "item",
    item_id: escapeFormula(item.id),
    name: escapeFormula(item.name),
    kind: item.kind,
    status: item.status,
    amount: formatDecimalAmount(price),
    currency: price.currency,
    cycle_unit: item.cycleUnit,
    cycle_count: item.cycleCount,
    first_due_date: item.anchorDate,
    next_projected_date: nextDueDate,
    trial_end_date: item.trialEndDate,
    end_date: item.endDate,
    paused_from: item.pausedFrom,
    cancelled_from: item.cancelledFrom,
    notice_period: item.noticePeriod && `${item.noticePeriod.count} ${item.noticePeriod.unit}`,
    category: escapeFormula(item.category),
    payment_method: escapeFormula(item.paymentMethod),
    reminder_enabled: item.reminderEnabled,
    reminder_days_before: item.reminderDaysBefore,
    icon: escapeFormula(item.icon),
    color: escapeFormula(item.color),
    notes: escapeFormula(item.notes),
  };
}

function buildConfirmationRow(item: Item, confirmation: Confirmation): CsvRow {
  const chargedAmount = getChargedAmount(confirmation);
  return {
    section: "confirmation",
    item_id: escapeFormula(item.id),
    name: escapeFormula(item.name),
    status: confirmation.reversedAt === null ? "confirmed" : "reversed",
    amount: chargedAmount && formatDecimalAmount(chargedAmount),
    currency: confirmation.currency,
    due_date: confirmation.dueDate,
    outcome: confirmation.outcome,
    actual_date: confirmation.actualDate,
    reversed_at: confirmation.reversedAt,
    reversal_reason: escapeFormula(confirmation.reversalReason),
    notes: escapeFormula(confirmation.notes),
  };
}

function compareConfirmations(first: Confirmation, second: Confirmation): number {
  return (
    compareStrings(first.dueDate, second.dueDate) ||
    compareTimestamps(first.createdAt, second.createdAt)
  );
}

/** Writes one RFC 4180 table: all item rows, then each item's confirmations by due date. */
export function writeCsv(summaries: ItemSummary[], confirmations: Confirmation[]): string {
  const confirmationsByItemId = groupByItemId(confirmations);
  const confirmationRows = summaries.flatMap(({ item }) =>
    (confirmationsByItemId.get(item.id) ?? [])
      .sort(compareConfirmations)
      .map((confirmation) => buildConfirmationRow(item, confirmation)),
  );
  const rows = [...summaries.map(buildItemRow), ...confirmationRows].map((row) =>
    COLUMNS.map((column) => row[column]),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([[...COLUMNS], ...rows])}\r\n`;
}
