import type { ReactElement } from "react";

import { LegendLabel } from "@/components/ui/dot";
import { Row } from "@/components/ui/layout";
import { useEnvironment } from "@/hooks/use-environment";
import { describeFigures } from "@/libs/display/labels";
import type { CurrencyCode } from "@/libs/ledger/currencies";
import type { Figures } from "@/libs/ledger/totals";

export function FigureLegend({
  figures,
  currency,
}: {
  figures: Figures;
  currency: CurrencyCode;
}): ReactElement {
  const [confirmedText, projectedText] = describeFigures(
    figures,
    currency,
    useEnvironment().formatter,
  );
  return (
    <Row wrap gap="md">
      <LegendLabel isSolid>{confirmedText}</LegendLabel>
      <LegendLabel isSolid={false}>{projectedText}</LegendLabel>
    </Row>
  );
}
