import { eq, getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { LedgerDiff } from "@/libs/ledger/restore-plan";
import type { LedgerChange } from "@/libs/ledger/write-context";

import { defineStatement, type Database } from "./database";
import { createRowEncoder } from "./row-codec";
import { confirmations, historyEvents, items, pauseSpans, priceSegments } from "./schema";

type Upsert<Row> = (database: Database, rows: Row[] | undefined) => void;

function defineUpsert<Table extends SQLiteTable & { id: SQLiteColumn }>(
  table: Table,
): Upsert<Table["$inferSelect"]> {
  const columnNames = Object.keys(getTableColumns(table));
  const encodeRow = createRowEncoder(table);
  const getStatement = defineStatement((database) =>
    database
      .insert<SQLiteTable>(table)
      .values(Object.fromEntries(columnNames.map((name) => [name, sql`${sql.placeholder(name)}`])))
      .onConflictDoUpdate({
        target: table.id,
        set: Object.fromEntries(
          columnNames
            .filter((name) => name !== "id")
            .map((name) => [name, sql`excluded.${sql.identifier(name)}`]),
        ),
      })
      .prepare(),
  );
  return (database, rows = []) => {
    const statement = getStatement(database);
    for (const row of rows) statement.run(encodeRow(row));
  };
}

const upsertItems = defineUpsert(items);
const upsertPriceSegments = defineUpsert(priceSegments);
const upsertPauseSpans = defineUpsert(pauseSpans);
const upsertConfirmations = defineUpsert(confirmations);
const upsertHistoryEvents = defineUpsert(historyEvents);

/** Inserts or replaces each record of `change`. The caller holds the transaction. */
export function writeChange(database: Database, change: LedgerChange): void {
  upsertItems(database, change.items);
  upsertPriceSegments(database, change.priceSegments);
  upsertPauseSpans(database, change.pauseSpans);
  upsertConfirmations(database, change.confirmations);
  upsertHistoryEvents(database, change.historyEvents);
}

function deleteRows(
  database: Database,
  table: SQLiteTable & { id: SQLiteColumn },
  rows: { id: string }[],
): void {
  const statement = database
    .delete(table)
    .where(eq(table.id, sql.placeholder("id")))
    .prepare();
  for (const { id } of rows) statement.run({ id });
}

/** Applies `diff`. The caller holds the transaction. */
export function writeDiff(database: Database, diff: LedgerDiff): void {
  deleteRows(database, priceSegments, diff.priceSegments.removed);
  deleteRows(database, pauseSpans, diff.pauseSpans.removed);
  // Changed confirmations are rewritten, so no old version holds a new one's unique index entry.
  deleteRows(database, confirmations, [
    ...diff.confirmations.removed,
    ...diff.confirmations.changed,
  ]);
  deleteRows(database, historyEvents, diff.historyEvents.removed);
  writeChange(database, {
    items: [...diff.items.added, ...diff.items.changed],
    priceSegments: [...diff.priceSegments.added, ...diff.priceSegments.changed],
    pauseSpans: [...diff.pauseSpans.added, ...diff.pauseSpans.changed],
    confirmations: [...diff.confirmations.added, ...diff.confirmations.changed],
    historyEvents: [...diff.historyEvents.added, ...diff.historyEvents.changed],
  });
  deleteRows(database, items, diff.items.removed);
}
