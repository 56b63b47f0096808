/** An ISO 8601 instant. Restored records may carry an offset, so string order is not time order. */
export type Timestamp = string;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Compares by UTF-16 code unit, which is the same on every device. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Compares in the alphabetical order of the device's language. */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  return first === second ? 0 : Date.parse(first) - Date.parse(second);
}

/** Returns `now`, or one millisecond after `previous` if the clock has not passed `previous`. */
export function getTimestampAfter(previous: Timestamp, now: Timestamp): Timestamp {
  return new Date(Math.max(Date.parse(previous) + 1, Date.parse(now))).toISOString();
}
