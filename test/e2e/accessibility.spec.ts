import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { openScreenState, SCREEN_STATES } from "../screen-states";

const LABEL_AND_CONTRAST_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-required-attr",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "image-alt",
  "label",
  "nested-interactive",
];

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include("main")
    .withRules(LABEL_AND_CONTRAST_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${failureSummary} ${html}`),
  );
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no missing label and no contrast failure`, async ({ page }) => {
    await openScreenState(page, state);

    expect([
      ...(await listViolations(page, "light")),
      ...(await listViolations(page, "dark")),
    ]).toEqual([]);
  });
}
