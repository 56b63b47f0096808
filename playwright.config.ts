import { defineConfig } from "@playwright/test";

import { CHROMIUM_LAUNCH_OPTIONS } from "./dev/node/chromium";

// With DEV_PORT=8081, the tests reuse a running `npm run dev`.
const devPort = Number(process.env.DEV_PORT ?? 8091);
const baseURL = `http://localhost:${devPort + 1}`;

export default defineConfig({
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "dot",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  globalSetup: "./test/e2e/build-bundle.ts",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Paris",
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: {
    command: "npm run dev -- --no-dev --minify",
    env: { DEV_PORT: String(devPort) },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
