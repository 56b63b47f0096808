import { buildFields, buildSpan, buildTrackedItem, TIMESTAMP } from "@/test/fixtures/records";

import { buildItemCopy } from "../item-copy";
import { requiresEditScope } from "../item-edit";
import { planResume } from "../lifecycle";
import { previewResume } from "../resume-preview";

const TODAY = "2027-01-09";

function buildPausedItem(...pauseDates) {
  return buildTrackedItem({
    status: "paused",
    pausedFrom: pauseDates[0],
    pauseSpans: pauseDates.map((from) => buildSpan({ from })),
  });
}

test("a resume closes every open span, and none before its start", () => {
  const context = { now: TIMESTAMP, createId: () => "id" };

  const { pauseSpans } = planResume(
    context,
    buildPausedItem("2027-02-01", "2027-05-01"),
    "2027-03-01",
  );

  expect(pauseSpans).toMatchObject([{ to: "2027-03-01" }, { to: "2027-05-01" }]);
});

test("the resume preview does not skip a renewal on the resume date", () => {
  expect(previewResume(buildPausedItem("2027-02-01"), "2027-03-15")).toMatchObject({
    skipped: [{ dueDate: "2027-02-15" }],
    nextOccurrence: { dueDate: "2027-03-15" },
  });
});

test.each([
  ["2027-01-08", null],
  [TODAY, TODAY],
])("a duplicate of an item that ends on %s ends on %s", (endDate, expectedDate) => {
  expect(buildItemCopy(buildTrackedItem({ endDate }), TODAY).fields.endDate).toBe(expectedDate);
});

test("an early confirmation alone makes a change of terms ask for its scope", () => {
  const target = buildTrackedItem({ confirmedDates: ["2027-01-15"] });

  expect(requiresEditScope(target, buildFields({ amountMinor: 1 }), TODAY)).toBe(true);
});
