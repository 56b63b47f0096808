import { z } from "zod";

import type { FeedbackClient, FeedbackSubmission } from "../services/feedback";

const DEFAULT_TIMEOUT_MILLISECONDS = 15_000;

const replySchema = z.object({ id: z.string() });

export interface FeedbackClientOptions {
  /** The full address of `POST /feedback`. */
  url: string;
  isOffline: () => Promise<boolean>;
  /** Opens a screenshot as a form part. */
  openScreenshot: (uri: string) => Promise<Blob>;
  timeoutMilliseconds?: number;
}

async function buildFormData(
  submission: FeedbackSubmission,
  { openScreenshot }: FeedbackClientOptions,
): Promise<FormData> {
  const formData = new FormData();
  formData.append("message", submission.message);
  if (submission.email !== "") formData.append("email", submission.email);
  formData.append("diagnostics", JSON.stringify(submission.diagnostics));
  for (const uri of submission.screenshotUris) {
    formData.append("screenshots", await openScreenshot(uri));
  }
  return formData;
}

export function createFeedbackClient(options: FeedbackClientOptions): FeedbackClient {
  return {
    async sendFeedback(submission) {
      if (await options.isOffline()) return "offline";

      const controller = new AbortController();
      const timer = setTimeout(
        () => controller.abort(),
        options.timeoutMilliseconds ?? DEFAULT_TIMEOUT_MILLISECONDS,
      );
      try {
        const body = await buildFormData(submission, options);
        const response = await fetch(options.url, {
          method: "POST",
          body,
          signal: controller.signal,
        });
        // A captive portal also replies 200, so only a reply with an id counts as sent.
        return response.ok && replySchema.safeParse(await response.json()).success
          ? "sent"
          : "server-error";
      } catch {
        // expo/fetch rejects an aborted request with a plain error, not an AbortError.
        return controller.signal.aborted ? "timeout" : "network-error";
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
