import type { ReactElement } from "react";

import { RestoreSheet } from "@/components/restore/restore-sheet";

export default function RestoreRoute(): ReactElement {
  return <RestoreSheet source="picked-file" />;
}
