import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Column } from "@/components/ui/layout";
import { Option } from "@/components/ui/option";
import { Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, FONTS, SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { describeFigures } from "@/libs/display/labels";
import { describeRange, listAxisLabels } from "@/libs/display/periods";
import { getStackedMinor } from "@/libs/ledger/breakdown";
import { isDateInRange } from "@/libs/ledger/local-date";
import type { ChartBar, CurrencyTotal } from "@/libs/ledger/totals";

import { FigureLegend } from "./figure-legend";
import { StackedBar } from "./stacked-bar";

/** Touching a bar shows its figures. Each bar also carries them as its label. */
export function TotalsChart({ total: { bars, currency } }: { total: CurrencyTotal }): ReactElement {
  const styles = useStyles();
  const { today, formatter } = useEnvironment();
  const [touchedBar, setTouchedBar] = useState<ChartBar | null>(null);
  const selectedBar = bars.find((bar) => bar === touchedBar);
  const maxMinor = Math.max(...bars.map(getStackedMinor));
  const axisLabels = listAxisLabels(
    bars.map(({ range }) => range),
    formatter,
  );

  return (
    <Column gap="sm">
      <View role="radiogroup" aria-label={`${currency} chart`} style={styles.chart}>
        {bars.map((bar, index) => {
          const isCurrent = isDateInRange(today, bar.range);
          const isSelected = bar === selectedBar;
          return (
            <Option
              key={index}
              aria-label={[
                describeRange(bar.range, formatter),
                ...describeFigures(bar, currency, formatter),
              ].join(", ")}
              isSelected={isSelected}
              onPress={() => setTouchedBar(isSelected ? null : bar)}
              style={[styles.column, isSelected && styles.selection]}
            >
              <View style={styles.barArea}>
                <StackedBar figures={bar} maxMinor={maxMinor} direction="column-reverse" />
              </View>
              <Text
                variant="badge"
                color={isCurrent ? "text" : "secondaryText"}
                maxFontSizeMultiplier={1.4}
                style={isCurrent && styles.currentLabel}
              >
                {axisLabels[index]}
              </Text>
            </Option>
          );
        })}
      </View>
      {selectedBar && (
        <Column gap="xxs" style={[styles.selection, styles.readout]}>
          <Text variant="label">{describeRange(selectedBar.range, formatter)}</Text>
          <FigureLegend figures={selectedBar} currency={currency} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: "row", marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: "center", gap: 6, paddingVertical: SPACING.xs },
  barArea: { width: "70%", maxWidth: 44, height: 112 },
  selection: { ...CORNERS.small, backgroundColor: colors.fill },
  currentLabel: { fontFamily: FONTS.bold },
  readout: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
