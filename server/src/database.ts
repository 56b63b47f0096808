import path from "node:path";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";

const TIMEOUT_MILLISECONDS = 5000;

export type Database = NodePgDatabase & { $client: Pool };

/** A lost connection also fails the query that uses it. An unhandled event would end the process. */
function ignoreConnectionError(): void {}

/** Connects to PostgreSQL and applies the migrations. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MILLISECONDS,
    query_timeout: TIMEOUT_MILLISECONDS,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));

  try {
    await pool.query("select 1");
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
  const database = drizzle(pool);
  await migrate(database, { migrationsFolder: path.join(__dirname, "../migrations") });
  return database;
}
