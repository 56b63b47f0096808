import { fireEvent, screen } from "@testing-library/react-native";

import { pauseItem } from "@/db/commands/items";

import {
  createTestApp,
  fillFields,
  listLabels,
  pressButtons,
  pressElement,
  selectMenuItem,
  waitUntilSettled,
} from "./app-driver";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe("a new item", () => {
  beforeEach(() => app.launchApp("/edit-item"));

  test("shows a message beside bad input and keeps what was typed", async () => {
    await fillFields({ Name: "Gym", Amount: "12.499" });

    await pressButtons("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("USD amounts have up to 2 decimals.");
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12.499");
  });

  test("is saved once by a double tap", async () => {
    await fillFields({ Name: "Gym", Amount: "30" });
    const saveButton = screen.getByRole("button", { name: "Save" });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await waitUntilSettled();

    expect(app.loadData().items).toHaveLength(1);
  });

  test("reports a failed write and stays in the form", async () => {
    app.injectWriteFailure("historyEvents");
    await fillFields({ Name: "Gym", Amount: "30" });

    await pressButtons("Save");

    expect(screen.getByText("That couldn’t be saved. Nothing was changed.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym");
  });

  test.each([
    ["Keep editing", "New item"],
    ["Discard", "No items yet"],
  ])("closed with unsaved input, then “%s”, shows “%s”", async (answer, expectedText) => {
    await fillFields({ Name: "Gym" });

    await pressButtons("Close");
    await app.answerDialog(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("takes its name, kind and category from a suggestion", async () => {
    await fillFields({ Name: "elec" });

    await pressButtons("Use suggestion Electricity");
    await fillFields({ Amount: "80" });
    await pressButtons("Save");

    expect(app.loadData().items).toMatchObject([
      { name: "Electricity", kind: "bill", category: "Utilities", anchorDate: "2027-01-09" },
    ]);
  });

  test("keeps the typed amount when the currency changes", async () => {
    await fillFields({ Name: "Comics", Amount: "1500" });

    await pressButtons("Currency, USD");
    await fillFields({ "Search currencies": "yen" });
    await pressElement("radio", /Japanese Yen/);
    await pressButtons("Save");

    expect(app.loadData().items).toMatchObject([{ amountMinor: 1500, currency: "JPY" }]);
  });

  test.each([
    ["Start from the next renewal", 0],
    ["Include 2 past renewals", 2],
  ])("with two past dates, “%s” leaves %i overdue", async (answer, expectedCount) => {
    await fillFields({ Name: "Gym", Amount: "30", "First due date": "2026-11-20" });

    await pressButtons("Save");
    await app.answerDialog(answer);

    expect(screen.getByText("Next 5 projected")).toBeOnTheScreen();
    expect(listLabels(/overdue$/)).toHaveLength(expectedCount);
  });

  test("moves the first due date to the trial end", async () => {
    await pressElement("switch", "Free trial");
    await fillFields({ "Trial ends": "2027-02-08" });

    expect(screen.getByLabelText("First due date")).toHaveDisplayValue("2027-02-08");
  });

  test("keeps a first due date that the user chose before the trial end", async () => {
    await fillFields({ "First due date": "2027-03-01" });

    await pressElement("switch", "Free trial");

    expect(screen.getByLabelText("First due date")).toHaveDisplayValue("2027-03-01");
  });

  test("with a notice period shows its cancel-by date in Item Detail", async () => {
    await fillFields({ Name: "Gym", Amount: "30", "First due date": "2027-03-31" });

    await pressButtons("More options");
    await selectMenuItem(/^Notice period/, "In months");
    await pressButtons("Save");

    expect(screen.getByText("Cancel-by date Feb 28")).toBeOnTheScreen();
  });
});

test("editing the amount of an item without a past asks nothing and replaces it", async () => {
  await app.launchApp(`/edit-item?itemId=${app.addItem()}`);

  await fillFields({ Amount: "12" });
  await pressButtons("Save");

  expect(app.loadData()).toMatchObject({ items: [{ amountMinor: 1200 }], priceSegments: [] });
});

test("editing the amount of an item with a past asks when the change applies", async () => {
  await app.launchApp(`/item/${app.addItem({ anchorDate: "2027-01-08" })}`);

  await pressButtons("Edit");
  await fillFields({ Amount: "12" });
  await pressButtons("Save");
  await app.answerDialog("From today on");

  expect(screen.getByText("Price changed from €10.00 to €12.00, from Jan 9")).toBeOnTheScreen();
});

test("a duplicate starts after the original's past and confirmed dates", async () => {
  const itemId = app.addItem({ anchorDate: "2026-03-09" });
  app.confirmDate(itemId, "2027-01-09");
  await app.launchApp(`/item/${itemId}`);

  await selectMenuItem("More actions", "Duplicate");
  await pressButtons("Save");

  expect(app.loadData().items.filter(({ id }) => id !== itemId)).toMatchObject([
    { anchorDate: "2026-03-09", trackingStartDate: "2027-01-10" },
  ]);
});

test("a first due date after the end date is refused in a toast and beside the end date", async () => {
  await app.launchApp(`/edit-item?itemId=${app.addItem({ endDate: "2027-06-30" })}`);

  await fillFields({ "First due date": "2027-07-01" });
  await pressButtons("Save");

  expect(screen.getAllByText("The end date can’t be before the first due date.")).toHaveLength(2);
});

test("the date preview of a paused item stops at its pause", async () => {
  const itemId = app.addItem();
  app.runCommand(pauseItem, { itemId, date: "2027-02-01" });

  await app.launchApp(`/edit-item?itemId=${itemId}`);

  expect(screen.getByText("Projected: Jan 15")).toBeOnTheScreen();
});

test("the date preview of an unchanged schedule begins at its tracking start", async () => {
  await app.launchApp(`/edit-item?itemId=${app.addItem({ trackingStartDate: "2027-03-15" })}`);

  expect(screen.getByText("Projected: Mar 15 · Apr 15 · May 15")).toBeOnTheScreen();
});

test("converting a trial to paid projects renewals after its end", async () => {
  await app.launchApp(`/item/${app.addItem({ kind: "trial", trialEndDate: "2027-01-15" })}`);

  await pressButtons("Convert to paid", "Save");

  expect(screen.getByText("Next 5 projected")).toBeOnTheScreen();
});
