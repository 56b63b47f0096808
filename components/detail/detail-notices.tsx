import type { ReactElement } from "react";

import { TextButton } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { openItemEditor } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { describeDate } from "@/libs/display/labels";
import type { ItemOverview } from "@/libs/ledger/item-overview";
import { isTrialOn } from "@/libs/ledger/trials";

/** The dates ahead that are not renewals: a trial end, a resume date and a cancel-by date. */
export function DetailNotices({ overview }: { overview: ItemOverview }): ReactElement | null {
  const { today, formatter } = useEnvironment();
  const { item, unfinishedPause, nextCancelByDate } = overview;
  if (item.status === "cancelled") return null;

  const { trialEndDate } = item;
  const trialTitle = trialEndDate
    ? `Trial ${trialEndDate < today ? "ended" : "ends"} ${describeDate(trialEndDate, today, formatter)}`
    : "Trial without an end date";

  return (
    <Column gap="sm">
      {item.kind === "trial" && (
        <Notice
          tone="information"
          title={trialTitle}
          message="Nothing is projected after a trial’s end date."
        >
          <TextButton label="Convert to paid" onPress={() => openItemEditor(item.id, "convert")} />
        </Notice>
      )}
      {item.kind !== "trial" && isTrialOn(item, today) && (
        <Notice tone="information" title={trialTitle} message="It continues as a paid plan." />
      )}
      {unfinishedPause?.to && item.status === "active" && (
        <Notice
          tone="information"
          title={`Resumes ${describeDate(unfinishedPause.to, today, formatter)}`}
          message={`Paused from ${formatter.formatDate(unfinishedPause.from)} until then.`}
        />
      )}
      {nextCancelByDate && (
        <Notice
          tone="information"
          title={`Cancel-by date ${describeDate(nextCancelByDate.date, today, formatter)}`}
          message={`For the renewal projected on ${formatter.formatDate(nextCancelByDate.occurrence.dueDate)}.`}
        />
      )}
    </Column>
  );
}
