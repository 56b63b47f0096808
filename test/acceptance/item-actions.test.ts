import { screen } from "@testing-library/react-native";

import { createTestApp, fillFields, listLabels, pressButtons, selectMenuItem } from "./app-driver";

beforeEach(async () => {
  const app = await createTestApp();
  await app.launchApp(`/item/${app.addItem()}`);
});

test("a price change applies from its effective date", async () => {
  await pressButtons("Change price");
  await fillFields({ "New amount": "12", "Effective from": "2027-02-01" });
  await pressButtons("Save new price");

  expect(listLabels(/ 15, €/).slice(0, 2)).toEqual([
    "Fri, Jan 15, €10.00",
    "Mon, Feb 15, €12.00, new price",
  ]);
});

test("a cancelled item can only be duplicated or deleted", async () => {
  await pressButtons("Cancel", "Cancel from Jan 9");

  expect(listLabels(/./)).toEqual(["Back", "Duplicate", "Delete"]);
});

test("a resume date before the pause is refused beside its field", async () => {
  await pressButtons("Pause", "Pause from Jan 9", "Resume");

  await fillFields({ "Resume date": "2027-01-08" });

  expect(screen.getByRole("alert")).toHaveTextContent("Choose Jan 9 or a later date.");
});

test.each([
  ["Mus", "That doesn’t match."],
  ["music", "No items yet"],
])("deleting after typing “%s” shows “%s”", async (typedText, expectedText) => {
  await selectMenuItem("More actions", "Delete");

  await fillFields({ "Type “Music” to confirm": typedText });
  await pressButtons("Delete permanently");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
