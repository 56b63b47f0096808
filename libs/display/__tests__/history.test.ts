import { formatter } from "@/test/fixtures/formatter";
import { buildFields } from "@/test/fixtures/records";

import { describeHistoryEvent } from "../history";

test.each([
  [
    "price_changed",
    { amountMinor: 1199, currency: "EUR" },
    { amountMinor: 1399, currency: "EUR", effectiveFrom: "2027-08-18" },
    ["Price changed from €11.99 to €13.99, from Aug 18"],
  ],
  [
    "created",
    null,
    buildFields({ category: "Audio" }),
    ["Added at €10.00 monthly", "Category: Audio"],
  ],
  [
    "edited",
    { endDate: null, notes: "a" },
    { endDate: "2027-06-30", notes: "b" },
    ["End date changed from none to Jun 30", "Notes changed"],
  ],
  [
    "edited",
    { noticePeriod: { unit: "month", count: 3 } },
    { noticePeriod: null },
    ["Notice period changed from 3 months to none"],
  ],
  [
    "confirmed",
    null,
    { dueDate: "2027-01-15", outcome: "not_charged", actualAmountMinor: null, currency: "EUR" },
    ["Confirmed Jan 15 as not charged"],
  ],
])("describes case %#, of type %s", (type, before, after, expectedSentences) => {
  expect(describeHistoryEvent({ type, payload: { before, after } }, formatter)).toEqual(
    expectedSentences,
  );
});

test.each([null, "text", { before: 1 }, { before: {}, after: { currency: "???" } }])(
  "falls back to a title for the payload %j",
  (payload) => {
    expect(describeHistoryEvent({ type: "price_changed", payload }, formatter)).toEqual([
      "Price changed",
    ]);
  },
);
