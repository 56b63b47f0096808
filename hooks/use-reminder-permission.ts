import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { PermissionStatus } from "@/libs/services/reminder-scheduler";

import { useForegroundListener } from "./use-foreground-listener";
import { useServices } from "./use-services";
import { useSettings, useUpdateSettings } from "./use-settings";

const PERMISSION_QUERY_KEY = ["reminder-permission"];

export function usePermissionStatus(): PermissionStatus | undefined {
  const { scheduler } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: scheduler.permissionStatus,
  });
  useForegroundListener(refetch);
  return data;
}

/** Returns the function that asks for permission and explains a denial. It resolves to whether permission is granted. */
export function useRequestPermission(): () => Promise<boolean> {
  const { scheduler, dialogs, device } = useServices();
  const queryClient = useQueryClient();

  const explainDenial = async (): Promise<void> => {
    device.playHaptic("error");
    const shouldOpenSettings = await dialogs.showDialog({
      title: "Notifications are turned off",
      message: "To get reminders, open your phone’s settings and allow notifications for Duedot.",
      actions: [{ label: "Open settings", value: true }],
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) await device.openSystemSettings();
  };

  return async () => {
    const isGranted = await scheduler.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    if (!isGranted) await explainDenial();
    return isGranted;
  };
}

/** Returns the function that prepares for an item's reminder. It resolves to whether the item's switch turns on. */
export function useEnableItemReminder(): () => Promise<boolean> {
  const { dialogs } = useServices();
  const { remindersMaster } = useSettings();
  const updateSettings = useUpdateSettings();
  const requestPermission = useRequestPermission();

  return async () => {
    if (!(await requestPermission())) return false;
    if (remindersMaster) return true;
    const shouldEnableBoth = await dialogs.showDialog({
      title: "Turn on reminders?",
      message:
        "Reminders are switched off in Duedot’s settings. This item’s reminder needs that switch too.",
      actions: [{ label: "Turn on both", value: true }],
      cancelLabel: "Not now",
    });
    return shouldEnableBoth !== null && (await updateSettings({ remindersMaster: true })).ok;
  };
}
