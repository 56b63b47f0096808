import { expect, test } from "@playwright/test";

import { fillFields, openPreview, openTab, pressButtons, toggleSwitch } from "./preview";

test("the app makes no request of its own until Send is pressed", async ({ page, baseURL }) => {
  const requests = [];
  page.on("request", (request) => {
    const isPreviewAsset = request.method() === "GET" && request.url().startsWith(baseURL);
    if (!isPreviewAsset) requests.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  await openPreview(page, { ledger: "household" });
  await pressButtons(page, /overdue$/, /^Confirm .* charged$/);
  for (const tabName of ["Calendar", "Items", "Totals", "Settings"]) await openTab(page, tabName);
  await toggleSwitch(page, "Reminders");
  await pressButtons(page, "Feedback");
  await fillFields(page, { Message: "Could the calendar show week numbers?" });
  expect(requests).toEqual([]);

  await pressButtons(page, "Send");

  await expect(page.getByText("Thank you")).toBeVisible();
  expect(requests).toEqual(["POST /feedback"]);
});
