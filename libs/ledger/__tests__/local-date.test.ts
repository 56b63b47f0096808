import {
  addMonths,
  fromDayNumber,
  getMonthRange,
  getWeekday,
  isLocalDate,
  toDayNumber,
} from "../local-date";

test("converts every day number from 1970 to 2100 as the UTC calendar does", () => {
  const dayNumbers = Array.from({ length: 47_847 }, (_, dayNumber) => dayNumber);

  const mismatches = dayNumbers.filter((dayNumber) => {
    const expectedDate = new Date(dayNumber * 86_400_000).toISOString().slice(0, 10);
    return fromDayNumber(dayNumber) !== expectedDate || toDayNumber(expectedDate) !== dayNumber;
  });

  expect(mismatches).toEqual([]);
});

test.each(["1970-01-01", "2028-02-29", "2100-12-31"])("accepts %s", (text) => {
  expect(isLocalDate(text)).toBe(true);
});

test.each([
  "1969-12-31",
  "2101-01-01",
  "2027-02-29",
  "2100-02-29",
  "2027-13-01",
  "2027-01-00",
  "2027/01/31",
  "2027-1-5",
])("rejects %s", (text) => {
  expect(isLocalDate(text)).toBe(false);
});

test("clamps the day when subtracting months", () => {
  expect(addMonths("2027-03-31", -1)).toBe("2027-02-28");
});

test("ends February on the 29th in a leap year", () => {
  expect(getMonthRange("2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test("numbers Sunday as weekday 0", () => {
  expect(getWeekday("2027-01-10")).toBe(0);
});
