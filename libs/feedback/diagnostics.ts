import type { Diagnostics } from "./contract";
import type { LabelledValue } from "../display/item-details";
import type { FeedbackSubmission, MailMessage } from "../services/feedback";

/** Returns the code or class name of `error`. Its message is never used, because messages name values. */
export function getErrorCode(error: unknown): string {
  const { code, name } = Object(error);
  return (
    [code, name].find((value) => typeof value === "string" && /^\w{1,60}$/.test(value)) ?? "UNKNOWN"
  );
}

/** Lists every value of `diagnostics`, for the preview and the e-mail body. */
export function listDiagnostics(diagnostics: Diagnostics): LabelledValue[] {
  return [
    { label: "App version", value: diagnostics.appVersion },
    { label: "System", value: diagnostics.os },
    { label: "Language and region", value: diagnostics.locale },
    ...diagnostics.failures.map(({ at, operation, errorCode }, index) => ({
      label: `Problem ${index + 1}`,
      value: `${operation}, ${errorCode}, ${at}`,
    })),
  ];
}

export function buildFeedbackMail(
  submission: FeedbackSubmission,
  supportAddress: string | null,
): MailMessage {
  const details = listDiagnostics(submission.diagnostics);
  if (submission.email !== "") details.unshift({ label: "Reply to", value: submission.email });
  return {
    recipients: supportAddress === null ? [] : [supportAddress],
    subject: "Duedot feedback",
    body: [submission.message, "", ...details.map(({ label, value }) => `${label}: ${value}`)].join(
      "\n",
    ),
    attachments: submission.screenshotUris,
  };
}
