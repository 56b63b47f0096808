import { screen } from "@testing-library/react-native";

import {
  createTestApp,
  fillFields,
  listLabels,
  openTab,
  pressButtons,
  pressElement,
} from "./app-driver";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test("empty start: Upcoming shows “No items yet” and no totals", async () => {
  await app.launchApp();

  expect(screen.getByText("No items yet")).toBeOnTheScreen();
  expect(screen.queryByText(/projected/i)).toBeNull();
});

test("month-end clamping: Item Detail reads Jan 31, Feb 28, Mar 31", async () => {
  await app.launchApp();

  await pressButtons("Add");
  await fillFields({ Name: "Rent", Amount: "900", "First due date": "2027-01-31" });
  await pressButtons("Save");

  expect(listLabels(/\$900/).slice(0, 3)).toEqual([
    "Sun, Jan 31, $900.00",
    "Sun, Feb 28, $900.00",
    "Wed, Mar 31, $900.00",
  ]);
});

test("overdue item: a renewal due yesterday appears under Overdue", async () => {
  app.addItem({ anchorDate: "2027-01-08" });

  await app.launchApp();

  expect(screen.getByText("Overdue – awaiting confirmation")).toBeOnTheScreen();
  expect(listLabels(/overdue$/)).toEqual([
    "Music, Subscription, Jan 8, yesterday, €10.00 projected, overdue",
  ]);
});

describe("confirming a charge at 12.49", () => {
  beforeEach(async () => {
    app.addItem({ anchorDate: "2027-01-08" });
    await app.launchApp();
    await pressButtons(/overdue$/);
    await fillFields({ "Actual amount": "12.49" });
    await pressButtons("Confirm €12.49 charged");
  });

  test("removes the row from Overdue", () => {
    expect(listLabels(/^Music/)).toEqual(["Music, Subscription, Mon, Feb 8, €10.00 projected"]);
  });

  test("shows it as confirmed spending in Totals", async () => {
    await openTab("/totals");

    expect(listLabels(/^Confirmed spending/)).toEqual(["Confirmed spending, €12.49, 1 charge"]);
  });

  test("marks its day as confirmed on the Calendar", async () => {
    await openTab("/calendar");

    expect(listLabels(/confirmed/)).toEqual(["Friday, January 8, 1 confirmed"]);
  });
});

describe("reversing a confirmation with a reason", () => {
  beforeEach(async () => {
    const itemId = app.addItem({ anchorDate: "2027-01-08" });
    app.confirmDate(itemId, "2027-01-08");
    await app.launchApp(`/item/${itemId}`);
    await pressButtons(/Jan 8 · charged/, "Reverse");
    await fillFields({ Reason: "Refunded" });
    await pressButtons("Reverse confirmation");
  });

  test("returns the renewal to Overdue", async () => {
    await openTab("/");

    expect(listLabels(/overdue$/)).toHaveLength(1);
  });

  test("adds a reversed event to the history", () => {
    expect(screen.getByText("Reversed the confirmation for Jan 8")).toBeOnTheScreen();
    expect(screen.getByText("Reason: Refunded")).toBeOnTheScreen();
  });
});

test("separate currencies: Totals has one card each and no combined figure", async () => {
  app.addItem({ amountMinor: 1000, currency: "EUR" });
  app.addItem({ amountMinor: 700, currency: "USD" });

  await app.launchApp("/totals");

  expect(listLabels(/^Projected commitments/)).toEqual([
    "Projected commitments, €10.00, 1 renewal",
    "Projected commitments, $7.00, 1 renewal",
  ]);
  expect(screen.queryByText(/17\.00/)).toBeNull();
});

describe("pausing a weekly item for two weeks and resuming it", () => {
  beforeEach(async () => {
    await app.launchApp(`/item/${app.addItem({ anchorDate: "2027-01-11", cycleUnit: "week" })}`);
    await pressButtons("Pause");
    await fillFields({ "Pause date": "2027-01-18" });
    await pressButtons("Pause from Jan 18", "Resume");
    await fillFields({ "Resume date": "2027-02-01" });
    await pressButtons("Resume from Feb 1");
  });

  test("leaves no renewal in the paused span", () => {
    expect(listLabels(/^Mon/).slice(0, 2)).toEqual(["Mon, Jan 11, €10.00", "Mon, Feb 1, €10.00"]);
  });

  test("adds both events to the history", () => {
    expect(screen.getByText("Paused from Jan 18")).toBeOnTheScreen();
    expect(screen.getByText("Resumed from Feb 1")).toBeOnTheScreen();
  });
});

test("Totals steps to the next year", async () => {
  app.addItem({ endDate: "2028-03-15" });
  await app.launchApp("/totals");

  await pressElement("radio", "This year");
  await pressButtons("Next year");

  expect(listLabels(/^Projected commitments/)).toEqual([
    "Projected commitments, €30.00, 3 renewals",
  ]);
});

test("Confirm links to its item", async () => {
  app.addItem();
  await app.launchApp();

  await pressButtons(/^Music/, "View item");

  expect(screen.getByText("Next 5 projected")).toBeOnTheScreen();
});

describe("a tab that is hidden during a write", () => {
  beforeEach(async () => {
    app.addItem({ anchorDate: "2027-01-08" });
    await app.launchApp("/totals");
    await openTab("/");
    await pressButtons(/overdue$/, "Confirm €10.00 charged");
  });

  test("is not recomputed", () => {
    expect(
      screen.getByLabelText("Confirmed spending, €0.00, 0 charges", {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  test("shows the change when it is opened again", async () => {
    await openTab("/totals");

    expect(listLabels(/^Confirmed spending/)).toEqual(["Confirmed spending, €10.00, 1 charge"]);
  });
});
