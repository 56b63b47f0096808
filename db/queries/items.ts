import { and, between, count, desc, eq, isNotNull, isNull, sql, type SQL } from "drizzle-orm";

import { joinItemTerms } from "@/libs/ledger/item-terms";
import type { DateRange, LocalDate } from "@/libs/ledger/local-date";
import type { TrackedItem } from "@/libs/ledger/occurrences";
import type { ItemTerms } from "@/libs/ledger/records";

import { defineStatement, type Database } from "../database";
import { prepareRowQuery } from "../row-codec";
import { confirmations, items, pauseSpans, priceSegments } from "../schema";

const itemIdParameter = sql.placeholder("itemId");

/** Reads one joined string per item, which is far cheaper than one row per confirmation. */
function prepareConfirmedDatesQuery(
  database: Database,
  condition?: SQL,
): (parameters?: Record<string, string>) => Map<string, LocalDate[]> {
  const statement = database
    .select({ itemId: confirmations.itemId, dueDates: sql`group_concat(${confirmations.dueDate})` })
    .from(confirmations)
    .where(and(isNull(confirmations.reversedAt), condition))
    .groupBy(confirmations.itemId)
    .prepare();
  return (parameters) =>
    new Map(
      statement.values(parameters).map(([itemId, dueDates]) => [itemId, dueDates.split(",")]),
    );
}

const getStatements = defineStatement((database) => ({
  allItems: prepareRowQuery(database, items),
  allSegments: prepareRowQuery(database, priceSegments),
  allSpans: prepareRowQuery(database, pauseSpans),
  allConfirmedDates: prepareConfirmedDatesQuery(database),
  confirmedDatesInRange: prepareConfirmedDatesQuery(
    database,
    between(confirmations.dueDate, sql.placeholder("from"), sql.placeholder("to")),
  ),
  item: prepareRowQuery(database, items, { where: eq(items.id, itemIdParameter) }),
  segmentsOfItem: prepareRowQuery(database, priceSegments, {
    where: eq(priceSegments.itemId, itemIdParameter),
  }),
  spansOfItem: prepareRowQuery(database, pauseSpans, {
    where: eq(pauseSpans.itemId, itemIdParameter),
  }),
  confirmedDatesOfItem: prepareConfirmedDatesQuery(
    database,
    eq(confirmations.itemId, itemIdParameter),
  ),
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

/** Returns every item in name order with its confirmed due dates, or only those in `range`. */
export function loadTrackedItems(database: Database, range?: DateRange): TrackedItem[] {
  const statements = getStatements(database);
  const datesByItemId = range
    ? statements.confirmedDatesInRange({ ...range })
    : statements.allConfirmedDates();
  return loadAllTerms(database).map(({ item, priceSegments, pauseSpans }) => ({
    item,
    priceSegments,
    pauseSpans,
    confirmedDates: new Set(datesByItemId.get(item.id)),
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
    confirmedDates: new Set(statements.confirmedDatesOfItem({ itemId }).get(itemId)),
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
