import type { ReactElement } from "react";

import { DeleteItemSheet } from "@/components/detail/delete-item-sheet";
import { ItemSheetRoute } from "@/components/detail/item-sheet-route";

export default function DeleteItemRoute(): ReactElement {
  return <ItemSheetRoute sheet={DeleteItemSheet} />;
}
