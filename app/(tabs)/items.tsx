import type { ReactElement } from "react";

import { ItemsScreen } from "@/components/items/items-screen";
import { LazyTab } from "@/components/shell/lazy-tab";

export default function ItemsRoute(): ReactElement {
  return (
    <LazyTab>
      <ItemsScreen />
    </LazyTab>
  );
}
