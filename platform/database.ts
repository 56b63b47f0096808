import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseSync } from "expo-sqlite";

import type { Database } from "@/db/database";

import { preparePrivateDirectories } from "./private-directories";

let database: Database | undefined;

/** Returns the process's one connection. The root component remounts when Android recreates its activity. */
export async function openDatabase(): Promise<Database> {
  preparePrivateDirectories();
  database ??= drizzle(openDatabaseSync("duedot.db", { useNewConnection: true }));
  return database;
}
