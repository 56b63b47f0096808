import type { ReactElement } from "react";

import { MenuRow, SwitchRow } from "@/components/ui/control-rows";
import { Group } from "@/components/ui/group";
import { useEnableItemReminder } from "@/hooks/use-reminder-permission";
import { useSettings } from "@/hooks/use-settings";
import { useTask } from "@/hooks/use-task";
import { MAX_REMINDER_DAYS_BEFORE } from "@/libs/ledger/records";

import { useItemForm } from "./use-item-form";

const DAY_CHOICES = Array.from({ length: MAX_REMINDER_DAYS_BEFORE + 1 }, (_, dayCount) => ({
  value: dayCount,
  label: dayCount === 0 ? "Same day" : String(dayCount),
}));

export function ReminderGroup(): ReactElement {
  const { values, setValues } = useItemForm();
  const { remindersMaster } = useSettings();
  const enableItemReminder = useEnableItemReminder();
  const toggleReminder = useTask(
    "request-permission",
    "The reminder couldn’t be turned on.",
    async (isRequested: boolean) => {
      setValues({ reminderEnabled: isRequested && (await enableItemReminder()) });
    },
  );

  return (
    <Group
      footnote={
        values.reminderEnabled && !remindersMaster
          ? "Reminders are switched off in Settings, so none will be sent."
          : null
      }
    >
      <SwitchRow label="Remind me" value={values.reminderEnabled} onChange={toggleReminder} />
      {values.reminderEnabled && (
        <MenuRow
          label="Days before"
          choices={DAY_CHOICES}
          value={values.reminderDaysBefore}
          onChange={(reminderDaysBefore) => setValues({ reminderDaysBefore })}
        />
      )}
    </Group>
  );
}
