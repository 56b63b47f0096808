import type { ReactElement } from "react";

import { ItemSheetRoute } from "@/components/detail/item-sheet-route";
import { CancelSheet } from "@/components/detail/status-sheets";

export default function CancelRoute(): ReactElement {
  return <ItemSheetRoute sheet={CancelSheet} />;
}
