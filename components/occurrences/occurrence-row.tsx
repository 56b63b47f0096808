import type { ReactElement } from "react";

import { Badge } from "@/components/ui/dot";
import { ItemRow, RowSpacing } from "@/components/ui/item-row";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/components/ui/tokens";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { openOccurrence } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { describeDate, KIND_LABELS, OUTCOME_LABELS } from "@/libs/display/labels";
import { getChargedAmount, getOccurrenceState, type Occurrence } from "@/libs/ledger/occurrences";
import { isTrialOn } from "@/libs/ledger/trials";

interface OccurrenceCardProps extends Partial<TouchableProps> {
  occurrence: Occurrence;
  /** Replaces the due date after the kind. */
  detail?: { text: string; color?: ColorName };
}

/** Lets a line break only after a comma that does not precede a year. */
function keepPhrasesWhole(text: string): string {
  return text.replace(/([^,]) | (?=\d{4})/g, "$1\u00A0");
}

export function OccurrenceCard({
  occurrence,
  detail,
  ...touchableProps
}: OccurrenceCardProps): ReactElement {
  const { today, formatter } = useEnvironment();
  const { item, dueDate, confirmation } = occurrence;
  const isOverdue = getOccurrenceState(occurrence, today) === "overdue";

  const dateDetail: OccurrenceCardProps["detail"] = isOverdue
    ? { text: describeDate(dueDate, today, formatter), color: "overdue" }
    : { text: formatter.formatDate(dueDate, "weekday") };
  const { text, color } = detail ?? dateDetail;
  const kindLabel = KIND_LABELS[isTrialOn(item, dueDate) ? "trial" : item.kind];
  const amount = confirmation ? getChargedAmount(confirmation) : occurrence.price;
  const stateLabel = confirmation ? OUTCOME_LABELS[confirmation.outcome] : "projected";
  const amountLabel = amount ? `${formatter.formatMoney(amount)} ${stateLabel}` : stateLabel;

  return (
    <Touchable
      aria-label={`${item.name}, ${kindLabel}, ${text}, ${amountLabel}${isOverdue ? ", overdue" : ""}`}
      onPress={() => openOccurrence(occurrence)}
      {...touchableProps}
    >
      <ItemRow
        item={item}
        amount={amount}
        subtitle={
          <>
            {kindLabel} ·{" "}
            <Text
              variant={color ? "secondaryStrong" : "secondary"}
              color={color ?? "secondaryText"}
            >
              {keepPhrasesWhole(text)}
            </Text>
          </>
        }
        caption={
          <Badge
            label={stateLabel}
            dot={confirmation ? "solid" : "hollow"}
            color={confirmation && amount ? "accent" : "secondaryText"}
          />
        }
      />
    </Touchable>
  );
}

export function OccurrenceRow(props: OccurrenceCardProps): ReactElement {
  return (
    <RowSpacing>
      <OccurrenceCard {...props} />
    </RowSpacing>
  );
}
