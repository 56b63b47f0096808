import { sql } from "drizzle-orm";

import { removeUnstorableCharacters } from "@/libs/ledger/text";

import { defineStatement, type Database } from "./database";
import { feedbackDraft } from "./schema";

export type FeedbackDraft = Omit<typeof feedbackDraft.$inferSelect, "id">;

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = { message: "", email: "", screenshotNames: [] };

const getUpdateStatement = defineStatement((database) =>
  database
    .update(feedbackDraft)
    .set({
      message: sql`${sql.placeholder("message")}`,
      email: sql`${sql.placeholder("email")}`,
      screenshotNames: sql`${sql.placeholder("screenshotNames")}`,
    })
    .prepare(),
);

export function loadFeedbackDraft(database: Database): FeedbackDraft {
  const { message, email, screenshotNames } = feedbackDraft;
  return database.select({ message, email, screenshotNames }).from(feedbackDraft).all()[0];
}

export function saveFeedbackDraft(database: Database, draft: FeedbackDraft): void {
  getUpdateStatement(database).run({
    message: removeUnstorableCharacters(draft.message),
    email: removeUnstorableCharacters(draft.email),
    screenshotNames: JSON.stringify(draft.screenshotNames),
  });
}
