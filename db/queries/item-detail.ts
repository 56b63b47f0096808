import { desc, eq, sql } from "drizzle-orm";

import { buildItemOverview, type ItemOverview } from "@/libs/ledger/item-overview";
import type { LocalDate } from "@/libs/ledger/local-date";
import type { Confirmation, HistoryEvent } from "@/libs/ledger/records";
import type { MoneySum } from "@/libs/ledger/totals";

import { defineStatement, type Database } from "../database";
import { prepareRowQuery } from "../row-codec";
import { confirmations, historyEvents } from "../schema";
import { findTrackedItem } from "./items";
import { sumChargesOfItem } from "./totals";

export interface ItemDetail extends ItemOverview {
  /** Reversed records included, the latest due date first. */
  confirmations: Confirmation[];
  confirmedTotals: MoneySum[];
  /** The newest first. */
  historyEvents: HistoryEvent[];
}

const lastInsertedFirst = desc(sql`rowid`);

const getStatements = defineStatement((database) => ({
  confirmations: prepareRowQuery(database, confirmations, {
    where: eq(confirmations.itemId, sql.placeholder("itemId")),
    orderBy: [
      desc(confirmations.dueDate),
      sql`${confirmations.reversedAt} is not null`,
      lastInsertedFirst,
    ],
  }),
  historyEvents: prepareRowQuery(database, historyEvents, {
    where: eq(historyEvents.itemId, sql.placeholder("itemId")),
    orderBy: [desc(sql`julianday(${historyEvents.at})`), lastInsertedFirst],
  }),
}));

export function findItemDetail(
  database: Database,
  itemId: string,
  today: LocalDate,
): ItemDetail | null {
  const trackedItem = findTrackedItem(database, itemId);
  if (!trackedItem) return null;
  const statements = getStatements(database);
  return {
    ...buildItemOverview(trackedItem, today),
    confirmations: statements.confirmations.all({ itemId }),
    confirmedTotals: sumChargesOfItem(database, { itemId }),
    historyEvents: statements.historyEvents.all({ itemId }),
  };
}
