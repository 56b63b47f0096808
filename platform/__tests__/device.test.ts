import { device } from "../device";

jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "en-GB", languageCode: "en", regionCode: "DE", currencyCode: null },
  ],
  getCalendars: () => [{ firstWeekday: 1 }],
}));

test("formats for the device's region, not the language's", () => {
  expect(device.getLocale().languageTag).toBe("en-DE");
});

test("converts the first weekday so that Sunday is 0", () => {
  expect(device.getLocale().firstWeekday).toBe(0);
});
