import { expect, test } from "@playwright/test";

import { LONGEST_NAME } from "@/dev/sample/sample-ledgers";

import {
  dragHorizontally,
  fillFields,
  getButton,
  openPreview,
  openTab,
  pressButtons,
  scrollDown,
} from "./preview";

test("a new user's confirmed charge is in Totals and on the Calendar after a reload", async ({
  page,
}) => {
  await openPreview(page);
  await pressButtons(page, "Add");
  await fillFields(page, { Name: "Piano lessons", Amount: "10", "First due date": "2027-06-15" });
  await pressButtons(page, "Save", "Back", /overdue$/);
  await fillFields(page, { "Actual amount": "12.49" });
  await pressButtons(page, "Confirm $12.49 charged");
  await openTab(page, "Totals");

  await page.reload();

  await expect(page.getByLabel("Confirmed spending, $12.49, 1 charge")).toBeVisible();
  await openTab(page, "Calendar");
  await expect(page.getByLabel("Tuesday, June 15, 1 confirmed")).toBeVisible();
});

test("a known service due today is added in three taps plus typing", async ({ page }) => {
  await openPreview(page);

  await pressButtons(page, "Add");
  await expect(page.getByLabel("Name")).toBeFocused();
  await page.keyboard.type("netf");
  await pressButtons(page, "Use suggestion Netflix");
  await expect(page.getByLabel("Amount")).toBeFocused();
  await page.keyboard.type("13.99");
  await pressButtons(page, "Save");

  await expect(getButton(page, "Wed, Jun 16, $13.99")).toBeVisible();
});

test("a refused save focuses the first field with an error", async ({ page }) => {
  await openPreview(page, { path: "/edit-item" });

  await pressButtons(page, "Save");

  await expect(page.getByLabel("Name")).toBeFocused();
});

for (const [distance, outcome] of [
  [160, "charged"],
  [-160, "not charged"],
]) {
  test(`a swipe records an overdue row as ${outcome}`, async ({ page }) => {
    await openPreview(page, { ledger: "household" });

    await dragHorizontally(page, getButton(page, /overdue$/), distance);
    await page.mouse.up();

    await expect(page.getByText(`Electricity confirmed as ${outcome}`)).toBeVisible();
    await expect(page.getByText("Overdue – awaiting confirmation")).toBeHidden();
  });
}

test("Undo brings a swiped row back in its closed position", async ({ page }) => {
  await openPreview(page, { ledger: "household" });
  const overdueRow = getButton(page, /overdue$/);
  await dragHorizontally(page, overdueRow, 160);
  await page.mouse.up();
  await expect(overdueRow).toBeHidden();

  await page.getByText("Undo").click();

  await expect(overdueRow).toBeInViewport({ ratio: 1 });
});

test("a swipe on the Calendar shows the next month", async ({ page }) => {
  await openPreview(page, { path: "/calendar" });

  await dragHorizontally(page, page.getByRole("radiogroup", { name: "June 2027" }), -140);
  await page.mouse.up();

  await expect(page.getByRole("radiogroup", { name: "July 2027" })).toBeInViewport({ ratio: 1 });
});

test("a list survives rows being filtered out as soon as they appear", async ({ page }) => {
  await openPreview(page, { ledger: "household", path: "/items" });

  for (let round = 0; round < 15; round += 1) {
    await fillFields(page, { "Search items": "" });
    await fillFields(page, { "Search items": "Netflix" });
  }

  await expect(getButton(page, /monthly/)).toHaveCount(1);
});

test("the largest ledger scrolls and confirms", async ({ page }) => {
  test.slow();
  await page.goto("/?ledger=largest");
  await getButton(page, "Review all").waitFor({ timeout: 200_000 });

  await scrollDown(page, 5000);
  await expect(getButton(page, "Review all")).not.toBeInViewport();
  await page.waitForTimeout(1000);
  await page.mouse.click(200, (await findRowInViewport(page)).y + 20);
  await pressButtons(page, /^Confirm .* charged$/);

  await expect(page.getByText(/confirmed as charged/)).toBeVisible();
});

async function findRowInViewport(page) {
  const boxes = await Promise.all(
    (await getButton(page, /projected/).all()).map((row) => row.boundingBox()),
  );
  return boxes.find(({ y }) => y > 100 && y < 600);
}

for (const timezoneId of ["Asia/Singapore", "America/Los_Angeles"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a picked date is stored as picked", async ({ page }) => {
      await openPreview(page, { path: "/edit-item" });

      await fillFields(page, {
        Name: "Piano lessons",
        Amount: "10",
        "First due date": "2027-08-01",
      });
      await pressButtons(page, "Save");

      await expect(getButton(page, "Sun, Aug 1, $10.00")).toBeVisible();
    });
  });
}

test("at 320 points, an 80-character name truncates and the largest amount is whole", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 693 });
  await openPreview(page, { ledger: "extremes", path: "/items" });
  const isClipped = (text) =>
    page.getByText(text).evaluate((element) => element.scrollWidth > element.clientWidth);

  expect([
    LONGEST_NAME.length,
    await isClipped(LONGEST_NAME),
    await isClipped("€999,999.99"),
  ]).toEqual([80, true, false]);
});
