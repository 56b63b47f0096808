import { eraseDatabase } from "@/db/commands/erase";

import { showToast } from "./show-toast";
import { useCommand } from "./use-command";
import { useServices } from "./use-services";
import { useTask } from "./use-task";

/** Returns the function that erases the database and then every file. It resolves to whether the database was erased. */
export function useEraseAllData(): () => Promise<boolean> {
  const { files, recoveryStore, screenshotStore } = useServices();
  const runCommand = useCommand<void, void>("erase", ({ database }) => eraseDatabase(database));
  const deleteFiles = useTask(
    "erase-files",
    "Your ledger is erased, but a file couldn’t be removed. Erase again to retry.",
    async () => {
      await recoveryStore.deleteFilesExcept([]);
      await screenshotStore.deleteFilesExcept([]);
      files.deleteTemporaryFiles();
      showToast("success", "All data erased");
    },
  );

  return async () => {
    const { ok } = await runCommand();
    if (ok) await deleteFiles();
    return ok;
  };
}
