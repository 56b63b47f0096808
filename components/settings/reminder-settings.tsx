import type { ReactElement } from "react";

import { TextButton } from "@/components/ui/button";
import { SwitchRow, TimeRow } from "@/components/ui/control-rows";
import { LinkRow, ValueRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import { Notice } from "@/components/ui/notice";
import { useEnvironment } from "@/hooks/use-environment";
import { usePermissionStatus, useRequestPermission } from "@/hooks/use-reminder-permission";
import { useRescheduleReminders, useSchedulingResult } from "@/hooks/use-reschedule-reminders";
import { useServices } from "@/hooks/use-services";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { useTask } from "@/hooks/use-task";
import type { PermissionStatus } from "@/libs/services/reminder-scheduler";

import { SettingsTile, TILE_ROW_INSET } from "./settings-tile";

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  undetermined: "Not asked yet",
  granted: "Allowed",
  denied: "Denied",
};

function useStatusText(permission: PermissionStatus | undefined): string | null {
  const { formatter } = useEnvironment();
  const { remindersMaster, reminderTime } = useSettings();
  const result = useSchedulingResult();

  if (permission === "denied") {
    return "To get reminders, allow notifications for Duedot in your phone’s settings.";
  }
  if (!remindersMaster) return "Reminders are off. Turn them on here, then for each item.";
  if (result === "failed") return null;
  if (result.pendingCount === 0) {
    return "No reminder is scheduled. Turn on “Remind me” for an item.";
  }
  const coverageText = result.completeThrough
    ? `Reminders are scheduled through ${formatter.formatDate(result.completeThrough)}`
    : "All reminders are scheduled";
  return `${coverageText}, and arrive around ${formatter.formatTime(reminderTime)}.`;
}

export function ReminderSettings(): ReactElement {
  const { device } = useServices();
  const { remindersMaster, reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  const permission = usePermissionStatus();
  const requestPermission = useRequestPermission();
  const rescheduleReminders = useRescheduleReminders();
  const hasFailed = useSchedulingResult() === "failed";
  const statusText = useStatusText(permission);

  const toggleReminders = useTask(
    "request-permission",
    "Reminders couldn’t be turned on.",
    async (isRequested: boolean) => {
      if (!isRequested || (await requestPermission())) {
        await updateSettings({ remindersMaster: isRequested });
      }
    },
  );
  // The system settings have no notification switch for an app that has not asked yet.
  const PermissionRow = permission === "undetermined" ? ValueRow : LinkRow;

  return (
    <>
      <Group separatorInset={TILE_ROW_INSET} footnote={statusText}>
        <SwitchRow
          leading={<SettingsTile icon="bell" color="red" />}
          label="Reminders"
          value={remindersMaster}
          onChange={toggleReminders}
        />
        <TimeRow
          leading={<SettingsTile icon="clock" color="orange" />}
          label="Time of day"
          value={reminderTime}
          onChange={(time) => updateSettings({ reminderTime: time })}
        />
        <PermissionRow
          leading={<SettingsTile icon="shield-check" color="green" />}
          label="Permission"
          value={permission && PERMISSION_LABELS[permission]}
          onPress={device.openSystemSettings}
        />
      </Group>
      {hasFailed && (
        <Notice
          tone="warning"
          title="Reminders couldn’t be scheduled"
          message="Your ledger is not affected. Duedot tries again each time you open it."
        >
          <TextButton label="Try again" onPress={rescheduleReminders} />
        </Notice>
      )}
    </>
  );
}
