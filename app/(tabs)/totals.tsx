import type { ReactElement } from "react";

import { LazyTab } from "@/components/shell/lazy-tab";
import { TotalsScreen } from "@/components/totals/totals-screen";

export default function TotalsRoute(): ReactElement {
  return (
    <LazyTab>
      <TotalsScreen />
    </LazyTab>
  );
}
