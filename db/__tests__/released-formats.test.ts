import { readFileSync } from "node:fs";

import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";

import { readMigrations } from "@/dev/node/database";
import { createTestLedger } from "@/test/fixtures/ledger";

import { prepareDatabase } from "../prepare-database";
import { loadLedgerData } from "../queries/ledger-data";

// Version 1 wrote both files from one ledger. They must never be regenerated.
const backupText = readFileSync("test/fixtures/version-1/backup.json", "utf8");
const expectedData = JSON.parse(backupText).data;

test("a version 1 database opens with every record", async () => {
  const database = drizzle(new Sqlite(readFileSync("test/fixtures/version-1/ledger.db")));

  await prepareDatabase(database, readMigrations());

  expect(loadLedgerData(database)).toMatchObject(expectedData);
});

test("a version 1 backup restores every record", async () => {
  const ledger = await createTestLedger();

  await ledger.restoreBackup(backupText, "replace");

  expect(ledger.loadData()).toMatchObject(expectedData);
});
