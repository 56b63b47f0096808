import { router } from "expo-router";
import type { ReactElement } from "react";

import { NoItemsScreen } from "@/components/items/no-items-screen";
import { OccurrenceRow } from "@/components/occurrences/occurrence-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Footnote } from "@/components/ui/group";
import { ScreenTitle, SectionHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/screen";
import { openNewItem } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useUpcoming } from "@/hooks/use-queries";
import { getOccurrenceKey, type Occurrence } from "@/libs/ledger/occurrences";

import { CancelByRow, EndingTrialRow } from "./deadline-rows";
import { OverviewCard } from "./overview-card";
import { SwipeableOccurrenceRow } from "./swipeable-occurrence-row";

const SWIPE_HINT_CONFIRMATION_LIMIT = 5;
const REVIEW_ACTION = { label: "Review all", onPress: (): void => router.navigate("/review") };

function NothingDue({ nextOccurrence }: { nextOccurrence: Occurrence | null }): ReactElement {
  const { formatter } = useEnvironment();
  const message = nextOccurrence
    ? `Next is ${nextOccurrence.item.name}, projected for ${formatter.formatDate(nextOccurrence.dueDate)} at ${formatter.formatMoney(nextOccurrence.price)}.`
    : "Every item is paused, cancelled or ended.";
  return (
    <EmptyState icon="calendar-check" title="Nothing due in the next 30 days" message={message} />
  );
}

export function UpcomingScreen(): ReactElement {
  const { today } = useEnvironment();
  const {
    itemCount,
    confirmedCount,
    overdue,
    endingTrials,
    cancelByDates,
    next30Days,
    nextOccurrence,
  } = useUpcoming();
  if (itemCount === 0) return <NoItemsScreen screenTitle="Upcoming" />;

  const renderOccurrence = (occurrence: Occurrence): ReactElement => {
    const RowComponent = occurrence.dueDate <= today ? SwipeableOccurrenceRow : OccurrenceRow;
    return <RowComponent key={getOccurrenceKey(occurrence)} occurrence={occurrence} />;
  };

  const header = (
    <>
      <ScreenTitle title="Upcoming">
        <IconButton icon="plus" label="Add item" onPress={openNewItem} />
      </ScreenTitle>
      {next30Days.length > 0 && <OverviewCard occurrences={next30Days} />}
    </>
  );

  return (
    <TabScreen header={header} animatesRemoval>
      {overdue.length > 0 && (
        <SectionHeader title="Overdue – awaiting confirmation" action={REVIEW_ACTION} />
      )}
      {overdue.map(renderOccurrence)}
      {overdue.length > 0 && confirmedCount < SWIPE_HINT_CONFIRMATION_LIMIT && (
        <Footnote>Swipe right if it was charged, or left if it was not.</Footnote>
      )}

      {endingTrials.length > 0 && <SectionHeader title="Trials ending soon" />}
      {endingTrials.map((trial) => (
        <EndingTrialRow key={trial.item.id} trial={trial} />
      ))}

      {cancelByDates.length > 0 && <SectionHeader title="Cancel-by dates" />}
      {cancelByDates.map((cancelBy) => (
        <CancelByRow key={getOccurrenceKey(cancelBy.occurrence)} cancelBy={cancelBy} />
      ))}

      {next30Days.length > 0 ? (
        <SectionHeader title="Next 30 days" />
      ) : (
        <NothingDue nextOccurrence={nextOccurrence} />
      )}
      {next30Days.map(renderOccurrence)}
    </TabScreen>
  );
}
