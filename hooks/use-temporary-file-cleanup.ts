import { useEffect } from "react";

import { useRecordFailure } from "./use-report-failure";
import { useServices } from "./use-services";

/** At launch, deletes the exports and picked copies that the previous run left in the cache. */
export function useTemporaryFileCleanup(): void {
  const { files } = useServices();
  const recordFailure = useRecordFailure();
  useEffect(() => {
    try {
      files.deleteTemporaryFiles();
    } catch (error) {
      recordFailure("delete-temporary-files", error);
    }
  }, [files, recordFailure]);
}
