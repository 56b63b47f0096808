import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { Services } from "@/hooks/use-services";
import { clock } from "@/platform/clock";
import { controls } from "@/platform/controls/native-controls";
import { cryptoService } from "@/platform/crypto";
import { openDatabase } from "@/platform/database";
import { device } from "@/platform/device";
import { dialogs } from "@/platform/dialogs";
import { feedbackClient } from "@/platform/feedback-client";
import { createFileStore } from "@/platform/file-store";
import { files } from "@/platform/files";
import { images } from "@/platform/images";
import { mail } from "@/platform/mail";
import { createReminderScheduler } from "@/platform/reminder-scheduler";

import { Root } from "./root";

const services: Services = {
  openDatabase,
  clock,
  controls,
  crypto: cryptoService,
  device,
  dialogs,
  feedbackClient,
  files,
  images,
  mail,
  recoveryStore: createFileStore("recovery"),
  scheduler: createReminderScheduler(clock),
  screenshotStore: createFileStore("screenshots"),
};

void preventAutoHideAsync();
registerRootComponent(() => <Root services={services} />);
