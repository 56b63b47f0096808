import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import type { Services } from "@/hooks/use-services";
import { Root } from "@/root";

import { SAMPLE_LEDGERS, type SampleLedgerName } from "../sample/sample-ledgers";
import { DialogHost, dialogs } from "./controls/dialog-host";
import { controls } from "./controls/drawn-controls";
import { PreviewPanel } from "./preview-panel";
import { openDatabase, storeSampleLedger } from "./services/database";
import { clock, cryptoService, device } from "./services/device";
import { feedbackClient, images, mail } from "./services/feedback";
import { files, openFileStore } from "./services/files";
import { scheduler } from "./services/reminder-scheduler";

async function startPreview(): Promise<void> {
  const ledgerName = new URLSearchParams(location.search).get("ledger");
  if (ledgerName !== null && ledgerName in SAMPLE_LEDGERS) {
    await storeSampleLedger(ledgerName as SampleLedgerName);
    localStorage.clear();
    location.replace(location.pathname);
    return;
  }

  const [recoveryStore, screenshotStore] = await Promise.all(
    ["recovery", "screenshots"].map(openFileStore),
  );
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
    recoveryStore,
    scheduler,
    screenshotStore,
  };
  registerRootComponent(() => (
    <div className="preview">
      <PreviewPanel />
      <main className="phone">
        <Root services={services} />
        <DialogHost />
      </main>
    </div>
  ));
}

void startPreview();
