import { buildTrackedItem } from "@/test/fixtures/records";

import { listCancelByDates } from "../notice";

const noticePeriod = { unit: "month", count: 1 };

test("clamps a cancel-by date to the end of a shorter month", () => {
  const item = buildTrackedItem({ anchorDate: "2027-03-31", noticePeriod });

  expect(listCancelByDates(item, { from: "2027-02-28", to: "2027-02-28" })).toMatchObject([
    { date: "2027-02-28", occurrence: { dueDate: "2027-03-31" } },
  ]);
});

test("skips a cancel-by date that has passed", () => {
  const item = buildTrackedItem({ anchorDate: "2027-02-28", cycleUnit: "year", noticePeriod });

  expect(listCancelByDates(item, { from: "2027-01-31", to: "2100-12-31" }, 1)).toMatchObject([
    { date: "2028-01-28" },
  ]);
});
