import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { cancelItem, pauseItem, resumeItem } from "@/db/commands/items";
import { useCommand } from "@/hooks/use-command";
import { useEnvironment } from "@/hooks/use-environment";
import { getRangeFrom, type LocalDate } from "@/libs/ledger/local-date";
import { listUnconfirmedOfItem, type TrackedItem } from "@/libs/ledger/occurrences";
import { previewResume } from "@/libs/ledger/resume-preview";

import type { ItemSheetProps } from "./item-sheet-route";
import {
  LISTED_DATE_COUNT,
  StatusChangeSheet,
  type StatusChangePreview,
} from "./status-change-sheet";

function previewStop(
  trackedItem: TrackedItem,
  date: LocalDate,
  explanation: string,
): StatusChangePreview {
  return {
    skipped: listUnconfirmedOfItem(trackedItem, getRangeFrom(date), LISTED_DATE_COUNT),
    explanation,
  };
}

export function PauseSheet({ trackedItem }: ItemSheetProps): ReactElement {
  const runCommand = useCommand("pause-item", pauseItem);
  const explanation =
    "Every renewal from this date is skipped until you resume. The due day stays the same.";
  return (
    <StatusChangeSheet
      item={trackedItem.item}
      verb="Pause"
      previewChange={(date) => previewStop(trackedItem, date, explanation)}
      runCommand={runCommand}
    />
  );
}

export function CancelSheet({ trackedItem }: ItemSheetProps): ReactElement {
  const runCommand = useCommand("cancel-item", cancelItem);
  const explanation =
    "Nothing is projected from this date on. Your confirmations and history stay.";
  return (
    <StatusChangeSheet
      item={trackedItem.item}
      verb="Cancel"
      warning={
        <Notice
          tone="warning"
          title="This is final"
          message="It marks the item as cancelled in your ledger. It does not cancel the service itself."
        />
      }
      previewChange={(date) => previewStop(trackedItem, date, explanation)}
      runCommand={runCommand}
    />
  );
}

export function ResumeSheet({ trackedItem }: ItemSheetProps): ReactElement {
  const { formatter } = useEnvironment();
  const runCommand = useCommand("resume-item", resumeItem);
  const { item } = trackedItem;

  const previewChange = (date: LocalDate): StatusChangePreview => {
    const { skipped, nextOccurrence } = previewResume(trackedItem, date);
    const countText =
      skipped.length > LISTED_DATE_COUNT
        ? `${formatter.formatCount(skipped.length, "renewal")} are skipped in all. `
        : "";
    const nextText = nextOccurrence
      ? `The next renewal is projected for ${formatter.formatDate(nextOccurrence.dueDate)}.`
      : "No later renewal is projected.";
    return { skipped, explanation: countText + nextText };
  };

  return (
    <StatusChangeSheet
      item={item}
      verb="Resume"
      earliestDate={item.pausedFrom ?? undefined}
      previewChange={previewChange}
      runCommand={runCommand}
    />
  );
}
