import { nodeCrypto, US_LOCALE } from "@/dev/node/services";

import { fakeControls } from "./controls";
import { createFakeFiles, createFakeFileStore } from "./files";
import { createFakeScheduler } from "./reminder-scheduler";

function createFakeDialogs() {
  const dialogs = {
    openDialog: null,
    showDialog: (dialog) => new Promise((resolve) => (dialogs.openDialog = { ...dialog, resolve })),
    selectAction(label) {
      const { actions, cancelLabel, resolve } = dialogs.openDialog;
      dialogs.openDialog = null;
      resolve(
        label === cancelLabel ? null : actions.find((action) => action.label === label).value,
      );
    },
  };
  return dialogs;
}

export function createFakeServices({ database, clock }) {
  return {
    openDatabase: async () => database,
    clock,
    controls: fakeControls,
    crypto: nodeCrypto,
    device: {
      appVersion: "1.0.0",
      os: "TestOS 1",
      getLocale: () => US_LOCALE,
      setAppearance: jest.fn(),
      playHaptic: jest.fn(),
      copyText: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    dialogs: createFakeDialogs(),
    feedbackClient: { sendFeedback: jest.fn(async () => "sent") },
    files: createFakeFiles(),
    images: { pickImages: async (maxCount) => Array(maxCount).fill(new Uint8Array([0xff, 0xd8])) },
    mail: { supportAddress: "support@example.com", composeMail: jest.fn(async () => true) },
    recoveryStore: createFakeFileStore(),
    scheduler: createFakeScheduler(),
    screenshotStore: createFakeFileStore(),
  };
}
