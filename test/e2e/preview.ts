import { expect } from "@playwright/test";

/** Wednesday, June 16, 2027, at noon in Paris. */
const NOW = new Date("2027-06-16T10:00:00Z");

/** From here on, an uncaught error in the page fails the test. */
export async function openPreview(page, { ledger = "empty", path = "/", simulations = [] } = {}) {
  page.on("pageerror", (error) => expect.soft(error).toBeUndefined());
  await page.clock.install({ time: NOW });
  await page.addInitScript(
    (names) => names.forEach((name) => sessionStorage.setItem(name, "true")),
    simulations,
  );
  await page.goto(`${path}?ledger=${ledger}`);
  await expect(page.getByRole("heading").first()).toBeVisible();
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).first().click();
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}

export async function selectOption(page, name) {
  await page.getByRole("radio", { name, exact: true }).first().click();
}

export async function selectMenuItem(page, menuName, itemName) {
  await pressButtons(page, menuName);
  await page.getByRole("menuitem", { name: itemName, exact: true }).click();
}

export async function toggleSwitch(page, name) {
  await page.getByRole("switch", { name }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButtons(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export function chooseFileContent(page, name, content) {
  return chooseFiles(page, "Choose a file", {
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

export async function scrollDown(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

/** Drags horizontally from the middle of `locator`, and keeps the pointer down. */
export async function dragHorizontally(page, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
}
