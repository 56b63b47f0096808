import { expect } from "@playwright/test";

import { FEEDBACK_STATES } from "./feedback-states";
import { FILE_STATES } from "./file-states";
import { ITEM_STATES } from "./item-states";
import { TAB_STATES } from "./tab-states";
import { openPreview } from "../e2e/preview";

/** Every state of every screen. The screenshots and the accessibility check both walk this table. */
export const SCREEN_STATES = { ...TAB_STATES, ...ITEM_STATES, ...FILE_STATES, ...FEEDBACK_STATES };

const ANIMATION_TIMEOUT = 600;

export async function openScreenState(
  page,
  { ledger = "household", path, simulations, reachState, expectedText },
) {
  await openPreview(page, { ledger, path, simulations });
  await reachState?.(page);
  await expect(
    page.getByRole("main").getByText(expectedText).filter({ visible: true }).first(),
  ).toBeVisible();
  await page.waitForTimeout(ANIMATION_TIMEOUT);
}
