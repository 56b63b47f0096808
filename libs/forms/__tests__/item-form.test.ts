import { US_LOCALE } from "@/dev/node/services";
import { formatter } from "@/test/fixtures/formatter";
import { buildFields } from "@/test/fixtures/records";

import { createItemFormSchema, toItemFormValues } from "../item-form";

const environment = { locale: US_LOCALE, formatter, today: "2027-01-09" };

function parseForm(changes, fields = buildFields()) {
  const values = { ...toItemFormValues(fields, environment), ...changes };
  return createItemFormSchema(values, environment).safeParse(values);
}

test("an untouched form returns the item's fields", () => {
  const fields = buildFields({
    endDate: "2028-01-15",
    noticePeriod: { unit: "day", count: 30 },
    category: "Audio",
  });

  expect(parseForm({}, fields).data).toEqual(fields);
});

test("a number of payments becomes the date of the last one", () => {
  expect(
    parseForm({ anchorDate: "2026-12-31", endMode: "count", paymentCount: "3" }).data.endDate,
  ).toBe("2027-02-28");
});

test("removes NUL and lone surrogates, and keeps emoji", () => {
  expect(parseForm({ name: " A\0B\uD83D 😀 " }).data.name).toBe("AB 😀");
});

test("counts an emoji as one character", () => {
  expect(parseForm({ name: "😀".repeat(80) }).success).toBe(true);
});

test("ignores invalid text in a hidden field", () => {
  expect(parseForm({ noticeUnit: null, noticeCount: "many" }).success).toBe(true);
});

test.each([
  ["name", { name: "a".repeat(81) }, "Use 80 characters or fewer."],
  ["amount", { amount: "12.99", currency: "JPY" }, "JPY amounts have no decimals."],
  ["cycleCount", { cycleCount: "53" }, "Enter a whole number from 1 to 52."],
  ["cycleCount", { cycleCount: "1.5" }, "Enter a whole number from 1 to 52."],
  [
    "endDate",
    { endMode: "date", endDate: "2027-01-14" },
    "The end date can’t be before the first due date.",
  ],
  ["notes", { notes: "a".repeat(1001) }, "Use 1000 characters or fewer."],
])("reports case %# on %s", (fieldName, changes, message) => {
  expect(parseForm(changes).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
