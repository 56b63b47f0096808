import { createContext } from "react";

import type { Database } from "@/db/database";
import type { Clock } from "@/libs/services/clock";
import type { Controls } from "@/libs/services/controls";
import type { CryptoService } from "@/libs/services/crypto";
import type { DeviceService } from "@/libs/services/device";
import type { DialogService } from "@/libs/services/dialogs";
import type { FeedbackClient, ImageService, MailService } from "@/libs/services/feedback";
import type { FileService, FileStore } from "@/libs/services/files";
import type { ReminderScheduler } from "@/libs/services/reminder-scheduler";

import { useRequiredContext } from "./use-required-context";

/** Everything that an entry point hands to the root component. */
export interface Services {
  openDatabase: () => Promise<Database>;
  clock: Clock;
  controls: Controls;
  crypto: CryptoService;
  device: DeviceService;
  dialogs: DialogService;
  /** Null in a build without a feedback endpoint. */
  feedbackClient: FeedbackClient | null;
  files: FileService;
  images: ImageService;
  mail: MailService;
  recoveryStore: FileStore;
  scheduler: ReminderScheduler;
  screenshotStore: FileStore;
}

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}
