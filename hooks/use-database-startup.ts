import { useCallback, useEffect, useState } from "react";

import type { Database } from "@/db/database";
import migrations from "@/db/migrations/migrations";
import { NewerDatabaseError, prepareDatabase } from "@/db/prepare-database";

import { useServices, type Services } from "./use-services";

type StartupState =
  { status: "ready"; database: Database } | { status: "opening" | "failed" | "newer-version" };

async function startDatabase({ openDatabase }: Services): Promise<StartupState> {
  try {
    const database = await openDatabase();
    await prepareDatabase(database, migrations);
    return { status: "ready", database };
  } catch (error) {
    return { status: error instanceof NewerDatabaseError ? "newer-version" : "failed" };
  }
}

/** Opens and migrates the database. A failure erases nothing, and `openDatabase` can be retried. */
export function useDatabaseStartup(): { state: StartupState; openDatabase: () => void } {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: "opening" });
  const openDatabase = useCallback(() => void startDatabase(services).then(setState), [services]);
  useEffect(openDatabase, [openDatabase]);
  return { state, openDatabase };
}
