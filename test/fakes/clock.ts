import { toInstant } from "@/libs/ledger/time-zone";

/** A clock that stands still at `localTime`, given as `YYYY-MM-DDTHH:mm`. */
export function createFakeClock(localTime = "2027-01-09T12:00", timeZone = "Europe/Paris") {
  const clock = {
    localTime,
    getTimeZone: () => timeZone,
    getNow: () => {
      const [date, time] = clock.localTime.split("T");
      return toInstant({ date, time }, timeZone);
    },
  };
  return clock;
}
