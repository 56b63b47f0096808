import { sql } from "drizzle-orm";

import { writeBackup, type Backup } from "@/libs/formats/backup/backup-file";
import type { LedgerData } from "@/libs/ledger/records";
import { planRestore, type RestoreMode, type RestorePlan } from "@/libs/ledger/restore-plan";
import type { CryptoService } from "@/libs/services/crypto";
import type { FileStore } from "@/libs/services/files";

import { runTransaction, type Database } from "../database";
import { loadLedgerData } from "../queries/ledger-data";
import { updateSettings } from "../settings";
import { writeDiff } from "../write-change";
import type { CommandContext } from "./command-context";

export interface RestorePreview {
  backup: Backup;
  mode: RestoreMode;
  plan: RestorePlan;
  /** The stored ledger that `plan` starts from. */
  currentData: LedgerData;
  /** The number of rows that the connection had written when `currentData` was read. */
  changeCount: number;
}

interface RecoveryContext extends CommandContext {
  crypto: CryptoService;
  recoveryStore: Pick<FileStore, "writeFile">;
}

function countChanges(database: Database): number {
  return database.values<[number]>(sql`select total_changes()`)[0][0];
}

export function previewRestore(
  database: Database,
  backup: Backup,
  mode: RestoreMode,
): RestorePreview {
  const currentData = loadLedgerData(database);
  const plan = planRestore(currentData, backup.data, mode);
  return { backup, mode, plan, currentData, changeCount: countChanges(database) };
}

/** Plans again if anything was written after `preview`, such as a confirmation from a reminder. */
function refreshPreview(database: Database, preview: RestorePreview): RestorePreview {
  const isCurrent = countChanges(database) === preview.changeCount;
  return isCurrent ? preview : previewRestore(database, preview.backup, preview.mode);
}

/** Writes the stored ledger to a new recovery file and returns its name. Older copies stay. */
export async function writeRecoveryCopy(
  { database, now, createId, crypto, recoveryStore }: RecoveryContext,
  preview: RestorePreview,
): Promise<string> {
  const fileName = `${createId()}.json`;
  const data = refreshPreview(database, preview).currentData;
  await recoveryStore.writeFile(fileName, await writeBackup({ exportedAt: now, data }, crypto));
  return fileName;
}

/** Merges or replaces the ledger in one transaction, which also records `recoveryFileName`. */
export function commitRestore(
  database: Database,
  preview: RestorePreview,
  recoveryFileName: string | null = null,
): void {
  runTransaction(database, () => {
    writeDiff(database, refreshPreview(database, preview).plan.diff);
    updateSettings({ database }, { recoveryFileName });
  });
}
