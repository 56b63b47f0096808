import type { ReactElement } from "react";

import { ItemSheetRoute } from "@/components/detail/item-sheet-route";
import { PauseSheet } from "@/components/detail/status-sheets";

export default function PauseRoute(): ReactElement {
  return <ItemSheetRoute sheet={PauseSheet} />;
}
