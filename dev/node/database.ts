import { readFileSync } from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";

import type { Database } from "@/db/database";
import journal from "@/db/migrations/meta/_journal.json";
import { prepareDatabase, type MigrationBundle } from "@/db/prepare-database";

/** Reads the migrations from disk, because only Babel can import a `.sql` file. */
export function readMigrations(): MigrationBundle {
  const entries = journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, "0")}`,
    readFileSync(path.join(__dirname, "../../db/migrations", `${tag}.sql`), "utf8"),
  ]);
  return { journal, migrations: Object.fromEntries(entries) };
}

export async function openNodeDatabase(filePath: string = ":memory:"): Promise<Database> {
  const database = drizzle(new Sqlite(filePath));
  await prepareDatabase(database, readMigrations());
  return database;
}
