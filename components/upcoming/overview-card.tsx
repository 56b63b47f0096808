import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "@/components/ui/amount";
import { Dot } from "@/components/ui/dot";
import { Column, Row, SplitRow } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SHADOWS, SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { getNext30DaysRange } from "@/libs/ledger/local-date";
import type { Occurrence } from "@/libs/ledger/occurrences";
import { listDatesInRange } from "@/libs/ledger/periods";
import { sumProjectedByCurrency } from "@/libs/ledger/totals";

function Timeline({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const styles = useStyles();
  const { today, formatter } = useEnvironment();
  const range = getNext30DaysRange(today);
  const dueDates = new Set(occurrences.map(({ dueDate }) => dueDate));
  return (
    <Column aria-hidden gap="xs" style={styles.timeline}>
      <View style={styles.days}>
        {listDatesInRange(range).map((date) => (
          <View key={date} style={styles.day}>
            {dueDates.has(date) ? (
              <Dot isSolid={false} color="onFill" size={9} />
            ) : (
              <View style={styles.tick} />
            )}
          </View>
        ))}
      </View>
      <SplitRow>
        <Text variant="badge" color="onFill">
          Today
        </Text>
        <Text variant="badge" color="onFill">
          {formatter.formatDate(range.to)}
        </Text>
      </SplitRow>
    </Column>
  );
}

/** The projected sum of the next 30 days, one figure per currency. */
export function OverviewCard({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const styles = useStyles();
  const { formatter } = useEnvironment();
  const sums = sumProjectedByCurrency(occurrences);
  return (
    <Column gap="xxs" style={styles.card}>
      <Text variant="secondaryStrong" color="onFill">
        Projected · next 30 days
      </Text>
      <Row wrap gap="md" style={styles.figures}>
        {sums.map((sum) => (
          <View key={sum.currency} accessible style={styles.figure}>
            <Figure money={sum} color="onFill" variant={sums.length > 2 ? "heading" : "figure"} />
            <Text variant="secondaryStrong" color="onFill">
              {sum.currency} · {formatter.formatCount(sum.count, "renewal")}
            </Text>
          </View>
        ))}
      </Row>
      <Timeline occurrences={occurrences} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...CORNERS.card,
    ...SHADOWS.accent,
    paddingVertical: 14,
    paddingHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    backgroundColor: colors.accentFill,
  },
  figures: { rowGap: SPACING.sm, alignItems: "flex-end" },
  figure: { minWidth: "45%", maxWidth: "100%" },
  timeline: { marginTop: SPACING.md },
  days: { flexDirection: "row", alignItems: "center" },
  day: { flex: 1, alignItems: "center" },
  tick: { width: 2, height: 6, borderRadius: 1, opacity: 0.35, backgroundColor: colors.onFill },
}));
