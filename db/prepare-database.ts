import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { Database } from "./database";
import { feedbackDraft, settings } from "./schema";

export type MigrationBundle = Parameters<typeof migrate>[1];

export class NewerDatabaseError extends Error {}

function assertKnownVersion(database: Database, { journal }: MigrationBundle): void {
  const latestKnownVersion = Math.max(...journal.entries.map((entry) => entry.when));
  const [[version]] = database.values<[number]>(
    sql`select max(created_at) from __drizzle_migrations`,
  );
  if (version > latestKnownVersion) {
    throw new NewerDatabaseError(
      `database version ${version} exceeds latestKnownVersion ${latestKnownVersion}`,
    );
  }
}

/** Migrates `database` and configures its connection. Every driver runs this before its first query. */
export async function prepareDatabase(
  database: Database,
  migrations: MigrationBundle,
): Promise<void> {
  // A pragma that returns a row must be read to its end, or its statement stays active.
  database.all(sql`pragma journal_mode = wal`);
  database.all(sql`pragma secure_delete = on`);
  // The cache grows to this many KiB only in a large restore, which would otherwise spill to disk.
  database.run(sql`pragma cache_size = -64000`);

  // With foreign keys on, a migration that rebuilds `items` would cascade to every other table.
  database.run(sql`pragma foreign_keys = off`);
  // The migrator is typed for the Expo driver, but it needs only a synchronous session.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  assertKnownVersion(database, migrations);
  database.run(sql`pragma foreign_keys = on`);

  database.insert(settings).values({ id: 1 }).onConflictDoNothing().run();
  database.insert(feedbackDraft).values({ id: 1 }).onConflictDoNothing().run();
}
