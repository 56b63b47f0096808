import { useMutation } from "@tanstack/react-query";
import { atom, useAtomValue, useStore } from "jotai";

import { rescheduleReminders, type ReminderCoverage } from "@/db/reminders";

import { useEnvironment } from "./use-environment";
import { useReportFailure } from "./use-report-failure";
import { useDatabase, useServices } from "./use-services";

export type SchedulingResult = ReminderCoverage | "failed";

const schedulingResultAtom = atom<SchedulingResult>({ pendingCount: 0, completeThrough: null });

export function useSchedulingResult(): SchedulingResult {
  return useAtomValue(schedulingResultAtom);
}

/** Returns the function that queues a run. It returns at once, so reminders never block a write. */
export function useRescheduleReminders(): () => void {
  const { clock, scheduler } = useServices();
  const { formatter } = useEnvironment();
  const database = useDatabase();
  const store = useStore();
  const reportFailure = useReportFailure();

  return useMutation({
    // Mutations that share a scope run one at a time.
    scope: { id: "reminders" },
    mutationFn: () => rescheduleReminders({ database, clock, scheduler, formatter }),
    onSuccess: (coverage) => store.set(schedulingResultAtom, coverage),
    onError: (error) => {
      // A lasting failure is reported once, not after every write.
      if (store.get(schedulingResultAtom) === "failed") return;
      store.set(schedulingResultAtom, "failed");
      reportFailure(
        "schedule-reminders",
        error,
        "Some reminders couldn’t be scheduled. Your ledger is not affected.",
      );
    },
  }).mutate;
}
