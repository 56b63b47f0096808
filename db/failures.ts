import { desc, lte, sql } from "drizzle-orm";

import { MAX_FAILURE_COUNT, type Failure } from "@/libs/feedback/contract";

import type { Database } from "./database";
import { failures } from "./schema";

/** Appends `failure` to the diagnostics and keeps the latest `MAX_FAILURE_COUNT`. Never throws. */
export function recordFailure(database: Database, failure: Failure): void {
  try {
    database.insert(failures).values(failure).run();
    database
      .delete(failures)
      .where(lte(failures.id, sql`last_insert_rowid() - ${MAX_FAILURE_COUNT}`))
      .run();
  } catch {
    // The database itself may be what failed. The caller still reports the failure to the user.
  }
}

export function listFailures(database: Database): Failure[] {
  const { at, operation, errorCode } = failures;
  return database
    .select({ at, operation, errorCode })
    .from(failures)
    .orderBy(desc(failures.id))
    .all();
}
