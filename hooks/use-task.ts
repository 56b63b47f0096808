import { useRef } from "react";

import { useReportFailure } from "./use-report-failure";

/**
 * Wraps asynchronous work that is not a ledger write. A call during a run is ignored, because a
 * second concurrent picker or share sheet throws. A failure shows `failureMessage`.
 */
export function useTask<Arguments extends unknown[]>(
  operation: string,
  failureMessage: string,
  runTask: (...taskArguments: Arguments) => Promise<void>,
): (...taskArguments: Arguments) => Promise<void> {
  const reportFailure = useReportFailure();
  const isRunningRef = useRef(false);

  return async (...taskArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await runTask(...taskArguments);
    } catch (error) {
      reportFailure(operation, error, failureMessage);
    } finally {
      isRunningRef.current = false;
    }
  };
}
