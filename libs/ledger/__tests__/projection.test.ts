import * as fc from "fast-check";

import {
  dateArbitrary,
  optionalDateArbitrary,
  rangeArbitrary,
  SCHEDULE_ARBITRARIES,
} from "@/test/fixtures/arbitraries";
import { buildTrackedItem } from "@/test/fixtures/records";

import { addDays, getEarlierDate } from "../local-date";
import { listProjectedDates } from "../projection";

test.each([
  [
    "restores the 30th after February",
    { anchorDate: "2024-10-30" },
    "2025-01-01",
    ["2025-01-30", "2025-02-28", "2025-03-30"],
  ],
  [
    "clamps a three-month cycle",
    { anchorDate: "2024-11-30", cycleCount: 3 },
    "2025-01-01",
    ["2025-02-28", "2025-05-30", "2025-08-30"],
  ],
  [
    "returns to February 29 in a leap year",
    { anchorDate: "2024-02-29", cycleUnit: "year" },
    "2025-01-01",
    ["2025-02-28", "2026-02-28", "2027-02-28", "2028-02-29"],
  ],
  [
    "steps 16 weeks",
    { anchorDate: "2023-10-25", cycleUnit: "week", cycleCount: 16 },
    "2024-01-01",
    ["2024-02-14", "2024-06-05"],
  ],
  [
    "projects nothing before the anchor",
    { anchorDate: "2025-08-01" },
    "2025-07-01",
    ["2025-08-01"],
  ],
  [
    "keeps the anchor day after a tracking start",
    { anchorDate: "2019-01-31", trackingStartDate: "2027-02-10" },
    "2019-01-01",
    ["2027-02-28", "2027-03-31"],
  ],
  [
    "skips a pause up to but not including its resume date",
    {
      anchorDate: "2027-01-04",
      cycleUnit: "week",
      pauseSpans: [{ from: "2027-01-11", to: "2027-01-25" }],
    },
    "2027-01-01",
    ["2027-01-04", "2027-01-25", "2027-02-01"],
  ],
])("%s", (_, overrides, from, expectedDates) => {
  expect(
    listProjectedDates(buildTrackedItem(overrides), { from, to: expectedDates.at(-1) }),
  ).toEqual(expectedDates);
});

test.each([
  ["stops before the cancellation date", { cancelledFrom: "2027-03-15" }, "2027-02-15"],
  ["stops before an open pause", { pauseSpans: [{ from: "2027-03-15", to: null }] }, "2027-02-15"],
  ["includes the end date", { endDate: "2027-03-15" }, "2027-03-15"],
  [
    "includes the trial end of a trial",
    { kind: "trial", trialEndDate: "2027-03-15" },
    "2027-03-15",
  ],
  ["continues after the trial end of another kind", { trialEndDate: "2027-03-15" }, "2027-12-15"],
  ["ignores the status", { status: "paused" }, "2027-12-15"],
])("%s", (_, overrides, expectedLastDate) => {
  expect(
    listProjectedDates(buildTrackedItem(overrides), { from: "2027-01-01", to: "2027-12-31" }).at(
      -1,
    ),
  ).toBe(expectedLastDate);
});

test("projects nothing after 2100", () => {
  expect(listProjectedDates(buildTrackedItem(), { from: "2100-12-01", to: "2101-06-01" })).toEqual([
    "2100-12-15",
  ]);
});

const termsArbitrary = fc
  .record({
    ...SCHEDULE_ARBITRARIES,
    trackingStartDate: optionalDateArbitrary,
    cancelledFrom: optionalDateArbitrary,
    previousSchedules: fc.array(
      fc.record({
        ...SCHEDULE_ARBITRARIES,
        trackingStartDate: optionalDateArbitrary,
        replacementDate: dateArbitrary,
      }),
      { maxLength: 2 },
    ),
    pauseSpans: fc.array(
      fc
        .tuple(dateArbitrary, fc.nat(90))
        .map(([from, dayCount]) => ({ from, to: addDays(from, dayCount) })),
      { maxLength: 2 },
    ),
  })
  .map(buildTrackedItem);

const PROPERTY_OPTIONS = { numRuns: 500 };

test("dates are in ascending order", () => {
  fc.assert(
    fc.property(termsArbitrary, rangeArbitrary, (terms, range) => {
      const dates = listProjectedDates(terms, range);
      expect(dates).toEqual([...dates].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test("dates have no duplicates", () => {
  fc.assert(
    fc.property(termsArbitrary, rangeArbitrary, (terms, range) => {
      const dates = listProjectedDates(terms, range);
      expect(new Set(dates).size).toBe(dates.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a range gives the same dates however it is split", () => {
  fc.assert(
    fc.property(termsArbitrary, rangeArbitrary, fc.nat(400), (terms, { from, to }, dayOffset) => {
      const splitDate = getEarlierDate(addDays(from, dayOffset), to);
      const parts = [
        { from, to: splitDate },
        { from: addDays(splitDate, 1), to },
      ];
      expect(parts.flatMap((part) => listProjectedDates(terms, part))).toEqual(
        listProjectedDates(terms, { from, to }),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("a count limit keeps the earliest dates", () => {
  fc.assert(
    fc.property(termsArbitrary, rangeArbitrary, (terms, range) => {
      expect(listProjectedDates(terms, range, 3)).toEqual(
        listProjectedDates(terms, range).slice(0, 3),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
