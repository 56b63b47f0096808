import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { runExpo } from "./run-expo";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "duedot-prebuild-"));
after(() => rmSync(projectDirectory, { recursive: true }));

for (const name of ["app.json", "package.json", "assets", "modules", "plugins"]) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
runExpo(["prebuild", "--no-install"], projectDirectory);

const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), "utf8");
const manifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");
const infoPlist = readGeneratedFile("ios/Duedot/Info.plist");

function listPermissions({ isRemoved }) {
  return [...manifest.matchAll(/<uses-permission android:name="[^"]*\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();
}

test("the Android manifest requests only the network and vibration", () => {
  assert.deepEqual(listPermissions({ isRemoved: false }), ["INTERNET", "VIBRATE"]);
});

test("the Android manifest removes the camera, microphone, storage, overlay and push permissions", () => {
  assert.deepEqual(listPermissions({ isRemoved: true }), [
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android backup is off", () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

for (const sectionName of ["cloud-backup", "device-transfer"]) {
  test(`Android's ${sectionName} excludes the database and the reminder text`, () => {
    const [, resourceName] = /android:dataExtractionRules="@(xml\/\w+)"/.exec(manifest);
    const section = readGeneratedFile(`android/app/src/main/res/${resourceName}.xml`).split(
      sectionName,
    )[1];

    assert.match(section, /<exclude domain="file" path="\."/);
    assert.match(section, /<exclude domain="sharedpref" path="\."/);
  });
}

test("Firebase Messaging does not start", () => {
  assert.match(manifest, /"firebase_messaging_auto_init_enabled" android:value="false"/);
});

test("iOS has no entitlement, for push or for iCloud", () => {
  assert.doesNotMatch(readGeneratedFile("ios/Duedot/Duedot.entitlements"), /<key>/);
});

test("iOS has no camera, microphone, file sharing or background mode", () => {
  assert.doesNotMatch(
    infoPlist,
    /NSCameraUsage|NSMicrophoneUsage|UIFileSharingEnabled|UIBackgroundModes/,
  );
});

test("iOS requires HTTPS", () => {
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test("iOS links the module that excludes the ledger from backups", () => {
  const output = execSync("npx expo-modules-autolinking resolve --platform apple --json", {
    encoding: "utf8",
  });

  assert.match(output, /"BackupExclusionModule"/);
});
