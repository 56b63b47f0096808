import { test } from "@playwright/test";

import { openScreenState, SCREEN_STATES } from "../screen-states";

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 693 }, insets: { top: 39, bottom: 28 } },
];

const LOCALIZED_STATE_NAMES = [
  "upcoming",
  "upcoming-five-currencies",
  "calendar-crowded-mixed-day",
  "totals-large-figures",
  "detail-active",
  "editor-edit-extremes",
  "confirm-extremes",
];

function defineCaptures(variantName, stateNames, contextOptions) {
  for (const { viewport, insets } of PHONES) {
    const directoryName = `${variantName}-${viewport.width}`;
    test.describe(directoryName, () => {
      test.use({ ...contextOptions, viewport });
      for (const stateName of stateNames) {
        test(stateName, async ({ page, context }) => {
          await (
            await context.newCDPSession(page)
          ).send("Emulation.setSafeAreaInsetsOverride", { insets });
          await page.addInitScript(() => {
            const styleSheet = new CSSStyleSheet();
            styleSheet.replaceSync(".panel { display: none }");
            document.adoptedStyleSheets = [styleSheet];
          });
          await openScreenState(page, SCREEN_STATES[stateName]);
          await page.screenshot({ path: `build/screenshots/${directoryName}/${stateName}.png` });
        });
      }
    });
  }
}

for (const colorScheme of ["light", "dark"]) {
  defineCaptures(colorScheme, Object.keys(SCREEN_STATES), { colorScheme });
}
for (const locale of ["de-DE", "ja-JP"]) defineCaptures(locale, LOCALIZED_STATE_NAMES, { locale });
