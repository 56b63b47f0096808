import { buildTrackedItem } from "@/test/fixtures/records";

import { buildOccurrence, getOccurrenceState } from "../occurrences";

test.each([
  ["2027-01-08", "overdue"],
  ["2027-01-09", "projected"],
])("on January 9, an unconfirmed occurrence on %s is %s", (dueDate, expectedState) => {
  expect(getOccurrenceState(buildOccurrence(buildTrackedItem(), dueDate), "2027-01-09")).toBe(
    expectedState,
  );
});
