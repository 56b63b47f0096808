import { toLocalDateTime, type LocalDateTime } from "../ledger/time-zone";

export interface Clock {
  getNow: () => Date;
  /** Returns the device's current IANA time zone. */
  getTimeZone: () => string;
}

export function getLocalNow(clock: Clock): LocalDateTime {
  return toLocalDateTime(clock.getNow(), clock.getTimeZone());
}
