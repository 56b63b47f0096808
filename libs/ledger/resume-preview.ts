import { closeOpenSpans } from "./lifecycle";
import { addDays, type LocalDate } from "./local-date";
import {
  findNextUnconfirmed,
  listUnconfirmedOfItem,
  type Occurrence,
  type TrackedItem,
} from "./occurrences";

interface ResumePreview {
  skipped: Occurrence[];
  nextOccurrence: Occurrence | null;
}

/** Returns the occurrences that the open pause skips if it ends on `resumeDate`, and the one after. */
export function previewResume(trackedItem: TrackedItem, resumeDate: LocalDate): ResumePreview {
  const { item, pauseSpans } = trackedItem;
  const pausedRange = { from: item.pausedFrom ?? resumeDate, to: addDays(resumeDate, -1) };
  const closedSpans = pauseSpans.filter(({ to }) => to !== null);
  return {
    skipped: listUnconfirmedOfItem({ ...trackedItem, pauseSpans: closedSpans }, pausedRange),
    nextOccurrence: findNextUnconfirmed(
      { ...trackedItem, pauseSpans: closeOpenSpans(pauseSpans, resumeDate) },
      resumeDate,
    ),
  };
}
