import { expect, test } from "@playwright/test";

import {
  chooseFileContent,
  chooseFiles,
  fillFields,
  getButton,
  openPreview,
  openTab,
  pressButtons,
} from "./preview";
import { PERSONAL_CSV } from "../fixtures/spreadsheets";

test("an exported backup restores an erased ledger", async ({ page }) => {
  await openPreview(page, { ledger: "household", path: "/settings" });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButtons(page, /^Back up \(JSON\)/),
  ]);
  await pressButtons(page, "Erase all data");
  await fillFields(page, { "Type “erase” to confirm": "erase" });
  await pressButtons(page, "Erase everything", "Restore");

  await chooseFiles(page, "Choose a file", await download.path());
  await expect(page.getByLabel("15 to add")).toBeVisible();
  await pressButtons(page, "Merge backup", "Merge now", "Done");

  await openTab(page, "Totals");
  await expect(page.getByLabel("Confirmed spending, €109.49, 4 charges")).toBeVisible();
});

test("a spreadsheet is imported from the empty start", async ({ page }) => {
  await openPreview(page);

  await pressButtons(page, "Import a spreadsheet");
  await chooseFileContent(page, "bills.csv", PERSONAL_CSV);
  await pressButtons(page, "Import 3 items", "Import now", "Done");

  await expect(
    getButton(page, "Mortgage, Subscription, Thu, Jul 1, €1,180.00 projected"),
  ).toBeVisible();
});
