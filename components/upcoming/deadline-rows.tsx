import type { ReactElement } from "react";

import { OccurrenceRow } from "@/components/occurrences/occurrence-row";
import { openItem, openOccurrence } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { describeDate } from "@/libs/display/labels";
import type { CancelByDate } from "@/libs/ledger/notice";
import type { EndingTrial } from "@/libs/ledger/upcoming";

export function EndingTrialRow({ trial }: { trial: EndingTrial }): ReactElement {
  const { today, formatter } = useEnvironment();
  const { item, date, price, nextOccurrence } = trial;
  return (
    <OccurrenceRow
      occurrence={{ item, dueDate: date, price, confirmation: null }}
      detail={{ text: `ends ${describeDate(date, today, formatter)}`, color: "trial" }}
      onPress={() => (nextOccurrence ? openOccurrence(nextOccurrence) : openItem(item.id))}
    />
  );
}

export function CancelByRow({
  cancelBy: { date, occurrence },
}: {
  cancelBy: CancelByDate;
}): ReactElement {
  const { formatter } = useEnvironment();
  return (
    <OccurrenceRow
      occurrence={occurrence}
      detail={{
        text: `${formatter.formatDate(date)}, for ${formatter.formatDate(occurrence.dueDate)}`,
        color: "accent",
      }}
      onPress={() => openItem(occurrence.item.id)}
    />
  );
}
