import { sql } from "drizzle-orm";

import { runTransaction, type Database } from "../database";
import { EMPTY_FEEDBACK_DRAFT, saveFeedbackDraft } from "../feedback-draft";
import { failures, items, settings } from "../schema";

/** Deletes the ledger, the feedback draft and the diagnostics, and resets the settings. */
export function eraseDatabase(database: Database): void {
  runTransaction(database, () => {
    database.delete(items).run();
    database.delete(failures).run();
    database.delete(settings).run();
    database.insert(settings).values({ id: 1 }).run();
    saveFeedbackDraft(database, EMPTY_FEEDBACK_DRAFT);
  });
  // `secure_delete` zeroes the database pages, but the write-ahead log still holds old copies.
  database.all(sql`pragma wal_checkpoint(truncate)`);
}
