import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findExecutableOnPath(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
}

/** Uses `CHROMIUM_PATH`, then a Chromium on `PATH`, then the one that Playwright installs. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findExecutableOnPath(),
  args: ["--font-render-hinting=none"],
};
