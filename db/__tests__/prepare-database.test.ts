import { readMigrations } from "@/dev/node/database";
import { createTestLedger } from "@/test/fixtures/ledger";

import { NewerDatabaseError, prepareDatabase } from "../prepare-database";

function buildBundleWithMigration(...statements) {
  const { journal, migrations } = readMigrations();
  const entry = {
    idx: 9999,
    when: journal.entries.at(-1).when + 1,
    tag: "test",
    breakpoints: true,
  };
  return {
    journal: { entries: [...journal.entries, entry] },
    migrations: { ...migrations, m9999: statements.join("--> statement-breakpoint") },
  };
}

test("a migration that rebuilds the items table keeps every dependent record", async () => {
  const ledger = await createTestLedger();
  ledger.confirmDate(ledger.addItem(), "2027-01-15");
  const dataBefore = ledger.loadData();

  await prepareDatabase(
    ledger.database,
    buildBundleWithMigration(
      "create table rebuilt as select * from items",
      "drop table items",
      "alter table rebuilt rename to items",
    ),
  );

  expect(ledger.loadData()).toEqual(dataBefore);
});

test("refuses a database that a newer version has migrated", async () => {
  const { database } = await createTestLedger();
  await prepareDatabase(database, buildBundleWithMigration("create table added (id)"));

  await expect(prepareDatabase(database, readMigrations())).rejects.toBeInstanceOf(
    NewerDatabaseError,
  );
});
