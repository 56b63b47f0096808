import { screen } from "@testing-library/react-native";

import { loadSettings } from "@/db/settings";

import { createTestApp, fillFields, pressButtons, pressElement } from "./app-driver";
import { buildBackupText } from "../fixtures/backup";

let app;
let files;

beforeEach(async () => {
  app = await createTestApp();
  files = app.services.files;
  files.pickedContent = await buildBackupText();
  app.addItem({ name: "Gym", notes: 'Off-peak, "silver" plan' });
  await app.launchApp("/settings");
});

const listItemNames = () => app.loadData().items.map(({ name }) => name);
const listRecoveryNames = () => [...app.services.recoveryStore.contentsByName.keys()];
const mergePickedFile = () => pressButtons("Restore", "Choose a file", "Merge backup", "Merge now");

test("CSV quoting: a note with a comma and a quote is quoted, with the quote doubled", async () => {
  await pressButtons("Export spreadsheet (CSV)");

  expect(files.sharedFiles[0].text).toContain(',"Off-peak, ""silver"" plan"\r\n');
});

test("each export has a dated file name", async () => {
  await pressButtons(
    /^Back up \(JSON\)/,
    "Export spreadsheet (CSV)",
    "Export text",
    "Export calendar (ICS)",
  );

  expect(files.sharedFiles.map(({ name }) => name)).toEqual([
    "duedot-backup-2027-01-09.json",
    "duedot-ledger-2027-01-09.csv",
    "duedot-ledger-2027-01-09.txt",
    "duedot-renewals-2027-01-09.ics",
  ]);
});

test.each([
  ["Back up (JSON), Never", "Jan 9"],
  ["Back up to a folder", "Jan 9"],
  ["Export text", "Never"],
])("after “%s”, the last backup reads “%s”", async (buttonName, expectedValue) => {
  await pressButtons(buttonName);

  expect(
    screen.getByRole("button", { name: `Back up (JSON), ${expectedValue}` }),
  ).toBeOnTheScreen();
});

test("corrupt backup: a changed amount is a checksum mismatch, and the data is unchanged", async () => {
  const dataBefore = app.loadData();
  files.pickedContent = files.pickedContent.replace('"amountMinor":1000', '"amountMinor":1001');

  await pressButtons("Restore", "Choose a file");

  expect(screen.getByText("Checksum mismatch")).toBeOnTheScreen();
  expect(app.loadData()).toEqual(dataBefore);
});

test("the picked copy of a rejected file is deleted", async () => {
  files.pickedContent = "not JSON";

  await pressButtons("Restore", "Choose a file");

  expect(files.undisposedCount).toBe(0);
});

describe("merge restore", () => {
  test("previews “1 to add”", async () => {
    await pressButtons("Restore", "Choose a file");

    expect(screen.getByLabelText("1 to add")).toBeOnTheScreen();
  });

  test("adds the item after the confirmation", async () => {
    await mergePickedFile();

    expect(listItemNames()).toEqual(["Gym", "Music"]);
  });
});

test("Replace leaves only the backup's items", async () => {
  await pressButtons("Restore", "Choose a file");

  await pressElement("radio", "Replace");
  await pressButtons("Replace with backup", "Replace now");

  expect(listItemNames()).toEqual(["Music"]);
});

describe("after a restore", () => {
  let dataBeforeRestore;

  beforeEach(async () => {
    dataBeforeRestore = app.loadData();
    await mergePickedFile();
    await pressButtons("Done");
  });

  const undoRestore = () =>
    pressButtons("Undo last restore", "Preview changes", "Replace with backup", "Replace now");

  test("“Undo last restore” brings back the previous ledger", async () => {
    await undoRestore();

    expect(app.loadData()).toEqual(dataBeforeRestore);
  });

  test("the next restore leaves only its own recovery copy", async () => {
    await undoRestore();

    expect(listRecoveryNames()).toEqual([loadSettings(app.database).recoveryFileName]);
  });

  test("a failed restore keeps the previous recovery copy", async () => {
    const recoveryNames = listRecoveryNames();
    app.injectWriteFailure("items");
    files.pickedContent = await buildBackupText({
      items: [{ ...dataBeforeRestore.items[0], id: "other" }],
    });

    await mergePickedFile();

    expect(listRecoveryNames()).toEqual(recoveryNames);
  });

  test("“Erase all data” removes the ledger and the recovery copy", async () => {
    await pressButtons("Erase all data");
    await fillFields({ "Type “erase” to confirm": "erase" });
    await pressButtons("Erase everything");

    expect([listItemNames(), listRecoveryNames()]).toEqual([[], []]);
  });
});

test("nothing is restored when the recovery copy cannot be written", async () => {
  app.services.recoveryStore.writeFile = () => Promise.reject(new Error("disk is full"));

  await mergePickedFile();

  expect(listItemNames()).toEqual(["Gym"]);
});
