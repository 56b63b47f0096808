import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { MESSAGE, PNG_BYTES, startTestServer } from "./fixtures";

function buildSpawnArguments(scriptName, environment, ...scriptArguments) {
  const nodeArguments = [
    "--import",
    "tsx",
    path.join(__dirname, "..", scriptName),
    ...scriptArguments,
  ];
  return [
    process.execPath,
    nodeArguments,
    { env: { ...process.env, ...environment }, encoding: "utf8" },
  ];
}

test("the server listens on loopback by default", async (context) => {
  const { databaseUrl } = await startTestServer(context);

  const child = spawn(
    ...buildSpawnArguments("main.ts", { DATABASE_URL: databaseUrl, PORT: "0", HOST: undefined }),
  );
  const [output] = await once(child.stdout, "data");
  child.kill();

  assert.match(String(output), /listening at http:\/\/127\.0\.0\.1:/);
});

test("the server exits with a message when DATABASE_URL is not set", () => {
  const { status, stderr } = spawnSync(
    ...buildSpawnArguments("main.ts", { DATABASE_URL: undefined }),
  );

  assert.equal(status, 1);
  assert.match(stderr, /DATABASE_URL: is required/);
});

test("the server exits with a message when it cannot connect", () => {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname = "duedot_missing_database";

  const { status, stderr } = spawnSync(
    ...buildSpawnArguments("main.ts", { DATABASE_URL: databaseUrl.href }),
  );

  assert.equal(status, 1);
  assert.match(stderr, /Cannot connect to PostgreSQL/);
});

test("the export writes a message beside its screenshots", async (context) => {
  const server = await startTestServer(context);
  await server.postFeedback({ files: [PNG_BYTES] });
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "duedot-feedback-"));
  context.after(() => rmSync(outputDirectory, { recursive: true }));

  spawnSync(
    ...buildSpawnArguments("export-main.ts", { DATABASE_URL: server.databaseUrl }, outputDirectory),
  );

  const messageDirectory = path.join(outputDirectory, readdirSync(outputDirectory)[0]);
  assert.equal(
    JSON.parse(readFileSync(path.join(messageDirectory, "feedback.json"))).message,
    MESSAGE,
  );
  assert.deepEqual(readFileSync(path.join(messageDirectory, "screenshot-1.png")), PNG_BYTES);
});
