import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createFakeClock } from "@/test/fakes/clock";

import { createReminderScheduler } from "../reminder-scheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let scheduler;

beforeEach(() => {
  jest.resetAllMocks();
  scheduler = createReminderScheduler(createFakeClock());
});

test("uses a calendar trigger on iOS, and a date trigger with a channel on Android", async () => {
  const fireAt = new Date("2027-01-13T08:30:00Z");

  await scheduler.schedule("id", fireAt, "Music", "Body");

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
    Platform.select({
      ios: { type: "calendar", year: 2027, month: 1, day: 13, hour: 9, minute: 30 },
      android: { type: "date", date: fireAt, channelId: "reminders" },
    }),
  );
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("maps %j to %s", async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await scheduler.permissionStatus()).toBe(expectedStatus);
});

test("creates the Android channel before the prompt", async () => {
  const calls = [];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) =>
    calls.push(`channel ${id}`),
  );
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push("prompt"));

  await scheduler.requestPermission();

  expect(calls).toEqual(
    Platform.select({ ios: ["prompt"], android: ["channel reminders", "prompt"] }),
  );
});

test("does not prompt after a final denial", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await scheduler.requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("shows a reminder that fires in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("delivers the tap that launched the app once", () => {
  const response = { notification: { date: 1, request: { identifier: "id" } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([["id"]]);
});
