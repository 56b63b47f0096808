import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LegendLabel, STATE_DOTS } from "@/components/ui/dot";
import { Card, Separator } from "@/components/ui/group";
import { Column, Row } from "@/components/ui/layout";
import { SecondaryText } from "@/components/ui/text";
import { SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { useFirstWeekday } from "@/hooks/use-settings";
import { groupByKey } from "@/libs/ledger/grouping";
import type { LocalDate } from "@/libs/ledger/local-date";
import type { Occurrence } from "@/libs/ledger/occurrences";
import { listMonthWeeks } from "@/libs/ledger/periods";

import { DayCell } from "./day-cell";
import { MonthSwipe } from "./month-swipe";

interface MonthCardProps {
  selectedDate: LocalDate;
  occurrences: Occurrence[];
  onSelect: (date: LocalDate) => void;
  onStep: (monthCount: number) => void;
}

export function MonthCard({
  selectedDate,
  occurrences,
  onSelect,
  onStep,
}: MonthCardProps): ReactElement {
  const { formatter } = useEnvironment();
  const firstWeekday = useFirstWeekday();
  const occurrencesByDate = groupByKey(occurrences, ({ dueDate }) => dueDate);

  const renderCell = (date: LocalDate | null, columnIndex: number): ReactElement =>
    date === null ? (
      <Column key={columnIndex} fill />
    ) : (
      <DayCell
        key={columnIndex}
        date={date}
        occurrences={occurrencesByDate.get(date) ?? []}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: 7 }, (_, columnIndex) => (
          <SecondaryText
            key={columnIndex}
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatter.formatWeekday((firstWeekday + columnIndex) % 7, "short")}
          </SecondaryText>
        ))}
      </View>
      <MonthSwipe onStep={onStep}>
        <View role="radiogroup" aria-label={formatter.formatDatePart(selectedDate, "monthAndYear")}>
          {listMonthWeeks(selectedDate, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map(renderCell)}
            </View>
          ))}
        </View>
      </MonthSwipe>
      <Column aria-hidden gap="sm" style={styles.footer}>
        <Separator />
        <Row wrap gap="md" style={styles.legend}>
          <LegendLabel {...STATE_DOTS.charged}>Confirmed</LegendLabel>
          <LegendLabel {...STATE_DOTS.projected}>Projected</LegendLabel>
          <LegendLabel {...STATE_DOTS.overdue}>Overdue</LegendLabel>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    overflow: "hidden",
  },
  week: { flexDirection: "row" },
  weekday: { flex: 1 },
  footer: { paddingHorizontal: SPACING.sm },
  legend: { justifyContent: "center" },
});
