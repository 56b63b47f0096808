import { buildDate, toDayNumber, type LocalDate } from "./local-date";

/** A 24-hour time of day, as `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-GB", {
      timeZone,
      day: "2-digit",
      month: "2-digit",
      year: "numeric",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * Returns the local date and time of `instant` in the IANA zone `timeZone`.
 * The zone is explicit because `Date` on Hermes can keep the old offset after a zone change.
 */
export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const text = getFormatter(timeZone).format(instant);
  const [day, month, year, formattedHour, minute] = text.split(/\D+/).map(Number);
  // On iOS, the user's 12-hour setting can override the requested hour cycle.
  const hour = /[ap]m/i.test(text)
    ? (formattedHour % 12) + (/pm/i.test(text) ? 12 : 0)
    : formattedHour;
  const time = [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
  return { date: buildDate(year, month, day), time };
}

function toMillisecondsWithoutOffset({ date, time }: LocalDateTime): number {
  const [hour, minute] = time.split(":").map(Number);
  return toDayNumber(date) * MILLISECONDS_PER_DAY + (hour * 60 + minute) * MILLISECONDS_PER_MINUTE;
}

function getOffsetMilliseconds(epochMilliseconds: number, timeZone: string): number {
  return (
    toMillisecondsWithoutOffset(toLocalDateTime(new Date(epochMilliseconds), timeZone)) -
    epochMilliseconds
  );
}

/**
 * Returns the instant at which clocks in `timeZone` show `localDateTime`. A time that occurs twice
 * resolves to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function toInstant(localDateTime: LocalDateTime, timeZone: string): Date {
  const localMilliseconds = toMillisecondsWithoutOffset(localDateTime);
  const offsetBefore = getOffsetMilliseconds(localMilliseconds - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getOffsetMilliseconds(localMilliseconds - offsetBefore, timeZone);
  const isAfterTransition =
    offsetAfter !== offsetBefore &&
    getOffsetMilliseconds(localMilliseconds - offsetAfter, timeZone) === offsetAfter;
  return new Date(localMilliseconds - (isAfterTransition ? offsetAfter : offsetBefore));
}
