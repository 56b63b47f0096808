// Runs the tests of libs/ and db/ in the zones furthest east and west of UTC.
import { execFileSync } from "node:child_process";

const JEST_ARGUMENTS = [
  require.resolve("jest/bin/jest"),
  "/libs/",
  "/db/",
  "--selectProjects",
  "ios",
];

for (const timeZone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  console.log(`TZ=${timeZone}`);
  execFileSync(process.execPath, JEST_ARGUMENTS, {
    stdio: "inherit",
    env: { ...process.env, TZ: timeZone },
  });
}
