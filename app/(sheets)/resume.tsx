import type { ReactElement } from "react";

import { ItemSheetRoute } from "@/components/detail/item-sheet-route";
import { ResumeSheet } from "@/components/detail/status-sheets";

export default function ResumeRoute(): ReactElement {
  return <ItemSheetRoute sheet={ResumeSheet} />;
}
