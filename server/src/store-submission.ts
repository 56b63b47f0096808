import type { Database } from "./database";
import type { Submission } from "./read-submission";
import { feedback, screenshots } from "./schema";

/** Resolves to the new id after the transaction has committed. */
export function storeSubmission(database: Database, submission: Submission): Promise<string> {
  const { message, email, diagnostics } = submission;
  return database.transaction(async (transaction) => {
    const [{ id }] = await transaction
      .insert(feedback)
      .values({ message, email: email || null, diagnostics })
      .returning({ id: feedback.id });
    for (const [index, screenshot] of submission.screenshots.entries()) {
      await transaction
        .insert(screenshots)
        .values({ feedbackId: id, position: index + 1, ...screenshot });
    }
    return id;
  });
}
