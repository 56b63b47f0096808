import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/sql-js";
import { clear, get, set } from "idb-keyval";
import initSqlJs, { type Database as SqlJsClient } from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import { createCommandContext } from "@/db/commands/command-context";
import type { Database } from "@/db/database";
import migrations from "@/db/migrations/migrations";
import { prepareDatabase } from "@/db/prepare-database";

import { SAMPLE_LEDGERS, type SampleLedgerName } from "../../sample/sample-ledgers";
import { isSimulated } from "../simulations";
import { clock, cryptoService } from "./device";

const STORAGE_KEY = "database";

async function createClient(bytes?: Uint8Array): Promise<SqlJsClient> {
  return new (await initSqlJs({ locateFile: () => wasmUrl })).Database(bytes);
}

/** Returns a database that copies itself to IndexedDB after each synchronous batch of writes. */
function createPersistentDatabase(client: SqlJsClient): Database {
  let isSaveQueued = false;
  const saveDatabase = (): void => {
    isSaveQueued = false;
    void set(STORAGE_KEY, client.export());
    // `export` reopens the connection, which resets its pragmas.
    client.run("pragma foreign_keys = on");
  };
  const logQuery = (query: string): void => {
    if (isSaveQueued || !/^(insert|update|delete)/.test(query)) return;
    isSaveQueued = true;
    queueMicrotask(saveDatabase);
  };
  return drizzle(client, { logger: { logQuery } });
}

async function createNewerDatabase(): Promise<Database> {
  const database = drizzle(await createClient());
  await prepareDatabase(database, migrations);
  database.run(sql`update __drizzle_migrations set created_at = created_at + 1`);
  return database;
}

export async function openDatabase(): Promise<Database> {
  if (isSimulated("database-failure")) throw new Error("simulated database failure");
  if (isSimulated("newer-database")) return createNewerDatabase();
  return createPersistentDatabase(await createClient(await get(STORAGE_KEY)));
}

/** Replaces everything that the preview has stored with a sample ledger. */
export async function storeSampleLedger(name: SampleLedgerName): Promise<void> {
  const client = await createClient();
  const database = drizzle(client);
  await prepareDatabase(database, migrations);
  SAMPLE_LEDGERS[name].seedLedger(createCommandContext(database, { clock, crypto: cryptoService }));
  await clear();
  await set(STORAGE_KEY, client.export());
}
