import { defineStatement, type Database } from "./database";
import { settings } from "./schema";

export type Settings = typeof settings.$inferSelect;

const getSelectStatement = defineStatement((database) =>
  database.select().from(settings).prepare(),
);

export function loadSettings(database: Database): Settings {
  return getSelectStatement(database).all()[0];
}

export function updateSettings(
  { database }: { database: Database },
  changes: Partial<Settings>,
): void {
  database.update(settings).set(changes).run();
}
