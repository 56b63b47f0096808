import type { ReactElement } from "react";

import { TimelineRow, VOID_DOT } from "@/components/occurrences/timeline-row";
import { STATE_DOTS } from "@/components/ui/dot";
import type { GroupPosition } from "@/components/ui/group";
import { openOccurrence } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { joinParts, OUTCOME_LABELS } from "@/libs/display/labels";
import { getChargedAmount, getOccurrenceState, type Occurrence } from "@/libs/ledger/occurrences";
import type { Confirmation, Item } from "@/libs/ledger/records";

export function UnconfirmedRow({
  occurrence,
  ...props
}: GroupPosition & { occurrence: Occurrence; badge?: string }): ReactElement {
  const { today, formatter } = useEnvironment();
  return (
    <TimelineRow
      {...props}
      dot={STATE_DOTS[getOccurrenceState(occurrence, today)]}
      label={formatter.formatDate(occurrence.dueDate, "weekday")}
      amount={occurrence.price}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}

export function ConfirmationRow({
  item,
  confirmation,
  ...position
}: GroupPosition & { item: Item; confirmation: Confirmation }): ReactElement {
  const { formatter } = useEnvironment();
  const { dueDate, actualDate, outcome, reversedAt, reversalReason, notes } = confirmation;
  const isReversed = reversedAt !== null;
  const isChargedOnOtherDate = !isReversed && outcome === "charged" && actualDate !== dueDate;
  return (
    <TimelineRow
      {...position}
      dot={isReversed ? VOID_DOT : STATE_DOTS[outcome]}
      label={joinParts([
        formatter.formatDate(dueDate),
        isReversed ? "reversed" : OUTCOME_LABELS[outcome],
      ])}
      amount={getChargedAmount(confirmation)}
      note={joinParts([
        reversalReason,
        isChargedOnOtherDate && `Charged on ${formatter.formatDate(actualDate)}`,
        notes,
      ])}
      isVoid={isReversed}
      onPress={() => openOccurrence({ item, dueDate })}
    />
  );
}
