import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/components/ui/theme";
import { SPACING } from "@/components/ui/tokens";
import { getStackedMinor } from "@/libs/ledger/breakdown";
import type { Figures } from "@/libs/ledger/totals";

interface StackedBarProps {
  figures: Figures;
  /** The stacked amount that fills the whole length. */
  maxMinor: number;
  direction: "row" | "column-reverse";
}

/** A solid segment for the confirmed figure, then a hollow one for the projected figure. */
export function StackedBar({ figures, maxMinor, direction }: StackedBarProps): ReactElement {
  const styles = useStyles();
  const { confirmedMinor, projectedMinor } = figures;
  const remainderMinor = maxMinor - getStackedMinor(figures);
  return (
    <View style={[styles.bar, { flexDirection: direction }]}>
      {confirmedMinor > 0 && (
        <View style={[styles.segment, styles.solid, { flex: confirmedMinor }]} />
      )}
      {projectedMinor > 0 && <View style={[styles.segment, { flex: projectedMinor }]} />}
      {remainderMinor === maxMinor && <View style={styles.zeroMark} />}
      <View style={{ flex: remainderMinor }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flex: 1, gap: SPACING.xxs },
  segment: {
    minWidth: 7,
    minHeight: 7,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  solid: { backgroundColor: colors.accent },
  zeroMark: { minWidth: 3, minHeight: 3, borderRadius: 2, backgroundColor: colors.separator },
}));
