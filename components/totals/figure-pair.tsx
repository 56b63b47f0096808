import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/ui/amount";
import { LegendLabel } from "@/components/ui/dot";
import { Row } from "@/components/ui/layout";
import { SecondaryText } from "@/components/ui/text";
import { SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import type { CurrencyCode } from "@/libs/ledger/currencies";
import type { Money } from "@/libs/ledger/money";
import type { Figures } from "@/libs/ledger/totals";

interface LabelledFigureProps {
  label: string;
  isConfirmed: boolean;
  money: Money;
  countText: string;
}

function LabelledFigure({
  label,
  isConfirmed,
  money,
  countText,
}: LabelledFigureProps): ReactElement {
  const { formatter } = useEnvironment();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatter.formatMoney(money)}, ${countText}`}
      style={styles.figure}
    >
      <LegendLabel isSolid={isConfirmed}>{label}</LegendLabel>
      <Figure money={money} variant="figureSmall" />
      <SecondaryText>{countText}</SecondaryText>
    </View>
  );
}

export function FigurePair({
  figures,
  currency,
  overdueCount = 0,
}: {
  figures: Figures;
  currency: CurrencyCode;
  overdueCount?: number;
}): ReactElement {
  const { formatter } = useEnvironment();
  const overdueText = overdueCount > 0 ? `, ${formatter.formatNumber(overdueCount)} overdue` : "";
  return (
    <Row wrap gap="xs" style={styles.pair}>
      <LabelledFigure
        label="Confirmed spending"
        isConfirmed
        money={{ amountMinor: figures.confirmedMinor, currency }}
        countText={formatter.formatCount(figures.confirmedCount, "charge")}
      />
      <LabelledFigure
        label="Projected commitments"
        isConfirmed={false}
        money={{ amountMinor: figures.projectedMinor, currency }}
        countText={formatter.formatCount(figures.projectedCount, "renewal") + overdueText}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start", rowGap: SPACING.md },
  figure: { minWidth: "48%", maxWidth: "100%", gap: SPACING.xxs },
});
