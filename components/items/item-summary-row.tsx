import type { ReactElement } from "react";

import { ItemRow, RowSpacing } from "@/components/ui/item-row";
import { SecondaryText, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { openItem } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { describeCycle, describeStatus } from "@/libs/display/labels";
import type { ItemSummary } from "@/libs/ledger/item-list";
import { getRangeFrom } from "@/libs/ledger/local-date";
import { findTrialEnd } from "@/libs/ledger/trials";

export function ItemSummaryRow({ summary }: { summary: ItemSummary }): ReactElement {
  const { today, formatter } = useEnvironment();
  const { item, price, nextDueDate } = summary;
  const isActive = item.status === "active";
  const trialEndDate = isActive ? findTrialEnd(item, getRangeFrom(today)) : null;
  const statusText =
    isActive && nextDueDate
      ? `Projected ${formatter.formatDate(nextDueDate)}`
      : describeStatus(summary, formatter);
  const trialText = trialEndDate && `Trial ends ${formatter.formatDate(trialEndDate)}`;
  const cycleText = describeCycle(item);

  const subtitle = trialText ? (
    <Text variant="secondaryStrong" color="trial">
      {trialText}
    </Text>
  ) : (
    statusText
  );

  return (
    <RowSpacing>
      <Touchable
        aria-label={`${item.name}, ${formatter.formatMoney(price)} ${cycleText}, ${trialText ?? statusText}`}
        onPress={() => openItem(item.id)}
      >
        <ItemRow
          item={item}
          subtitle={subtitle}
          amount={price}
          caption={<SecondaryText>{cycleText}</SecondaryText>}
        />
      </Touchable>
    </RowSpacing>
  );
}
