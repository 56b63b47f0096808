import { createCommandContext } from "@/db/commands/command-context";
import { buildExport, type ExportFormat } from "@/db/exports";

import { showToast } from "./show-toast";
import { useEnvironment } from "./use-environment";
import { useProgress } from "./use-progress";
import { useDatabase, useServices } from "./use-services";
import { useUpdateSettings } from "./use-settings";
import { useTask } from "./use-task";

export interface ExportRequest {
  label: string;
  format: ExportFormat;
  destination: "share-sheet" | "directory";
}

interface Exporter {
  /** The label of the request whose file is being built. */
  busyLabel: string | null;
  exportFile: (request: ExportRequest) => Promise<void>;
}

export function useExport(): Exporter {
  const services = useServices();
  const database = useDatabase();
  const { formatter } = useEnvironment();
  const updateSettings = useUpdateSettings();
  const { stepLabel, runStep } = useProgress();

  const exportFile = useTask(
    "export",
    "The export failed. Your ledger is unchanged.",
    async ({ label, format, destination }: ExportRequest) => {
      const context = {
        ...createCommandContext(database, services),
        crypto: services.crypto,
        formatter,
      };
      const file = await runStep(label, () => buildExport(context, format));
      if (destination === "share-sheet") {
        await services.files.shareFile(file);
      } else {
        if (!(await services.files.saveFile(file))) return;
        showToast("success", "Saved to the folder you chose");
      }
      if (format === "json") await updateSettings({ lastExportAt: context.now });
    },
  );

  return { busyLabel: stepLabel, exportFile };
}
