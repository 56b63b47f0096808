import { useState } from "react";

import { restoreLedger, writeRecoveryCopy } from "@/db/commands/restore";
import { loadLedgerData } from "@/db/queries/ledger-data";
import { loadSettings } from "@/db/settings";
import { readBackup, type Backup } from "@/libs/formats/backup/backup-file";
import type { FileRejection } from "@/libs/formats/file-rejection";
import { planRestore, type RestoreMode, type RestorePlan } from "@/libs/ledger/restore-plan";
import type { PickedFile } from "@/libs/services/files";

import { useCommand } from "./use-command";
import { useFileReader } from "./use-file-reader";
import { useProgress } from "./use-progress";
import { useDatabase, useServices } from "./use-services";
import { useTask } from "./use-task";

export type RestoreSource = "picked-file" | "recovery-copy";

export interface RestorePreview {
  backup: Backup;
  mode: RestoreMode;
  plan: RestorePlan;
}

interface Restore {
  stepLabel: string | null;
  rejection: FileRejection | null;
  preview: RestorePreview | null;
  isDone: boolean;
  loadFile: () => Promise<void>;
  previewRestore: (backup: Backup, mode: RestoreMode) => Promise<void>;
  commitRestore: (preview: RestorePreview) => Promise<void>;
}

export function useRestore(source: RestoreSource): Restore {
  const { crypto, files, recoveryStore } = useServices();
  const database = useDatabase();
  const { stepLabel, runStep } = useProgress();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isDone, setIsDone] = useState(false);

  const previewRestore = useTask(
    "preview-restore",
    "The backup couldn’t be compared. Nothing was changed.",
    async (backup: Backup, mode: RestoreMode) => {
      const plan = await runStep("Comparing with your ledger", () =>
        planRestore(loadLedgerData(database), backup.data, mode),
      );
      setPreview({ backup, mode, plan });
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
      await previewRestore(backup, isUndo ? "replace" : "merge");
    },
  );

  const runRestore = useCommand("restore", async (context, { backup, mode }: RestorePreview) => {
    const fileName = await runStep("Saving a recovery copy", () =>
      writeRecoveryCopy({ ...context, crypto, recoveryStore }),
    );
    await runStep("Writing your ledger", () =>
      restoreLedger(database, { data: backup.data, mode }, fileName),
    );
    setIsDone(true);
  });

  const commitRestore = useTask(
    "delete-recovery-copy",
    "An older recovery copy couldn’t be removed.",
    async (confirmedPreview: RestorePreview) => {
      await runRestore(confirmedPreview);
      // The settings name the new copy after a commit, and the previous one after a rollback.
      const { recoveryFileName } = loadSettings(database);
      await recoveryStore.deleteFilesExcept(recoveryFileName === null ? [] : [recoveryFileName]);
    },
  );

  return { stepLabel, rejection, preview, isDone, loadFile, previewRestore, commitRestore };
}
