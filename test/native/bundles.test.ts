import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { runExpo } from "./run-expo";

const OUTPUT_DIRECTORY = "build/bundles";

runExpo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
  ...listBytecodeOptions(),
]);

/** The Hermes compiler has no build for Linux on Arm. */
function listBytecodeOptions() {
  return process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
}

const readJson = (filePath) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, "utf8"));

for (const platform of ["ios", "android"]) {
  const { sources } = readJson(`${readJson("metadata.json").fileMetadata[platform].bundle}.map`);

  test(`the ${platform} bundle holds the app's own sources`, () => {
    assert.ok(sources.includes("/platform/database.ts"));
  });

  test(`the ${platform} bundle holds nothing from dev/, test/ or server/`, () => {
    const forbiddenPattern =
      /^\/(dev|test|server)\/|__tests__|node_modules\/(sql\.js|better-sqlite3|simple-icons|fastify)\//;

    assert.deepEqual(
      sources.filter((source) => forbiddenPattern.test(source)),
      [],
    );
  });
}
