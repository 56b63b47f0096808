import type { ReactElement } from "react";
import { View } from "react-native";

import { Dot, STATE_DOTS } from "@/components/ui/dot";
import { Row } from "@/components/ui/layout";
import { Option } from "@/components/ui/option";
import { Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { getDayOfMonth, type LocalDate } from "@/libs/ledger/local-date";
import type { Occurrence } from "@/libs/ledger/occurrences";

const MAX_DOT_COUNT = 3;

interface DayCellProps {
  date: LocalDate;
  occurrences: Occurrence[];
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

export function DayCell({ date, occurrences, isSelected, onSelect }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { today, formatter } = useEnvironment();
  const isToday = date === today;
  const confirmedCount = occurrences.filter(({ confirmation }) => confirmation !== null).length;
  const unconfirmedCount = occurrences.length - confirmedCount;
  const unconfirmedState = date < today ? "overdue" : "projected";

  // A crowded day keeps at least one dot of each kind that it has.
  const dotCount = Math.min(occurrences.length, MAX_DOT_COUNT);
  const solidDotCount = Math.min(confirmedCount, unconfirmedCount > 0 ? dotCount - 1 : dotCount);

  const labelParts = [
    formatter.formatDate(date, "long"),
    isToday && "today",
    confirmedCount > 0 && `${confirmedCount} confirmed`,
    unconfirmedCount > 0 && `${unconfirmedCount} ${unconfirmedState}`,
  ];
  const unselectedColor = isToday ? "accent" : "text";

  return (
    <Option
      aria-label={labelParts.filter(Boolean).join(", ")}
      isSelected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[styles.circle, isToday && styles.todayCircle, isSelected && styles.selectedCircle]}
      >
        <Text
          variant={isSelected || isToday ? "section" : "day"}
          color={isSelected ? "onFill" : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {formatter.formatNumber(getDayOfMonth(date))}
        </Text>
      </View>
      <Row gap="xxs" style={styles.dots}>
        {Array.from({ length: dotCount }, (_, index) => (
          <Dot key={index} {...STATE_DOTS[index < solidDotCount ? "charged" : unconfirmedState]} />
        ))}
      </Row>
    </Option>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, alignItems: "center" },
  circle: {
    ...CORNERS.full,
    minWidth: 36,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  todayCircle: { backgroundColor: colors.accentTint },
  selectedCircle: { backgroundColor: colors.accentFill },
  dots: { height: 12, marginBottom: 4 },
}));
