import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { getDayOfMonth, getMonth, getYear } from "@/libs/ledger/local-date";
import { toLocalDateTime } from "@/libs/ledger/time-zone";
import type { Clock } from "@/libs/services/clock";
import type { PermissionStatus, ReminderScheduler } from "@/libs/services/reminder-scheduler";

const CHANNEL_ID = "reminders";

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Renewal reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** A calendar trigger follows a change of time zone, but it throws on Android. */
function buildTrigger(fireAt: Date, timeZone: string): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === "android") return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  const { date, time } = toLocalDateTime(fireAt, timeZone);
  const [hour, minute] = time.split(":").map(Number);
  return {
    type: CALENDAR,
    year: getYear(date),
    month: getMonth(date),
    day: getDayOfMonth(date),
    hour,
    minute,
  };
}

/** Android 13+ reports the status `denied` before it has asked, so `canAskAgain` decides. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function requestPermission(): Promise<boolean> {
  // Android shows no prompt until the app has a channel.
  await createAndroidChannel();
  const status = await getPermissionStatus();
  if (status !== "undetermined") return status === "granted";
  return (
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  ).granted;
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  let lastTapKey: string | undefined;
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    const { date, request } = response.notification;
    const tapKey = `${date} ${request.identifier}`;
    if (tapKey !== lastTapKey) listener(request.identifier);
    lastTapKey = tapKey;
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createReminderScheduler(clock: Clock): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: async (identifier, fireAt, title, body) => {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: buildTrigger(fireAt, clock.getTimeZone()),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    permissionStatus: getPermissionStatus,
    requestPermission,
    subscribeToTaps,
  };
}
