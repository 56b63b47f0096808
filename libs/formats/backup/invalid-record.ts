import type { LedgerData } from "../../ledger/records";
import { FileRejection } from "../file-rejection";

const RECORD_LABELS: Record<keyof LedgerData, string> = {
  items: "item",
  priceSegments: "price change",
  pauseSpans: "pause",
  confirmations: "confirmation",
  historyEvents: "history event",
};

/** Fields that are absent here read as their own words: `trialEndDate` is `trial end date`. */
const FIELD_LABELS: Record<string, string | undefined> = {
  id: "identifier",
  itemId: "item",
  amountMinor: "amount",
  actualAmountMinor: "actual amount",
  anchorDate: "first due date",
  effectiveFrom: "effective date",
  pausedFrom: "pause date",
  cancelledFrom: "cancellation date",
  from: "start date",
  to: "resume date",
  at: "time",
  createdAt: "creation time",
  updatedAt: "update time",
  reversedAt: "reversal time",
};

export interface RecordFault {
  table: keyof LedgerData;
  /** Undefined when the table itself is at fault. */
  rowIndex?: number;
  field?: string;
  /** Completes the sentence "Its amount …". */
  problem: string;
}

type UncheckedRow = { id?: unknown; itemId?: unknown; name?: unknown } | null | undefined;

function listRows(table: unknown): UncheckedRow[] {
  return Array.isArray(table) ? table : [];
}

function findItemName(
  data: Record<string, unknown>,
  table: keyof LedgerData,
  rowIndex: number,
): string | null {
  const row = listRows(data[table])[rowIndex];
  const item =
    table === "items"
      ? row
      : listRows(data.items).find((candidate) => candidate?.id === row?.itemId);
  return typeof item?.name === "string" && item.name.trim() !== "" ? item.name : null;
}

function describeFault(
  data: Record<string, unknown>,
  { table, rowIndex, field = "content", problem }: RecordFault,
): string {
  const recordLabel = RECORD_LABELS[table];
  if (rowIndex === undefined) return `Its list of ${recordLabel}s ${problem}.`;

  const itemName = findItemName(data, table, rowIndex);
  const ownerPrefix = table === "items" ? "" : `a ${recordLabel} of `;
  const record =
    itemName === null ? `${recordLabel} number ${rowIndex + 1}` : `${ownerPrefix}“${itemName}”`;
  const fieldLabel = FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, " $&").toLowerCase();
  return `In ${record}, the ${fieldLabel} ${problem}.`;
}

/** Names the item and the field of `fault` in the user's words. `data` is the unvalidated input. */
export function buildInvalidRecordRejection(
  data: Record<string, unknown>,
  fault: RecordFault,
): FileRejection {
  return new FileRejection("This backup has an invalid record", describeFault(data, fault));
}
