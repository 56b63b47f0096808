import { toInstant, toLocalDateTime } from "../time-zone";

test.each([
  ["Asia/Shanghai", { date: "2026-04-27", time: "00:00" }],
  ["Pacific/Pago_Pago", { date: "2026-04-26", time: "05:00" }],
])("reads the local date and time in %s", (timeZone, expected) => {
  expect(toLocalDateTime(new Date("2026-04-26T16:00:00Z"), timeZone)).toEqual(expected);
});

test.each([
  ["a half-hour offset", "Asia/Kolkata", "2027-01-09", "09:00", "2027-01-09T03:30:00.000Z"],
  [
    "the morning after clocks go forward",
    "America/New_York",
    "2027-03-14",
    "09:00",
    "2027-03-14T13:00:00.000Z",
  ],
  ["a skipped time", "Europe/Paris", "2027-03-28", "02:30", "2027-03-28T01:30:00.000Z"],
  ["a repeated time", "Europe/Paris", "2027-10-31", "02:30", "2027-10-31T00:30:00.000Z"],
])("resolves %s", (_, timeZone, date, time, expected) => {
  expect(toInstant({ date, time }, timeZone).toISOString()).toBe(expected);
});
