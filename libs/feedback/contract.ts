// The request of POST /feedback. The app and the server both validate with these definitions.
import { z } from "zod";

import { cleanText } from "../ledger/text";

const MIN_MESSAGE_LENGTH = 10;
const MAX_MESSAGE_LENGTH = 2000;
export const MAX_SCREENSHOT_COUNT = 3;
export const MAX_SCREENSHOT_BYTES = 5 * 1024 * 1024;
export const MAX_FAILURE_COUNT = 10;
export const SCREENSHOT_MIME_TYPES = ["image/jpeg", "image/png"];

const MAX_EMAIL_LENGTH = 254;
const EMAIL_ERROR = "Enter a valid e-mail address, or leave this empty.";

const textSchema = z.string().overwrite(cleanText);
const diagnosticValueSchema = textSchema.min(1).max(100);

const failureSchema = z.object({
  at: z.iso.datetime(),
  operation: diagnosticValueSchema,
  errorCode: diagnosticValueSchema,
});

export const diagnosticsSchema = z.object({
  appVersion: diagnosticValueSchema,
  os: diagnosticValueSchema,
  locale: diagnosticValueSchema,
  failures: z.array(failureSchema).max(MAX_FAILURE_COUNT).default([]),
});

export const feedbackTextSchema = z.object({
  message: textSchema
    .min(MIN_MESSAGE_LENGTH, `Write at least ${MIN_MESSAGE_LENGTH} characters.`)
    .max(MAX_MESSAGE_LENGTH, `Use ${MAX_MESSAGE_LENGTH} characters or fewer.`),
  email: textSchema.refine(
    (email) => email === "" || z.email().max(MAX_EMAIL_LENGTH).safeParse(email).success,
    EMAIL_ERROR,
  ),
});

export type Failure = z.infer<typeof failureSchema>;
export type Diagnostics = z.infer<typeof diagnosticsSchema>;
export type FeedbackText = z.infer<typeof feedbackTextSchema>;
