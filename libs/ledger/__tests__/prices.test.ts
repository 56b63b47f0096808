import { buildSegment, buildTrackedItem } from "@/test/fixtures/records";

import { getPriceInForce } from "../prices";

test.each([
  ["2027-07-14", 1000],
  ["2027-07-15", 1200],
])("a segment from July 15 makes the amount on %s %i", (date, amountMinor) => {
  expect(
    getPriceInForce(buildTrackedItem({ priceSegments: [buildSegment()] }), date).amountMinor,
  ).toBe(amountMinor);
});

test.each([
  ["effectiveFrom", { id: "a", effectiveFrom: "2027-08-01", createdAt: "2026-01-01T00:00:00Z" }],
  ["createdAt", { id: "a", createdAt: "2026-12-31T23:00:00-05:00" }],
  ["id", { id: "z" }],
])("the segment with the greater %s applies", (_, overrides) => {
  const priceSegments = [buildSegment({ ...overrides, amountMinor: 1500 }), buildSegment()];

  expect(getPriceInForce(buildTrackedItem({ priceSegments }), "2027-09-01").amountMinor).toBe(1500);
});
