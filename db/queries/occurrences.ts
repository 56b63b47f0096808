import { and, between, desc, eq, isNull, lt, sql } from "drizzle-orm";

import { summarizeItem, type ItemSummary } from "@/libs/ledger/item-list";
import {
  getRangeFrom,
  isLocalDate,
  type DateRange,
  type LocalDate,
} from "@/libs/ledger/local-date";
import { buildOccurrence, listOccurrences, type Occurrence } from "@/libs/ledger/occurrences";
import { listProjectedDates } from "@/libs/ledger/projection";
import type { Confirmation } from "@/libs/ledger/records";
import { buildUpcoming, type Upcoming } from "@/libs/ledger/upcoming";

import { defineStatement, type Database } from "../database";
import { confirmations } from "../schema";
import { findTrackedItem, loadAllTerms, loadTrackedItems } from "./items";

export interface OccurrenceDetail {
  occurrence: Occurrence;
  confirmation: Confirmation | null;
  /** The item's latest unreversed charge that was due before this occurrence. */
  lastCharge: Confirmation | null;
}

const isUnreversed = isNull(confirmations.reversedAt);
const belongsToItem = eq(confirmations.itemId, sql.placeholder("itemId"));

const getStatements = defineStatement((database) => {
  const { itemId, dueDate, outcome, actualAmountMinor, currency } = confirmations;
  return {
    summariesInRange: database
      .select({ itemId, dueDate, outcome, actualAmountMinor, currency })
      .from(confirmations)
      .where(and(isUnreversed, between(dueDate, sql.placeholder("from"), sql.placeholder("to"))))
      .prepare(),
    recordsOfOccurrence: database
      .select()
      .from(confirmations)
      .where(and(belongsToItem, eq(dueDate, sql.placeholder("dueDate"))))
      .prepare(),
    lastCharge: database
      .select()
      .from(confirmations)
      .where(
        and(
          belongsToItem,
          isUnreversed,
          eq(outcome, "charged"),
          lt(dueDate, sql.placeholder("dueDate")),
        ),
      )
      .orderBy(desc(dueDate))
      .limit(1)
      .prepare(),
  };
});

export function loadUpcoming(database: Database, today: LocalDate): Upcoming {
  return buildUpcoming(loadTrackedItems(database), today);
}

export function loadItemSummaries(database: Database, today: LocalDate): ItemSummary[] {
  return loadTrackedItems(database, getRangeFrom(today)).map((trackedItem) =>
    summarizeItem(trackedItem, today),
  );
}

export function loadOccurrences(database: Database, range: DateRange): Occurrence[] {
  const summaries = getStatements(database).summariesInRange.all({ ...range });
  return listOccurrences(loadAllTerms(database), summaries, range);
}

/** Returns null unless the item projects `dueDate` or has a record for it, reversed or not. */
export function findOccurrenceDetail(
  database: Database,
  itemId: string,
  dueDate: LocalDate,
): OccurrenceDetail | null {
  const terms = findTrackedItem(database, itemId);
  if (!terms || !isLocalDate(dueDate)) return null;
  const statements = getStatements(database);
  const records = statements.recordsOfOccurrence.all({ itemId, dueDate });
  const isProjected = listProjectedDates(terms, { from: dueDate, to: dueDate }).length > 0;
  if (!isProjected && records.length === 0) return null;

  const confirmation = records.find(({ reversedAt }) => reversedAt === null) ?? null;
  return {
    occurrence: buildOccurrence(terms, dueDate, confirmation),
    confirmation,
    lastCharge: statements.lastCharge.all({ itemId, dueDate }).at(0) ?? null,
  };
}
