import type { ReactElement } from "react";

import { RestoreSheet } from "@/components/restore/restore-sheet";

export default function UndoRestoreRoute(): ReactElement {
  return <RestoreSheet source="recovery-copy" />;
}
