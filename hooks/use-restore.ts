import { useState } from "react";

import {
  commitRestore,
  previewRestore,
  writeRecoveryCopy,
  type RestorePreview,
} from "@/db/commands/restore";
import { loadSettings } from "@/db/settings";
import { readBackup, type Backup } from "@/libs/formats/backup/backup-file";
import type { FileRejection } from "@/libs/formats/file-rejection";
import type { RestoreMode } from "@/libs/ledger/restore-plan";
import type { PickedFile } from "@/libs/services/files";

import { useCommand } from "./use-command";
import { useFileReader } from "./use-file-reader";
import { useProgress } from "./use-progress";
import { useDatabase, useServices } from "./use-services";
import { useTask } from "./use-task";

export type RestoreSource = "picked-file" | "recovery-copy";

interface Restore {
  stepLabel: string | null;
  rejection: FileRejection | null;
  preview: RestorePreview | null;
  isDone: boolean;
  loadFile: () => Promise<void>;
  showPreview: (backup: Backup, mode: RestoreMode) => Promise<void>;
  confirmRestore: (preview: RestorePreview) => Promise<void>;
}

export function useRestore(source: RestoreSource): Restore {
  const { crypto, files, recoveryStore } = useServices();
  const database = useDatabase();
  const { stepLabel, runStep } = useProgress();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isDone, setIsDone] = useState(false);

  const showPreview = useTask(
    "preview-restore",
    "The backup couldn’t be compared. Nothing was changed.",
    async (backup: Backup, mode: RestoreMode) => {
      setPreview(
        await runStep("Comparing with your ledger", () => previewRestore(database, backup, mode)),
      );
    },
  );

  const openRecoveryCopy = async (): Promise<PickedFile | null> => {
    const name = loadSettings(database).recoveryFileName;
    return name === null ? null : { ...(await recoveryStore.openFile(name)), name };
  };
  const isUndo = source === "recovery-copy";
  const { rejection, loadFile } = useFileReader(
    "read-backup",
    isUndo ? openRecoveryCopy : files.pickFile,
    async (file) => {
      const backup = await runStep("Checking the backup", () => readBackup(file, crypto));
      await showPreview(backup, isUndo ? "replace" : "merge");
    },
  );

  const runRestore = useCommand("restore", async (context, confirmedPreview: RestorePreview) => {
    const recoveryFileName = await runStep("Saving a recovery copy", () =>
      writeRecoveryCopy({ ...context, crypto, recoveryStore }, confirmedPreview),
    );
    await runStep("Writing your ledger", () =>
      commitRestore(database, confirmedPreview, recoveryFileName),
    );
    setIsDone(true);
  });

  const confirmRestore = useTask(
    "delete-recovery-copy",
    "An older recovery copy couldn’t be removed.",
    async (confirmedPreview: RestorePreview) => {
      await runRestore(confirmedPreview);
      // The settings name the new copy after a commit, and the previous one after a rollback.
      const { recoveryFileName } = loadSettings(database);
      await recoveryStore.deleteFilesExcept(recoveryFileName === null ? [] : [recoveryFileName]);
    },
  );

  return { stepLabel, rejection, preview, isDone, loadFile, showPreview, confirmRestore };
}
