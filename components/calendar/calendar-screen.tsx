import { useState, type ReactElement } from "react";

import { OccurrenceRow } from "@/components/occurrences/occurrence-row";
import { ScreenTitle, SectionHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { RowSpacing } from "@/components/ui/item-row";
import { Notice } from "@/components/ui/notice";
import { TabScreen } from "@/components/ui/screen";
import { useEnvironment } from "@/hooks/use-environment";
import { useOccurrences } from "@/hooks/use-queries";
import { describeCycle, describeRelativeDate } from "@/libs/display/labels";
import {
  addMonths,
  getMonthRange,
  getYear,
  isDateInRange,
  isLocalDate,
  type LocalDate,
} from "@/libs/ledger/local-date";
import { getOccurrenceKey } from "@/libs/ledger/occurrences";

import { MonthCard } from "./month-card";

export function CalendarScreen(): ReactElement {
  const { today, formatter } = useEnvironment();
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const monthRange = getMonthRange(selectedDate);
  const monthName = formatter.formatDatePart(selectedDate, "month");

  const occurrences = useOccurrences(monthRange);
  const dayOccurrences = occurrences.filter(({ dueDate }) => dueDate === selectedDate);
  const laterOccurrences = occurrences.filter(({ dueDate }) => dueDate > selectedDate);

  const stepMonth = (monthCount: number): void => {
    const nextRange = getMonthRange(addMonths(monthRange.from, monthCount));
    if (isLocalDate(nextRange.from)) {
      setChosenDate(isDateInRange(today, nextRange) ? null : nextRange.from);
    }
  };

  const header = (
    <>
      <ScreenTitle title={monthName} suffix={` ${getYear(selectedDate)}`}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => stepMonth(-1)} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => stepMonth(1)} />
      </ScreenTitle>
      <MonthCard
        selectedDate={selectedDate}
        occurrences={occurrences}
        onSelect={setChosenDate}
        onStep={stepMonth}
      />
    </>
  );

  return (
    <TabScreen header={header}>
      <SectionHeader
        title={formatter.formatDate(selectedDate, "long")}
        detail={
          isDateInRange(today, monthRange)
            ? describeRelativeDate(selectedDate, today, formatter)
            : undefined
        }
        action={
          selectedDate === today
            ? undefined
            : { label: "Today", onPress: () => setChosenDate(null) }
        }
      />
      {dayOccurrences.length === 0 && (
        <RowSpacing>
          {occurrences.length === 0 ? (
            <Notice
              tone="empty"
              title={`Nothing due in ${monthName}`}
              message="Swipe to see another month."
            />
          ) : (
            <Notice
              tone="empty"
              title="Nothing due on this day"
              message="Days with a dot have renewals."
            />
          )}
        </RowSpacing>
      )}
      {dayOccurrences.map((occurrence) => (
        <OccurrenceRow
          key={getOccurrenceKey(occurrence)}
          occurrence={occurrence}
          detail={{ text: describeCycle(occurrence.item) }}
        />
      ))}

      {laterOccurrences.length > 0 && <SectionHeader title={`Later in ${monthName}`} />}
      {laterOccurrences.map((occurrence) => (
        <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} />
      ))}
    </TabScreen>
  );
}
