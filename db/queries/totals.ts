import { and, between, count, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { buildBreakdown, type Breakdown, type BreakdownRequest } from "@/libs/ledger/breakdown";
import type { DateRange, LocalDate } from "@/libs/ledger/local-date";
import { buildCurrencyTotals, type ChargeSum, type CurrencyTotal } from "@/libs/ledger/totals";

import { defineStatement, type Database } from "../database";
import { confirmations } from "../schema";
import { loadTrackedItems } from "./items";

type ChargeSumQuery = (database: Database, parameters: Record<string, string>) => ChargeSum[];

/** Defines confirmed spending: unreversed charges that match `condition`, per key and currency. */
function defineChargeSumQuery(keyColumn: SQLiteColumn, condition: SQL): ChargeSumQuery {
  const getStatement = defineStatement((database) =>
    database
      .select({
        key: sql<string>`${keyColumn}`,
        currency: confirmations.currency,
        amountMinor: sql<number>`sum(${confirmations.actualAmountMinor})`,
        count: count(),
      })
      .from(confirmations)
      .where(and(condition, isNull(confirmations.reversedAt), eq(confirmations.outcome, "charged")))
      .groupBy(keyColumn, confirmations.currency)
      .prepare(),
  );
  return (database, parameters) => getStatement(database).all(parameters);
}

const isChargedInRange = between(
  confirmations.actualDate,
  sql.placeholder("from"),
  sql.placeholder("to"),
);
const sumChargesByDate = defineChargeSumQuery(confirmations.actualDate, isChargedInRange);
const sumChargesByItem = defineChargeSumQuery(confirmations.itemId, isChargedInRange);

export const sumChargesOfItem = defineChargeSumQuery(
  confirmations.itemId,
  eq(confirmations.itemId, sql.placeholder("itemId")),
);

export function loadTotals(
  database: Database,
  range: DateRange,
  today: LocalDate,
): CurrencyTotal[] {
  return buildCurrencyTotals(
    loadTrackedItems(database, range),
    sumChargesByDate(database, { ...range }),
    range,
    today,
  );
}

export function loadBreakdown(database: Database, request: BreakdownRequest): Breakdown {
  return buildBreakdown(
    loadTrackedItems(database, request.range),
    sumChargesByItem(database, { ...request.range }),
    request,
  );
}
