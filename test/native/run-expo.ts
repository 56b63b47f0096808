import { execFileSync } from "node:child_process";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../../dev/node/expo-environment";

export function runExpo(expoArguments, workingDirectory) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1" },
  });
}
