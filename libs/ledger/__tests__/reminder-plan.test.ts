import { buildTrackedItem } from "@/test/fixtures/records";

import { planReminders } from "../reminder-plan";

function planItem(overrides, time = "12:00") {
  return planReminders(
    [buildTrackedItem({ reminderEnabled: true, ...overrides })],
    { date: "2027-01-09", time },
    "09:00",
  );
}

const listValues = (plan, name) => plan.reminders.map((reminder) => reminder[name]);

test("plans nothing for an item whose reminder is off", () => {
  expect(planItem({ reminderEnabled: false }).reminders).toEqual([]);
});

test("takes the next three renewals whose fire time is still ahead", () => {
  const plan = planItem({ anchorDate: "2027-01-11", cycleUnit: "week", reminderDaysBefore: 30 });

  expect(listValues(plan, "fireDate")).toEqual(["2027-01-16", "2027-01-23", "2027-01-30"]);
});

test.each([
  ["08:59", "2027-01-11"],
  ["09:00", "2027-02-11"],
])("at %s on the fire date, the first reminder is for %s", (time, expectedDate) => {
  expect(planItem({ anchorDate: "2027-01-11" }, time).reminders[0].date).toBe(expectedDate);
});

test("skips a renewal that is confirmed early", () => {
  expect(listValues(planItem({ confirmedDates: ["2027-01-15"] }), "date")).toEqual([
    "2027-02-15",
    "2027-03-15",
    "2027-04-15",
  ]);
});

const CONTRACT = {
  anchorDate: "2027-06-01",
  cycleUnit: "year",
  trialEndDate: "2027-01-20",
  noticePeriod: { unit: "month", count: 1 },
};

test("adds a trial end and a cancel-by date to the three renewals", () => {
  expect(listValues(planItem(CONTRACT), "date")).toEqual([
    "2027-01-20",
    "2027-05-01",
    "2027-06-01",
    "2028-06-01",
    "2029-06-01",
  ]);
});

test("a cancelled item keeps only its remaining renewals", () => {
  expect(
    listValues(planItem({ ...CONTRACT, status: "cancelled", cancelledFrom: "2028-01-01" }), "date"),
  ).toEqual(["2027-06-01"]);
});

test("a trial end on a due date shares that date's reminder", () => {
  expect(listValues(planItem({ trialEndDate: "2027-01-15" }), "isTrialEnd")).toEqual([
    true,
    false,
    false,
  ]);
});

test("marks an item's last reminder when more renewals follow", () => {
  expect(listValues(planItem(), "isLastBeforeGap")).toEqual([false, false, true]);
});

test("marks no reminder when the item ends with its last one", () => {
  expect(listValues(planItem({ endDate: "2027-03-15" }), "isLastBeforeGap")).toEqual([
    false,
    false,
    false,
  ]);
});

test("is complete through the day before the first omitted reminder", () => {
  expect(planItem().completeThrough).toBe("2027-04-12");
});

test("is complete only through the day before the 65th reminder", () => {
  const items = Array.from({ length: 40 }, () => buildTrackedItem({ reminderEnabled: true }));

  expect(planReminders(items, { date: "2027-01-09", time: "12:00" }, "09:00").completeThrough).toBe(
    "2027-02-12",
  );
});
