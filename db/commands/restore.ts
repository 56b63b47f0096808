import { writeBackup } from "@/libs/formats/backup/backup-file";
import type { LedgerData } from "@/libs/ledger/records";
import { planRestore, type RestoreMode } from "@/libs/ledger/restore-plan";
import type { CryptoService } from "@/libs/services/crypto";
import type { FileStore } from "@/libs/services/files";

import { runTransaction, type Database } from "../database";
import { loadLedgerData } from "../queries/ledger-data";
import { updateSettings } from "../settings";
import { writeDiff } from "../write-change";
import type { CommandContext } from "./command-context";

export interface RestoreContext extends CommandContext {
  crypto: CryptoService;
  recoveryStore: Pick<FileStore, "writeFile">;
}

export interface RestoreRequest {
  data: LedgerData;
  mode: RestoreMode;
}

/** Merges or replaces the ledger in one transaction, which also records `recoveryFileName`. */
export function restoreLedger(
  database: Database,
  { data, mode }: RestoreRequest,
  recoveryFileName: string | null = null,
): void {
  runTransaction(database, () => {
    writeDiff(database, planRestore(loadLedgerData(database), data, mode).diff);
    updateSettings({ database }, { recoveryFileName });
  });
}

/** Writes the current ledger to a new recovery file and returns its name. Older copies stay. */
export async function writeRecoveryCopy({
  database,
  now,
  createId,
  crypto,
  recoveryStore,
}: RestoreContext): Promise<string> {
  const fileName = `${createId()}.json`;
  await recoveryStore.writeFile(
    fileName,
    await writeBackup({ exportedAt: now, data: loadLedgerData(database) }, crypto),
  );
  return fileName;
}
