import * as fc from "fast-check";

import { rangeArbitrary } from "@/test/fixtures/arbitraries";

import { getPeriodRange, listDatesInRange, listMonthWeeks, splitIntoBuckets } from "../periods";

test("buckets hold each date of the range exactly once", () => {
  fc.assert(
    fc.property(
      rangeArbitrary,
      (range) =>
        splitIntoBuckets(range).flatMap(listDatesInRange).join() === listDatesInRange(range).join(),
    ),
  );
});

test("a range has at most 12 buckets", () => {
  fc.assert(fc.property(rangeArbitrary, (range) => splitIntoBuckets(range).length <= 12));
});

test("stepping from January 31 reaches February", () => {
  expect(getPeriodRange({ type: "month", offset: 1 }, "2027-01-31")).toEqual({
    from: "2027-02-01",
    to: "2027-02-28",
  });
});

test.each([
  [0, 6],
  [1, 5],
  [6, 0],
])("with first weekday %i, Saturday May 1 is in column %i", (firstWeekday, expectedIndex) => {
  expect(listMonthWeeks("2027-05-20", firstWeekday)[0].indexOf("2027-05-01")).toBe(expectedIndex);
});
