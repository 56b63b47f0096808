import { useState } from "react";

import { listFailures } from "@/db/failures";
import type { Diagnostics } from "@/libs/feedback/contract";
import { buildFeedbackMail } from "@/libs/feedback/diagnostics";
import type { FeedbackSubmission, SendFailure } from "@/libs/services/feedback";

import { useEnvironment } from "./use-environment";
import { useSnapshot } from "./use-queries";
import { useServices } from "./use-services";
import { useTask } from "./use-task";

export type DeliveryStatus = "draft" | "sending" | "sent" | "no-mail-account" | SendFailure;

interface FeedbackDelivery {
  status: DeliveryStatus;
  sendFeedback: (submission: FeedbackSubmission) => Promise<void>;
  composeMail: (submission: FeedbackSubmission) => Promise<void>;
}

/** Reads once, so that the preview shows exactly what is sent. */
export function useDiagnostics(): Diagnostics {
  const { appVersion, os } = useServices().device;
  const { languageTag } = useEnvironment().locale;
  return useSnapshot((database) => ({
    appVersion,
    os,
    locale: languageTag,
    failures: listFailures(database),
  }));
}

export function useFeedbackDelivery(clearDraft: () => Promise<void>): FeedbackDelivery {
  const { device, feedbackClient, mail } = useServices();
  const [status, setStatus] = useState<DeliveryStatus>("draft");

  const sendFeedback = useTask(
    "send-feedback",
    "Your feedback couldn’t be sent. Your draft is kept.",
    async (submission: FeedbackSubmission) => {
      if (feedbackClient === null) {
        throw new Error("feedbackClient is null: the build has no endpoint");
      }
      setStatus("sending");
      const result = await feedbackClient.sendFeedback(submission);
      if (result === "sent") await clearDraft();
      device.playHaptic(result === "sent" ? "success" : "error");
      setStatus(result);
    },
  );

  // The draft is kept, because the composer does not reliably report whether it sent the message.
  const composeMail = useTask(
    "compose-mail",
    "The e-mail app couldn’t be opened. Your draft is kept.",
    async (submission: FeedbackSubmission) => {
      if (!(await mail.composeMail(buildFeedbackMail(submission, mail.supportAddress)))) {
        setStatus("no-mail-account");
      }
    },
  );

  return { status, sendFeedback, composeMail };
}
