import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

export type Database = BaseSQLiteDatabase<"sync", unknown>;

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/**
 * Runs `callback` in one transaction on the single connection. The type refuses an async callback,
 * which would commit at its first `await` and never roll back.
 */
export function runTransaction<Result>(
  database: Database,
  callback: () => Synchronous<Result>,
): Result {
  return database.transaction(callback);
}

/**
 * Returns a getter that prepares the statement once per database.
 * drizzle's Expo driver never finalizes a statement, so preparing one per call leaks memory.
 */
export function defineStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statementByDatabase = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statementByDatabase.get(database) ?? prepareStatement(database);
    statementByDatabase.set(database, statement);
    return statement;
  };
}
