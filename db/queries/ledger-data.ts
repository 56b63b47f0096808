import { count } from "drizzle-orm";

import type { Confirmation, LedgerData } from "@/libs/ledger/records";

import { defineStatement, type Database } from "../database";
import { confirmations, historyEvents, items, pauseSpans, priceSegments } from "../schema";

const getStatements = defineStatement((database) => ({
  items: database.select().from(items).orderBy(items.id).prepare(),
  priceSegments: database.select().from(priceSegments).orderBy(priceSegments.id).prepare(),
  pauseSpans: database.select().from(pauseSpans).orderBy(pauseSpans.id).prepare(),
  confirmations: database.select().from(confirmations).orderBy(confirmations.id).prepare(),
  historyEvents: database.select().from(historyEvents).orderBy(historyEvents.id).prepare(),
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
