import { eq, sql } from "drizzle-orm";

import {
  planConfirmations,
  planReversals,
  type NewConfirmation,
} from "@/libs/ledger/confirmations";
import type { Confirmation } from "@/libs/ledger/records";

import { defineStatement, runTransaction, type Database } from "../database";
import { confirmations } from "../schema";
import { writeChange } from "../write-change";
import type { CommandContext } from "./command-context";

const getSelectStatement = defineStatement((database) =>
  database
    .select()
    .from(confirmations)
    .where(eq(confirmations.id, sql.placeholder("id")))
    .prepare(),
);

function loadConfirmation(database: Database, id: string): Confirmation {
  const confirmation = getSelectStatement(database).all({ id }).at(0);
  if (!confirmation) throw new RangeError(`confirmation ${id} does not exist`);
  return confirmation;
}

/** Writes all of `newConfirmations` or none, each with its history event. Returns their ids. */
export function confirmOccurrences(
  context: CommandContext,
  newConfirmations: NewConfirmation[],
): string[] {
  const change = planConfirmations(context, newConfirmations);
  runTransaction(context.database, () => writeChange(context.database, change));
  return change.confirmations.map(({ id }) => id);
}

export function reverseConfirmations(
  context: CommandContext,
  { confirmationIds, reason }: { confirmationIds: string[]; reason: string },
): void {
  const { database } = context;
  runTransaction(database, () => {
    const records = confirmationIds.map((id) => loadConfirmation(database, id));
    writeChange(database, planReversals(context, records, reason));
  });
}
