import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabScreen } from "@/components/ui/screen";
import { openNewItem } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useTotals } from "@/hooks/use-queries";
import { getPeriodRange, type Period } from "@/libs/ledger/periods";

import { CurrencyCard } from "./currency-card";
import { PeriodPicker } from "./period-picker";

export function TotalsScreen(): ReactElement {
  const { today } = useEnvironment();
  const [period, setPeriod] = useState<Period>({ type: "month", offset: 0 });
  const range = getPeriodRange(period, today);
  const totals = useTotals(range);

  return (
    <TabScreen header={<PeriodPicker period={period} onChange={setPeriod} />}>
      {totals.map((total) => (
        <CurrencyCard key={total.currency} total={total} range={range} />
      ))}
      {totals.length === 0 && (
        <EmptyState
          icon="poll"
          title="Nothing to total yet"
          message="Each currency gets its own card here, with what is projected and what you have confirmed."
        >
          <Button label="Add" onPress={openNewItem} />
        </EmptyState>
      )}
    </TabScreen>
  );
}
