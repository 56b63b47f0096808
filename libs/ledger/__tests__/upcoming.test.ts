import { buildTrackedItem } from "@/test/fixtures/records";

import { buildUpcoming } from "../upcoming";

const TODAY = "2027-01-09";

const listDueDates = (occurrences) => occurrences.map(({ dueDate }) => dueDate);

test("the next 30 days include both bounds", () => {
  const { next30Days } = buildUpcoming(
    [buildTrackedItem({ anchorDate: "2025-06-10" })],
    "2025-06-10",
  );

  expect(listDueDates(next30Days)).toEqual(["2025-06-10", "2025-07-10"]);
});

test("a renewal 31 days away is named but not listed", () => {
  expect(buildUpcoming([buildTrackedItem({ anchorDate: "2027-02-09" })], TODAY)).toMatchObject({
    next30Days: [],
    nextOccurrence: { dueDate: "2027-02-09" },
  });
});

test("overdue holds the unconfirmed dates before today, oldest first", () => {
  const items = [
    buildTrackedItem({ anchorDate: "2026-12-09" }),
    buildTrackedItem({ anchorDate: "2026-11-08", confirmedDates: ["2026-12-08"] }),
  ];

  expect(listDueDates(buildUpcoming(items, TODAY).overdue)).toEqual([
    "2026-11-08",
    "2026-12-09",
    "2027-01-08",
  ]);
});

test("a renewal that is confirmed early leaves the next 30 days", () => {
  expect(
    buildUpcoming([buildTrackedItem({ confirmedDates: ["2027-01-15"] })], TODAY).next30Days,
  ).toEqual([]);
});

test.each([
  ["2027-01-08", 0],
  ["2027-01-09", 1],
  ["2027-01-16", 1],
  ["2027-01-17", 0],
])("a trial that ends on %s gives %i ending trials", (trialEndDate, expectedCount) => {
  expect(buildUpcoming([buildTrackedItem({ trialEndDate })], TODAY).endingTrials).toHaveLength(
    expectedCount,
  );
});

test("a cancelled item's trial is not ending soon", () => {
  expect(
    buildUpcoming([buildTrackedItem({ trialEndDate: TODAY, status: "cancelled" })], TODAY)
      .endingTrials,
  ).toEqual([]);
});

test.each([
  ["week", 4, 0],
  ["week", 5, 1],
  ["month", 1, 0],
  ["month", 2, 1],
  ["year", 1, 1],
])("a cycle of %s × %i lists %i cancel-by dates", (cycleUnit, cycleCount, expectedCount) => {
  const item = buildTrackedItem({ cycleUnit, cycleCount, noticePeriod: { unit: "day", count: 3 } });

  expect(buildUpcoming([item], TODAY).cancelByDates).toHaveLength(expectedCount);
});
