import type { FastifyRequest } from "fastify";
import { fileTypeFromBuffer } from "file-type";
import { z } from "zod";

import {
  diagnosticsSchema,
  feedbackTextSchema,
  SCREENSHOT_MIME_TYPES,
} from "../../libs/feedback/contract";

interface Screenshot {
  extension: string;
  content: Buffer;
}

const fieldsSchema = feedbackTextSchema.extend({
  diagnostics: z.preprocess(parseJsonField, diagnosticsSchema),
});

export type Submission = z.output<typeof fieldsSchema> & { screenshots: Screenshot[] };

/** A fault of the request. The reply carries `message`. */
export class RequestError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** A part with a JSON content type arrives already parsed. */
function parseJsonField(value: unknown): unknown {
  try {
    return typeof value === "string" ? JSON.parse(value) : value;
  } catch {
    throw new RequestError(400, "diagnostics: is not valid JSON");
  }
}

async function toScreenshot(content: Buffer): Promise<Screenshot> {
  const fileType = await fileTypeFromBuffer(content);
  if (!fileType || !SCREENSHOT_MIME_TYPES.includes(fileType.mime)) {
    throw new RequestError(415, "screenshots: content is not JPEG or PNG");
  }
  return { extension: fileType.ext, content };
}

export async function readSubmission(request: FastifyRequest): Promise<Submission> {
  const fields = new Map<string, unknown>([["email", ""]]);
  const contents: Buffer[] = [];
  for await (const part of request.parts()) {
    if (part.type === "field") {
      // Form encoding turns each line break into CRLF, which would count twice toward the limit.
      fields.set(
        part.fieldname,
        typeof part.value === "string" ? part.value.replaceAll("\r\n", "\n") : part.value,
      );
    } else if (part.fieldname === "screenshots") {
      contents.push(await part.toBuffer());
    } else {
      throw new RequestError(400, "a file is accepted only in the screenshots field");
    }
  }

  const { data, error } = fieldsSchema.safeParse(Object.fromEntries(fields));
  if (!data) {
    throw new RequestError(400, `${error.issues[0].path.join(".")}: ${error.issues[0].message}`);
  }
  return { ...data, screenshots: await Promise.all(contents.map(toScreenshot)) };
}
