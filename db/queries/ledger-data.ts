import { count } from "drizzle-orm";

import type { Confirmation, LedgerData } from "@/libs/ledger/records";

import { defineStatement, type Database } from "../database";
import { prepareRowQuery } from "../row-codec";
import { confirmations, historyEvents, items, pauseSpans, priceSegments } from "../schema";

const getStatements = defineStatement((database) => ({
  items: prepareRowQuery(database, items, { orderBy: [items.id] }),
  priceSegments: prepareRowQuery(database, priceSegments, { orderBy: [priceSegments.id] }),
  pauseSpans: prepareRowQuery(database, pauseSpans, { orderBy: [pauseSpans.id] }),
  confirmations: prepareRowQuery(database, confirmations, { orderBy: [confirmations.id] }),
  historyEvents: prepareRowQuery(database, historyEvents, { orderBy: [historyEvents.id] }),
  itemCount: database.select({ rowCount: count() }).from(items).prepare(),
  confirmationCount: database.select({ rowCount: count() }).from(confirmations).prepare(),
}));

export function loadAllConfirmations(database: Database): Confirmation[] {
  return getStatements(database).confirmations.all();
}

/** Returns every record that a backup holds, with each table sorted by id. */
export function loadLedgerData(database: Database): LedgerData {
  const statements = getStatements(database);
  return {
    items: statements.items.all(),
    priceSegments: statements.priceSegments.all(),
    pauseSpans: statements.pauseSpans.all(),
    confirmations: loadAllConfirmations(database),
    historyEvents: statements.historyEvents.all(),
  };
}

export function countRecords(database: Database): { itemCount: number; confirmationCount: number } {
  const statements = getStatements(database);
  return {
    itemCount: statements.itemCount.all()[0].rowCount,
    confirmationCount: statements.confirmationCount.all()[0].rowCount,
  };
}
