import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";

import type { Database } from "./database";
import type { Submission } from "./read-submission";
import { feedback, screenshots } from "./schema";

function insertSubmission(connection: NodePgDatabase, submission: Submission): Promise<string> {
  const { message, email, diagnostics } = submission;
  return connection.transaction(async (transaction) => {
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

/** Resolves to the new id after the transaction has committed. */
export async function storeSubmission(database: Database, submission: Submission): Promise<string> {
  // drizzle does not release a pooled client whose BEGIN fails, so outages would exhaust the pool.
  const client = await database.$client.connect();
  try {
    const id = await insertSubmission(drizzle(client), submission);
    client.release();
    return id;
  } catch (error) {
    client.release(error as Error);
    throw error;
  }
}
