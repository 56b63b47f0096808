import type { Diagnostics, FeedbackText } from "../feedback/contract";

export interface FeedbackSubmission extends FeedbackText {
  screenshotUris: string[];
  diagnostics: Diagnostics;
}

export type SendFailure = "offline" | "timeout" | "network-error" | "server-error";

export interface FeedbackClient {
  sendFeedback: (submission: FeedbackSubmission) => Promise<"sent" | SendFailure>;
}

export interface MailMessage {
  recipients: string[];
  subject: string;
  body: string;
  attachments: string[];
}

export interface MailService {
  /** Null in a build without a support address. */
  supportAddress: string | null;
  /** Opens the system composer. Resolves to false if the device has no mail account. */
  composeMail: (message: MailMessage) => Promise<boolean>;
}

export interface ImageService {
  /** Resolves to at most `maxCount` images, each re-encoded as a JPEG without metadata. */
  pickImages: (maxCount: number) => Promise<Uint8Array<ArrayBuffer>[]>;
}
