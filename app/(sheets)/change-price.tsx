import type { ReactElement } from "react";

import { ChangePriceSheet } from "@/components/detail/change-price-sheet";
import { ItemSheetRoute } from "@/components/detail/item-sheet-route";

export default function ChangePriceRoute(): ReactElement {
  return <ItemSheetRoute sheet={ChangePriceSheet} />;
}
