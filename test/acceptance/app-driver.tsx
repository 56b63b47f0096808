import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";
import { toast } from "sonner-native";

import { AppProviders } from "@/components/shell/app-providers";

import { createFakeServices } from "../fakes/services";
import { createTestLedger } from "../fixtures/ledger";

/** Longer than any animation, and shorter than a toast. */
const SETTLE_MILLISECONDS = 300;

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Each round commits the renders whose effects start the next round's timers. */
export async function waitUntilSettled() {
  for (let round = 0; round < 3; round += 1) await advanceTime(SETTLE_MILLISECONDS);
}

export async function performAction(action) {
  await act(async () => action());
  await waitUntilSettled();
}

/** A test ledger with fake services. `launchApp` renders the real routes on top of both. */
export async function createTestApp(localTime, timeZone) {
  const ledger = await createTestLedger(localTime, timeZone);
  const services = createFakeServices(ledger);
  return {
    ...ledger,
    services,
    async launchApp(initialUrl = "/") {
      toast.dismiss();
      AppState.addEventListener.mockClear();
      await renderRouter("./app", {
        initialUrl,
        wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
      });
      await waitUntilSettled();
    },
    answerDialog: (label) => performAction(() => services.dialogs.selectAction(label)),
  };
}

/** Emits `eventCount` foreground events with no wait between them. */
export function returnToForeground(eventCount = 1) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return performAction(() =>
    Array(eventCount)
      .fill(listeners)
      .flat()
      .forEach((listener) => listener("active")),
  );
}

export async function openTab(path) {
  if (router.canDismiss()) await performAction(() => router.dismissAll());
  await performAction(() => router.navigate(path));
}

export async function pressElement(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export async function pressButtons(...names) {
  for (const name of names) await pressElement("button", name);
}

export async function selectMenuItem(menuName, itemName) {
  await pressButtons(menuName);
  await pressElement("menuitem", itemName);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await waitUntilSettled();
}

export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}
