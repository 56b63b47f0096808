// Starts the dev server for a phone, the browser preview and the feedback fake, and stops them together.
// Arguments such as --clear are passed on to both Expo servers.
import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { networkInterfaces } from "node:os";

import { startFeedbackFake } from "../feedback-fake/feedback-fake";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../node/expo-environment";

const PHONE_PORT = Number(process.env.DEV_PORT ?? 8081);
const PREVIEW_PORT = PHONE_PORT + 1;
const FEEDBACK_PORT = PREVIEW_PORT + 1;

function startExpo(expoArguments: string[], stdio: StdioOptions): ChildProcess {
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", ...expoArguments, ...process.argv.slice(2)],
    { stdio, env },
  );
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ??
    "localhost"
  );
}

async function startDevelopment(): Promise<void> {
  const feedbackFake = await startFeedbackFake(FEEDBACK_PORT);
  console.log(`
  Phone (development build)  http://${findLanAddress()}:${PHONE_PORT}
  Browser preview            http://localhost:${PREVIEW_PORT}
  Feedback fake              ${feedbackFake.url}
`);

  const children = [
    startExpo(["--dev-client", "--port", String(PHONE_PORT)], "inherit"),
    // Only the phone's server is interactive, so the preview's prints nothing but errors.
    startExpo(["dev/preview", "--port", String(PREVIEW_PORT)], ["pipe", "ignore", "inherit"]),
  ];
  process.on("exit", () => children.forEach((child) => child.kill()));
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit());
  for (const child of children) child.on("exit", (exitCode) => process.exit(exitCode));
}

void startDevelopment();
