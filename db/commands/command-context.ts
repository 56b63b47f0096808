import type { WriteContext } from "@/libs/ledger/write-context";
import { getLocalNow, type Clock } from "@/libs/services/clock";
import type { CryptoService } from "@/libs/services/crypto";

import type { Database } from "../database";

export interface CommandContext extends WriteContext {
  database: Database;
}

export function createCommandContext(
  database: Database,
  { clock, crypto }: { clock: Clock; crypto: CryptoService },
): CommandContext {
  return {
    database,
    now: clock.getNow().toISOString(),
    today: getLocalNow(clock).date,
    createId: crypto.createId,
  };
}
