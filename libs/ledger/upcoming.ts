import {
  addDays,
  getNext30DaysRange,
  getPastRange,
  getRangeFrom,
  type LocalDate,
} from "./local-date";
import type { Money } from "./money";
import { listAnnouncedCancelByDates, type CancelByDate } from "./notice";
import {
  findNextUnconfirmed,
  listUnconfirmed,
  type Occurrence,
  type TrackedItem,
} from "./occurrences";
import { compareStrings } from "./ordering";
import { getPriceInForce } from "./prices";
import type { Item } from "./records";
import { findTrialEnd } from "./trials";

const TRIAL_WINDOW_DAY_COUNT = 7;

export interface EndingTrial {
  item: Item;
  date: LocalDate;
  price: Money;
  nextOccurrence: Occurrence | null;
}

export interface Upcoming {
  itemCount: number;
  confirmedCount: number;
  overdue: Occurrence[];
  endingTrials: EndingTrial[];
  cancelByDates: CancelByDate[];
  next30Days: Occurrence[];
  /** The first unconfirmed occurrence from today on, however distant. */
  nextOccurrence: Occurrence | null;
}

function compareDates(first: { date: LocalDate }, second: { date: LocalDate }): number {
  return compareStrings(first.date, second.date);
}

function listEndingTrials(trackedItems: TrackedItem[], today: LocalDate): EndingTrial[] {
  const range = { from: today, to: addDays(today, TRIAL_WINDOW_DAY_COUNT) };
  const endingTrials: EndingTrial[] = [];
  for (const trackedItem of trackedItems) {
    const date = findTrialEnd(trackedItem.item, range);
    if (date === null) continue;
    const nextOccurrence = findNextUnconfirmed(trackedItem, today);
    const price = nextOccurrence?.price ?? getPriceInForce(trackedItem, date);
    endingTrials.push({ item: trackedItem.item, date, price, nextOccurrence });
  }
  return endingTrials.sort(compareDates);
}

export function buildUpcoming(trackedItems: TrackedItem[], today: LocalDate): Upcoming {
  const range = getNext30DaysRange(today);
  const next30Days = listUnconfirmed(trackedItems, range);
  return {
    itemCount: trackedItems.length,
    confirmedCount: trackedItems.reduce((sum, { confirmedDates }) => sum + confirmedDates.size, 0),
    overdue: listUnconfirmed(trackedItems, getPastRange(today)),
    endingTrials: listEndingTrials(trackedItems, today),
    cancelByDates: trackedItems
      .flatMap((terms) => listAnnouncedCancelByDates(terms, range))
      .sort(compareDates),
    next30Days,
    nextOccurrence:
      next30Days.at(0) ?? listUnconfirmed(trackedItems, getRangeFrom(today), 1).at(0) ?? null,
  };
}
