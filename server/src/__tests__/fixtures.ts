import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { Client } from "pg";

import { buildApp } from "../app";
import { readConfig } from "../config";
import { connectDatabase } from "../database";

export const PNG_BYTES = readFileSync(
  path.join(__dirname, "../../../assets/notification-icon.png"),
);
export const JPEG_BYTES = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");
export const DIAGNOSTICS = { appVersion: "1.0.0", os: "iOS 26.1", locale: "en-GB", failures: [] };
export const MESSAGE = "The calendar could show week numbers.";

export async function runAdminQuery(query) {
  const client = new Client(readConfig().DATABASE_URL);
  await client.connect();
  await client.query(query).finally(() => client.end());
}

/** Starts the app on loopback with a new database. Both are removed when the test ends. */
export async function startTestServer(testContext, options = {}) {
  const databaseName = `duedot_test_${randomUUID().replaceAll("-", "")}`;
  await runAdminQuery(`create database ${databaseName}`);
  const databaseUrl = new URL(readConfig().DATABASE_URL);
  databaseUrl.pathname = databaseName;

  const logLines = [];
  const database = await connectDatabase(databaseUrl.href);
  const app = await buildApp(database, {
    logger: { stream: { write: (line) => logLines.push(line) } },
    ...options,
  });
  const url = `${await app.listen({ host: "127.0.0.1", port: 0 })}/feedback`;
  logLines.length = 0;
  testContext.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await database.$client.end();
    await runAdminQuery(`drop database ${databaseName} with (force)`);
  });

  async function postFeedback({ files = [], headers, ...fields } = {}) {
    const body = new FormData();
    for (const [name, value] of Object.entries({
      message: MESSAGE,
      diagnostics: JSON.stringify(DIAGNOSTICS),
      ...fields,
    })) {
      body.append(name, value);
    }
    for (const bytes of files) {
      body.append("screenshots", new Blob([bytes], { type: "image/png" }), "screenshot.png");
    }
    const response = await fetch(url, { method: "POST", body, headers });
    return { status: response.status, ...(await response.json()) };
  }
  const queryRows = async (query) => (await database.$client.query(query)).rows;

  return { url, databaseName, databaseUrl: databaseUrl.href, logLines, postFeedback, queryRows };
}
