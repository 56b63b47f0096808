import { and, between, count, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";

import { joinItemTerms } from "@/libs/ledger/item-terms";
import type { DateRange } from "@/libs/ledger/local-date";
import type { TrackedItem } from "@/libs/ledger/occurrences";
import type { ItemTerms } from "@/libs/ledger/records";

import { defineStatement, type Database } from "../database";
import { confirmations, items, pauseSpans, priceSegments } from "../schema";

const itemIdParameter = sql.placeholder("itemId");
const isUnreversed = isNull(confirmations.reversedAt);

const getStatements = defineStatement((database) => ({
  allItems: database.select().from(items).prepare(),
  allSegments: database.select().from(priceSegments).prepare(),
  allSpans: database.select().from(pauseSpans).prepare(),
  // One joined string per item is far cheaper to read than one row per confirmation.
  confirmedDatesInRange: database
    .select({
      itemId: confirmations.itemId,
      dueDates: sql<string>`group_concat(${confirmations.dueDate})`,
    })
    .from(confirmations)
    .where(
      and(
        isUnreversed,
        between(confirmations.dueDate, sql.placeholder("from"), sql.placeholder("to")),
      ),
    )
    .groupBy(confirmations.itemId)
    .prepare(),
  item: database.select().from(items).where(eq(items.id, itemIdParameter)).prepare(),
  segmentsOfItem: database
    .select()
    .from(priceSegments)
    .where(eq(priceSegments.itemId, itemIdParameter))
    .prepare(),
  spansOfItem: database
    .select()
    .from(pauseSpans)
    .where(eq(pauseSpans.itemId, itemIdParameter))
    .prepare(),
  confirmedDatesOfItem: database
    .select({ dueDate: confirmations.dueDate })
    .from(confirmations)
    .where(and(isUnreversed, eq(confirmations.itemId, itemIdParameter)))
    .prepare(),
}));

/** Returns the terms of every item, in name order. */
export function loadAllTerms(database: Database): ItemTerms[] {
  const statements = getStatements(database);
  return joinItemTerms({
    items: statements.allItems.all(),
    priceSegments: statements.allSegments.all(),
    pauseSpans: statements.allSpans.all(),
  });
}

/** Returns every item in name order, each with its confirmed due dates inside `range`. */
export function loadTrackedItems(database: Database, range: DateRange): TrackedItem[] {
  const rows = getStatements(database).confirmedDatesInRange.all({ ...range });
  const dueDatesByItemId = new Map(rows.map(({ itemId, dueDates }) => [itemId, dueDates]));
  return loadAllTerms(database).map((terms) => ({
    ...terms,
    confirmedDates: new Set(dueDatesByItemId.get(terms.item.id)?.split(",")),
  }));
}

/** Returns one item with all its confirmed due dates, or null if it does not exist. */
export function findTrackedItem(database: Database, itemId: string): TrackedItem | null {
  const statements = getStatements(database);
  const item = statements.item.all({ itemId }).at(0);
  if (!item) return null;
  return {
    item,
    priceSegments: statements.segmentsOfItem.all({ itemId }),
    pauseSpans: statements.spansOfItem.all({ itemId }),
    confirmedDates: new Set(
      statements.confirmedDatesOfItem.all({ itemId }).map(({ dueDate }) => dueDate),
    ),
  };
}

/** Returns the distinct values of an item column, the most used first. */
export function listValuesByUse(
  database: Database,
  columnName: "category" | "paymentMethod" | "currency",
): string[] {
  const column = items[columnName];
  return database
    .select({ label: sql<string>`${column}` })
    .from(items)
    .where(isNotNull(column))
    .groupBy(column)
    .orderBy(desc(count()), column)
    .all()
    .map(({ label }) => label);
}
