import { summarizeItem, type ItemSummary } from "./item-list";
import { getPastRange, getRangeFrom, type LocalDate } from "./local-date";
import { listCancelByDates, type CancelByDate } from "./notice";
import { listUnconfirmedOfItem, type Occurrence, type TrackedItem } from "./occurrences";
import type { PauseSpan } from "./records";

const NEXT_OCCURRENCE_COUNT = 5;

export interface ItemOverview extends ItemSummary {
  overdue: Occurrence[];
  nextOccurrences: Occurrence[];
  nextCancelByDate: CancelByDate | null;
  /** A pause whose resume date is still ahead. The item's status is already `active`. */
  unfinishedPause: PauseSpan | null;
}

export function buildItemOverview(trackedItem: TrackedItem, today: LocalDate): ItemOverview {
  return {
    ...summarizeItem(trackedItem, today),
    overdue: listUnconfirmedOfItem(trackedItem, getPastRange(today)),
    nextOccurrences: listUnconfirmedOfItem(trackedItem, getRangeFrom(today), NEXT_OCCURRENCE_COUNT),
    nextCancelByDate: listCancelByDates(trackedItem, getRangeFrom(today), 1).at(0) ?? null,
    unfinishedPause:
      trackedItem.pauseSpans.find(({ from, to }) => to !== null && to > today && to > from) ?? null,
  };
}
