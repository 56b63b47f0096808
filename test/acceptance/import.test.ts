import { screen } from "@testing-library/react-native";

import { createTestApp, pressButtons, selectMenuItem } from "./app-driver";
import { WALLOS_CSV } from "../fixtures/spreadsheets";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.launchApp("/settings");
});

function chooseFile(content) {
  app.services.files.pickedContent = content;
  return pressButtons("Import spreadsheet (CSV)", "Choose a file");
}

test("imports a disabled row as paused from today", async () => {
  await chooseFile(WALLOS_CSV);

  await pressButtons("Import 4 items", "Import now");

  expect(app.loadData().items.filter(({ status }) => status === "paused")).toMatchObject([
    { name: "Hosting", pausedFrom: "2027-01-09" },
  ]);
});

test("the preview names a row that cannot be imported", async () => {
  await chooseFile(WALLOS_CSV);

  expect(screen.getByText("Row 6 · Locker")).toBeOnTheScreen();
});

test("a second import of the same file has nothing to add", async () => {
  await chooseFile(WALLOS_CSV);
  await pressButtons("Import 4 items", "Import now", "Done");

  await chooseFile(WALLOS_CSV);

  expect(screen.getByText("Nothing to add")).toBeOnTheScreen();
});

test("a bare file is imported after its columns, date order, cycle and currency are given", async () => {
  await chooseFile("Gym;29,90;01/02/2027");

  await selectMenuItem(/^Column 1/, "Name");
  await selectMenuItem(/^Column 2/, "Amount");
  await selectMenuItem(/^Column 3/, "Next due date");
  await pressButtons(
    "Continue",
    /^Day first/,
    "Quarterly",
    /^US Dollar/,
    "Import 1 item",
    "Import now",
  );

  expect(app.loadData().items).toMatchObject([
    { name: "Gym", amountMinor: 2990, currency: "USD", anchorDate: "2027-02-01", cycleCount: 3 },
  ]);
});
