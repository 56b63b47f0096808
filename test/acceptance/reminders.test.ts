import { screen } from "@testing-library/react-native";

import { listFailures } from "@/db/failures";
import { updateSettings } from "@/db/settings";

import {
  createTestApp,
  fillFields,
  performAction,
  pressButtons,
  pressElement,
  returnToForeground,
} from "./app-driver";

let app;
let scheduler;

beforeEach(async () => {
  app = await createTestApp();
  scheduler = app.services.scheduler;
});

describe("reminders off by default", () => {
  beforeEach(async () => {
    await app.launchApp("/edit-item");
    await fillFields({ Name: "Gym", Amount: "30" });
  });

  test("a new item schedules nothing and asks for no permission", async () => {
    await pressButtons("Save");

    expect(scheduler).toMatchObject({ pending: [], promptCount: 0 });
  });

  test("with permission denied, the toggle stays off and a message appears", async () => {
    scheduler.grantsPermission = false;

    await pressElement("switch", "Remind me");
    const { title } = app.services.dialogs.openDialog;
    await app.answerDialog("Not now");

    expect(title).toBe("Notifications are turned off");
    expect(screen.getByRole("switch", { name: "Remind me" })).not.toBeChecked();
  });

  test("an item's toggle offers to turn on both switches", async () => {
    await pressElement("switch", "Remind me");
    await app.answerDialog("Turn on both");
    await pressButtons("Save");

    expect(scheduler.pending).toHaveLength(3);
  });
});

test("the master switch stays off when permission is denied", async () => {
  scheduler.grantsPermission = false;
  await app.launchApp("/settings");

  await pressElement("switch", "Reminders");
  await app.answerDialog("Not now");

  expect(screen.getByRole("switch", { name: "Reminders" })).not.toBeChecked();
});

describe("reminders on", () => {
  let itemId;

  beforeEach(() => {
    scheduler.permission = { granted: true };
    updateSettings(app, { remindersMaster: true });
    itemId = app.addItem({ reminderEnabled: true });
  });

  test("overlapping reschedules leave no duplicates", async () => {
    await app.launchApp();

    await returnToForeground(3);

    expect(scheduler.pending).toHaveLength(3);
  });

  test("a new time of day moves the pending reminders", async () => {
    await app.launchApp("/settings");

    await fillFields({ "Time of day": "18:30" });

    expect(scheduler.pending[0].fireAt).toBe("2027-01-13T17:30:00.000Z");
  });

  test("Settings names the date through which every reminder is scheduled", async () => {
    await app.launchApp("/settings");

    expect(screen.getByText(/scheduled through Apr 12/)).toBeOnTheScreen();
  });

  test("a permission that was revoked in the background shows on return", async () => {
    await app.launchApp("/settings");
    scheduler.permission = { granted: false, canAskAgain: false };

    await returnToForeground();

    expect(screen.getByRole("button", { name: "Permission, Denied" })).toBeOnTheScreen();
  });

  test("a tap opens its renewal", async () => {
    await app.launchApp();

    await performAction(() => scheduler.tapReminder(scheduler.pending[1].id));

    expect(screen.getByText("Due Mon, Feb 15 · €10.00 projected")).toBeOnTheScreen();
  });

  test("a tap that launches the app opens its renewal", async () => {
    scheduler.launchReminderId = `2027-01-15_${itemId}`;

    await app.launchApp();

    expect(screen.getByText("Due Fri, Jan 15 · €10.00 projected")).toBeOnTheScreen();
  });

  test("a tap for a deleted item says so", async () => {
    scheduler.launchReminderId = "2027-01-15_deleted";

    await app.launchApp();

    expect(screen.getByText("This item was deleted")).toBeOnTheScreen();
  });

  describe("a scheduling failure", () => {
    beforeEach(() => {
      scheduler.failsToSchedule = true;
      return app.launchApp();
    });

    test("shows a notice", () => {
      expect(screen.getByText(/reminders couldn’t be scheduled/)).toBeOnTheScreen();
    });

    test("is recorded without ledger values", () => {
      expect(listFailures(app.database)).toEqual([
        {
          at: "2027-01-09T11:00:00.000Z",
          operation: "schedule-reminders",
          errorCode: "ERR_SCHEDULE",
        },
      ]);
    });

    test("does not block a write", async () => {
      await pressButtons(/^Music/, "Confirm €10.00 charged");

      expect(app.loadData().confirmations).toHaveLength(1);
    });
  });
});
