import { router } from "expo-router";
import { useEffect } from "react";

import { findOccurrenceDetail } from "@/db/queries/occurrences";
import { parseReminderId } from "@/libs/ledger/reminder-plan";

import { getItemHref, getOccurrenceHref } from "./navigation";
import { useEnvironment } from "./use-environment";
import { useForegroundListener } from "./use-foreground-listener";
import { useRescheduleReminders } from "./use-reschedule-reminders";
import { useDatabase, useServices } from "./use-services";

/** Reschedules on launch, on a new day or zone and in the foreground, and opens tapped reminders. */
export function useReminderLifecycle(): void {
  const { scheduler } = useServices();
  const { today, timeZone } = useEnvironment();
  const database = useDatabase();
  const rescheduleReminders = useRescheduleReminders();

  useEffect(() => rescheduleReminders(), [rescheduleReminders, today, timeZone]);
  useForegroundListener(rescheduleReminders);

  useEffect(
    () =>
      scheduler.subscribeToTaps((reminderId) => {
        const { itemId, date } = parseReminderId(reminderId);
        // A trial end, a cancel-by date or a deleted item has no renewal on `date`.
        const hasRenewal = findOccurrenceDetail(database, itemId, date) !== null;
        router.push(hasRenewal ? getOccurrenceHref(itemId, date) : getItemHref(itemId));
      }),
    [scheduler, database],
  );
}
