import assert from "node:assert/strict";
import { test } from "node:test";

import {
  DIAGNOSTICS,
  JPEG_BYTES,
  MESSAGE,
  PNG_BYTES,
  runAdminQuery,
  startTestServer,
} from "./fixtures";
import { createFeedbackClient } from "../../../libs/feedback/http-client";

const FIVE_MEGABYTES = 5 * 1024 * 1024;

test("stores a submission from the app's own client", async (context) => {
  const server = await startTestServer(context);
  const client = createFeedbackClient({
    url: server.url,
    isOffline: async () => false,
    openScreenshot: async () => new Blob([JPEG_BYTES]),
  });

  const result = await client.sendFeedback({
    message: MESSAGE,
    email: "sam@example.com",
    diagnostics: DIAGNOSTICS,
    screenshotUris: ["file:///a.jpg"],
  });

  assert.equal(result, "sent");
  assert.deepEqual(
    await server.queryRows(
      "select message, email, diagnostics, content from feedback join screenshots on id = feedback_id",
    ),
    [{ message: MESSAGE, email: "sam@example.com", diagnostics: DIAGNOSTICS, content: JPEG_BYTES }],
  );
});

test("replies with the id of the stored message", async (context) => {
  const server = await startTestServer(context);

  const { id } = await server.postFeedback();

  assert.deepEqual(await server.queryRows("select id from feedback"), [{ id }]);
});

const ACCEPTED_REQUESTS = {
  "three screenshots": { files: [PNG_BYTES, JPEG_BYTES, PNG_BYTES] },
  "a file of exactly 5 MB": { files: [Buffer.concat([JPEG_BYTES], FIVE_MEGABYTES)] },
  "2,000 characters with line breaks": { message: `${"a\n".repeat(999)}ab` },
  "a message that holds NUL": { message: `${MESSAGE}\0` },
};

for (const [name, request] of Object.entries(ACCEPTED_REQUESTS)) {
  test(`accepts ${name}`, async (context) => {
    const server = await startTestServer(context);

    assert.equal((await server.postFeedback(request)).status, 200);
  });
}

const REJECTED_REQUESTS = [
  ["a short message", { message: "Too short" }, 400, /message/],
  ["a long message", { message: "a".repeat(2001) }, 400, /message/],
  ["an invalid e-mail address", { email: "sam@" }, 400, /email/],
  ["diagnostics that are not JSON", { diagnostics: "{" }, 400, /diagnostics/],
  [
    "diagnostics without a locale",
    { diagnostics: '{"appVersion":"1","os":"iOS"}' },
    400,
    /diagnostics\.locale/,
  ],
  ["a fourth file", { files: Array(4).fill(PNG_BYTES) }, 413, /more than 3 files/],
  ["text that is declared as PNG", { files: [Buffer.from("plain text")] }, 415, /not JPEG or PNG/],
  [
    "a file over 5 MB",
    { files: [Buffer.concat([JPEG_BYTES], FIVE_MEGABYTES + 1)] },
    413,
    /larger than/,
  ],
];

for (const [name, request, expectedStatus, expectedMessage] of REJECTED_REQUESTS) {
  test(`rejects ${name}`, async (context) => {
    const server = await startTestServer(context);

    const { status, message } = await server.postFeedback(request);

    assert.match(message, expectedMessage);
    assert.equal(status, expectedStatus);
    assert.deepEqual(await server.queryRows("select id from feedback"), []);
  });
}

test("stores no message when its screenshot cannot be stored", async (context) => {
  const server = await startTestServer(context);
  await server.queryRows("alter table screenshots add check (false)");

  await server.postFeedback({ files: [PNG_BYTES] });

  assert.deepEqual(await server.queryRows("select id from feedback"), []);
});

test("logs a failure without its content or the client's address", async (context) => {
  const server = await startTestServer(context);
  await server.queryRows("alter table feedback add check (false)");

  await server.postFeedback();

  assert.match(server.logLines.join(""), /storing feedback failed/);
  assert.doesNotMatch(server.logLines.join(""), /week numbers|127\.0\.0\.1/);
});

async function postFromAddresses(server, addresses) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await server.postFeedback({ headers: { "X-Forwarded-For": address } })).status);
  }
  return statuses;
}

test("limits an address to 20 requests a minute, whatever it claims to forward", async (context) => {
  const server = await startTestServer(context);

  const statuses = await postFromAddresses(
    server,
    Array.from({ length: 21 }, (_, index) => `203.0.113.${index}`),
  );

  assert.deepEqual(statuses.slice(-2), [200, 429]);
});

test("limits each client separately behind a configured proxy", async (context) => {
  const server = await startTestServer(context, { trustProxy: "127.0.0.1" });

  const statuses = await postFromAddresses(server, [
    ...Array(21).fill("203.0.113.1"),
    "203.0.113.2",
  ]);

  assert.deepEqual(statuses.slice(-3), [200, 429, 200]);
});

test("replies 503 for the length of a database outage", async (context) => {
  const server = await startTestServer(context);
  await runAdminQuery(`alter database ${server.databaseName} allow_connections false`);
  await runAdminQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${server.databaseName}'`,
  );

  const replyDuringOutage = await server.postFeedback();
  await runAdminQuery(`alter database ${server.databaseName} allow_connections true`);
  const replyAfterOutage = await server.postFeedback();

  assert.deepEqual([replyDuringOutage.status, replyAfterOutage.status], [503, 200]);
});

test("has no route that reads feedback", async (context) => {
  const server = await startTestServer(context);

  assert.equal((await fetch(server.url)).status, 404);
});
