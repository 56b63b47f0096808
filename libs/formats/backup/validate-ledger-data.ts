import { z } from "zod";

import { buildInvalidRecordRejection, type RecordFault } from "./invalid-record";
import { groupByItemId } from "../../ledger/item-terms";
import { deriveStatus } from "../../ledger/lifecycle";
import { mapById } from "../../ledger/merge";
import {
  confirmationSchema,
  historyEventSchema,
  itemSchema,
  pauseSpanSchema,
  priceSegmentSchema,
  type Item,
  type LedgerData,
  type PauseSpan,
} from "../../ledger/records";

const backupDataSchema = z.object({
  items: z.array(itemSchema),
  priceSegments: z.array(priceSegmentSchema.partial({ currency: true, createdAt: true })),
  pauseSpans: z.array(pauseSpanSchema),
  confirmations: z.array(confirmationSchema),
  historyEvents: z.array(historyEventSchema),
});

type BackupData = z.infer<typeof backupDataSchema>;

const CHILD_TABLES = ["priceSegments", "pauseSpans", "confirmations", "historyEvents"] as const;

/** Returns the index of the first row whose key repeats an earlier one, or -1. Null keys are skipped. */
function findRepeatedIndex<Row>(rows: Row[], getKey: (row: Row) => string | null): number {
  const seenKeys = new Set<string | null>();
  return rows.findIndex((row) => {
    const key = getKey(row);
    const isRepeated = key !== null && seenKeys.has(key);
    seenKeys.add(key);
    return isRepeated;
  });
}

function isStatusConsistent(item: Item, pauseSpans: PauseSpan[]): boolean {
  const { status } = deriveStatus(item.cancelledFrom, pauseSpans);
  if (item.status !== status) return false;
  if (status === "paused") {
    return pauseSpans.some(({ from, to }) => to === null && from === item.pausedFrom);
  }
  return status === "cancelled" || item.pausedFrom === null;
}

/** Checks the rules that span fields or records. Each check yields `rowIndex` -1 when it passes. */
function findRelationFault(data: BackupData): RecordFault | undefined {
  const itemIds = new Set(data.items.map(({ id }) => id));
  const spansByItemId = groupByItemId(data.pauseSpans);
  const checks: RecordFault[] = [
    ...(["items", ...CHILD_TABLES] as const).map((table) => ({
      table,
      rowIndex: findRepeatedIndex<{ id: string }>(data[table], ({ id }) => id),
      field: "id",
      problem: "is a duplicate of another record’s",
    })),
    ...CHILD_TABLES.map((table) => ({
      table,
      rowIndex: data[table].findIndex(({ itemId }) => !itemIds.has(itemId)),
      field: "itemId",
      problem: "that it belongs to is missing from the backup",
    })),
    {
      table: "pauseSpans",
      rowIndex: data.pauseSpans.findIndex(({ from, to }) => to !== null && to < from),
      field: "to",
      problem: "is before the start of the pause",
    },
    {
      table: "items",
      rowIndex: data.items.findIndex(
        (item) => !isStatusConsistent(item, spansByItemId.get(item.id) ?? []),
      ),
      field: "status",
      problem: "does not agree with its pause and cancellation dates",
    },
    {
      table: "confirmations",
      rowIndex: data.confirmations.findIndex(
        (row) => (row.outcome === "charged") !== (row.actualAmountMinor !== null),
      ),
      field: "actualAmountMinor",
      problem: "does not agree with whether it was charged",
    },
    {
      table: "confirmations",
      rowIndex: findRepeatedIndex(data.confirmations, (row) =>
        row.reversedAt === null ? row.dueDate + row.itemId : null,
      ),
      field: "dueDate",
      problem: "is confirmed twice",
    },
  ];
  return checks.find(({ rowIndex }) => rowIndex !== -1);
}

/** Returns the records of `uncheckedData` with defaults for omitted fields, or throws a `FileRejection`. */
export function validateLedgerData(uncheckedData: Record<string, unknown>): LedgerData {
  const { data, error } = z.compile(backupDataSchema).safeParse(uncheckedData);
  if (!data) {
    const [table, rowIndex, field] = error.issues[0].path as [keyof LedgerData, number?, string?];
    throw buildInvalidRecordRejection(uncheckedData, {
      table,
      rowIndex,
      field,
      problem: "is missing or not valid",
    });
  }
  const fault = findRelationFault(data);
  if (fault) throw buildInvalidRecordRejection(uncheckedData, fault);

  const itemsById = mapById(data.items);
  const priceSegments = data.priceSegments.map((segment) => {
    const { currency, createdAt } = itemsById.get(segment.itemId) as Item;
    return priceSegmentSchema.parse({ currency, createdAt, ...segment });
  });
  return { ...data, priceSegments };
}
