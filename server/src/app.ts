import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
} from "fastify";

import type { Database } from "./database";
import { readSubmission, RequestError } from "./read-submission";
import { storeSubmission } from "./store-submission";
import { MAX_SCREENSHOT_BYTES, MAX_SCREENSHOT_COUNT } from "../../libs/feedback/contract";

const MAX_REQUESTS_PER_MINUTE = 20;
const REQUEST_TIMEOUT_MILLISECONDS = 60_000;
const MULTIPART_LIMITS = {
  files: MAX_SCREENSHOT_COUNT,
  fileSize: MAX_SCREENSHOT_BYTES,
  fields: 10,
  fieldSize: 16 * 1024,
};

const LIMIT_MESSAGES: Record<string, string | undefined> = {
  FST_FILES_LIMIT: `screenshots: more than ${MAX_SCREENSHOT_COUNT} files`,
  FST_REQ_FILE_TOO_LARGE: `screenshots: a file is larger than ${MAX_SCREENSHOT_BYTES} bytes`,
};

/** The multipart parser's own errors have no status, but each is a fault of the request. */
function throwRequestError({ code, statusCode = 400, message }: FastifyError): never {
  throw new RequestError(statusCode, LIMIT_MESSAGES[code] ?? message);
}

export async function buildApp(
  database: Database,
  options: Pick<FastifyServerOptions, "logger" | "trustProxy">,
): Promise<FastifyInstance> {
  // Request logs would hold IP addresses.
  const app = Fastify({
    ...options,
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MILLISECONDS,
  });
  await app.register(rateLimit, { max: MAX_REQUESTS_PER_MINUTE, timeWindow: "1 minute" });
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post("/feedback", async (request, reply) => {
    const submission = await readSubmission(request).catch(throwRequestError);
    try {
      return { id: await storeSubmission(database, submission) };
    } catch (error) {
      // The message of a query error holds its parameters, so only the code is logged.
      const { code } = Object((error as Error).cause ?? error);
      app.log.error({ code }, "storing feedback failed");
      return reply.code(503).send({ statusCode: 503, message: "the database is unavailable" });
    }
  });
  return app;
}
