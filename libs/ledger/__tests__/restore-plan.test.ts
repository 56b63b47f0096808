import {
  buildConfirmation,
  buildHistoryEvent,
  buildItem,
  buildLedgerData,
} from "@/test/fixtures/records";

import { hasChanges, planRestore } from "../restore-plan";

test("counts an item as updated when only one of its records is new", () => {
  const plan = planRestore(
    buildLedgerData(),
    buildLedgerData({ confirmations: [buildConfirmation()] }),
    "merge",
  );

  expect(plan.updatedItems).toMatchObject([
    { confirmationCounts: { added: 1, changed: 0, removed: 0 } },
  ]);
});

test.each([
  ["merge", 0],
  ["replace", 1],
])("%s removes %i items that the backup lacks", (mode, expectedCount) => {
  expect(
    planRestore(buildLedgerData(), buildLedgerData({ items: [buildItem({ id: "other" })] }), mode)
      .removedItems,
  ).toHaveLength(expectedCount);
});

test("key order inside a payload is not a change", () => {
  const buildData = (payload) =>
    buildLedgerData({ historyEvents: [buildHistoryEvent({ payload })] });

  expect(
    hasChanges(planRestore(buildData({ a: 1, b: 2 }), buildData({ b: 2, a: 1 }), "replace")),
  ).toBe(false);
});

test("lists a renewal that both sides confirmed", () => {
  const buildData = (id) => buildLedgerData({ confirmations: [buildConfirmation({ id })] });

  expect(planRestore(buildData("a"), buildData("b"), "merge").duplicates).toMatchObject([
    { item: { name: "Music" }, confirmation: { id: "a" } },
  ]);
});
