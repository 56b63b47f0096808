import { createFeedbackClient } from "@/libs/feedback/http-client";
import type { FeedbackClient, ImageService, MailService } from "@/libs/services/feedback";

import { showSystemNotice } from "../controls/dialog-host";
import { isSimulated } from "../simulations";
import { chooseFiles } from "./files";

/** The fake listens on the port after the preview's. */
function getFakeUrl(): string {
  const url = `http://127.0.0.1:${Number(location.port) + 1}/feedback`;
  if (isSimulated("feedback-hang")) return `${url}?reply=hang`;
  return isSimulated("feedback-500") ? `${url}?reply=500` : url;
}

export const feedbackClient: FeedbackClient = {
  sendFeedback: (submission) =>
    createFeedbackClient({
      url: getFakeUrl(),
      isOffline: async () => !navigator.onLine,
      openScreenshot: async (uri) => (await fetch(uri)).blob(),
    }).sendFeedback(submission),
};

export const mail: MailService = {
  supportAddress: "support@example.com",
  composeMail: async ({ body, attachments }) => {
    if (isSimulated("no-mail-account")) return false;
    await showSystemNotice("Mail composer", `${body}\nAttachments: ${attachments.length}`);
    return true;
  },
};

async function encodeAsJpeg(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob({ type: "image/jpeg" })).arrayBuffer());
}

export const images: ImageService = {
  pickImages: async (maxCount) => {
    const imageFiles = await chooseFiles({ accept: "image/*", multiple: true });
    return Promise.all(imageFiles.slice(0, maxCount).map(encodeAsJpeg));
  },
};
