import { useCallback } from "react";

import { recordFailure } from "@/db/failures";
import { getErrorCode } from "@/libs/feedback/diagnostics";

import { showToast } from "./show-toast";
import { useDatabase, useServices } from "./use-services";

/** Returns the function that records only `operation` and the error's code in the diagnostics. */
export function useRecordFailure(): (operation: string, error: unknown) => void {
  const database = useDatabase();
  const { clock } = useServices();
  return useCallback(
    (operation, error) =>
      recordFailure(database, {
        at: clock.getNow().toISOString(),
        operation,
        errorCode: getErrorCode(error),
      }),
    [database, clock],
  );
}

/** Returns the function that records a failure and shows `userMessage`. */
export function useReportFailure(): (
  operation: string,
  error: unknown,
  userMessage: string,
) => void {
  const { device } = useServices();
  const recordError = useRecordFailure();
  return (operation, error, userMessage) => {
    recordError(operation, error);
    device.playHaptic("error");
    showToast("error", userMessage);
  };
}
