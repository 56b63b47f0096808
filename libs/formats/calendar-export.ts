import ICAL from "ical.js";

import type { Formatter } from "../display/formatter";
import { addDays, addMonths, type DateRange, type LocalDate } from "../ledger/local-date";
import { listCancelByDates } from "../ledger/notice";
import { listUnconfirmedOfItem, type TrackedItem } from "../ledger/occurrences";
import type { Timestamp } from "../ledger/ordering";
import { findTrialEnd } from "../ledger/trials";

// ical.js does not count the space that starts a continuation line, and RFC 5545 allows 75 octets.
ICAL.foldLength = 74;

const CALENDAR_HEADER = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Duedot//Renewals//EN\r\n";

interface CalendarEvent {
  uid: string;
  date: LocalDate;
  summary: string;
}

/** Returns the 12 months that start on `today`. */
export function getCalendarExportRange(today: LocalDate): DateRange {
  return { from: today, to: addDays(addMonths(today, 12), -1) };
}

function listItemEvents(
  trackedItem: TrackedItem,
  range: DateRange,
  formatter: Formatter,
): CalendarEvent[] {
  const { item } = trackedItem;
  const name = item.name.replace(/\s+/g, " ");
  const buildEvent = (type: string, date: LocalDate, text: string): CalendarEvent => ({
    uid: `duedot-${type}-${date}-${item.id}`,
    date,
    summary: `${name}: ${text}`,
  });

  const events = listUnconfirmedOfItem(trackedItem, range).map(({ dueDate, price }) =>
    buildEvent("renewal", dueDate, `${formatter.formatMoney(price)} projected`),
  );
  const trialEndDate = findTrialEnd(item, range);
  if (trialEndDate !== null) events.push(buildEvent("trial-end", trialEndDate, "trial ends"));
  for (const { date, occurrence } of listCancelByDates(trackedItem, range)) {
    const dueDate = formatter.formatDate(occurrence.dueDate, "withYear");
    events.push(
      buildEvent("cancel-by", date, `cancel-by date for the renewal projected on ${dueDate}`),
    );
  }
  return events;
}

/** ical.js serializes the jCal form (RFC 7265), which escapes and folds the text. */
function writeEvent({ uid, date, summary }: CalendarEvent, now: Timestamp): string {
  const properties = [
    ["uid", {}, "text", uid],
    ["dtstamp", {}, "date-time", now.replace(/\.\d+Z$/, "Z")],
    ["dtstart", {}, "date", date],
    ["dtend", {}, "date", addDays(date, 1)],
    ["summary", {}, "text", summary],
    ["transp", {}, "text", "TRANSPARENT"],
  ];
  return ICAL.stringify(["vevent", properties, []]);
}

/** Writes single all-day events, because a recurrence rule for the 31st skips shorter months. */
export function writeCalendar(
  trackedItems: TrackedItem[],
  range: DateRange,
  now: Timestamp,
  formatter: Formatter,
): string {
  const itemTexts = trackedItems.map((trackedItem) =>
    listItemEvents(trackedItem, range, formatter)
      .map((event) => writeEvent(event, now))
      .join(""),
  );
  return `${CALENDAR_HEADER}${itemTexts.join("")}END:VCALENDAR\r\n`;
}
