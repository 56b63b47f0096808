import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import {
  advanceTime,
  createTestApp,
  fillFields,
  listLabels,
  openTab,
  pressButtons,
  pressElement,
  returnToForeground,
  selectMenuItem,
  waitUntilSettled,
} from "./app-driver";

test("a database that fails to open can be retried, with nothing erased", async () => {
  const app = await createTestApp();
  app.addItem();
  jest.spyOn(app.services, "openDatabase").mockRejectedValueOnce(new Error("database is locked"));
  await app.launchApp();

  await pressButtons("Try again");

  expect(screen.getByText("Music")).toBeOnTheScreen();
});

test("data from a newer version asks for an update", async () => {
  const app = await createTestApp();
  app.database.run(sql`update __drizzle_migrations set created_at = created_at + 1`);

  await app.launchApp();

  expect(screen.getByText("Update Duedot to continue")).toBeOnTheScreen();
});

describe("a renewal due on April 26 in Shanghai", () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp("2026-04-26T23:59", "Asia/Shanghai");
    app.addItem({ anchorDate: "2026-04-26" });
    await app.launchApp();
  });

  test("becomes overdue at local midnight", async () => {
    app.clock.localTime = "2026-04-27T00:00";

    await advanceTime(60_000);
    await waitUntilSettled();

    expect(listLabels(/overdue$/)).toHaveLength(1);
  });

  test("is overdue on return to the foreground at 01:00", async () => {
    app.clock.localTime = "2026-04-27T01:00";

    await returnToForeground();

    expect(listLabels(/overdue$/)).toHaveLength(1);
  });
});

test("the appearance setting reaches the native controls", async () => {
  const app = await createTestApp();
  await app.launchApp("/settings");

  await selectMenuItem("Appearance, System", "Dark");

  expect(app.services.device.setAppearance).toHaveBeenLastCalledWith("dark");
});

test("the default currency applies to a new item", async () => {
  const app = await createTestApp();
  await app.launchApp("/settings");

  await pressButtons("Default currency, USD");
  await fillFields({ "Search currencies": "chf" });
  await pressElement("radio", /Swiss Franc/);
  await openTab("/");
  await pressButtons("Add");

  expect(screen.getByRole("button", { name: "Currency, CHF" })).toBeOnTheScreen();
});
