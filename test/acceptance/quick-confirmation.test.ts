import { fireEvent, screen } from "@testing-library/react-native";

import { SAMPLE_LEDGERS } from "@/dev/sample/sample-ledgers";

import { createTestApp, pressButtons, pressElement, waitUntilSettled } from "./app-driver";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe("one overdue row", () => {
  beforeEach(() => {
    app.addItem({ anchorDate: "2027-01-08" });
    return app.launchApp();
  });

  async function performRowAction(actionName) {
    await fireEvent(screen.getByRole("button", { name: /overdue$/ }), "accessibilityAction", {
      nativeEvent: { actionName },
    });
    await waitUntilSettled();
  }

  test.each([
    ["charged", 1000],
    ["not_charged", null],
  ])("is recorded as %s by its accessibility action", async (outcome, actualAmountMinor) => {
    await performRowAction(outcome);

    expect(app.loadData().confirmations).toMatchObject([
      { outcome, actualAmountMinor, actualDate: "2027-01-08" },
    ]);
  });

  test("records Undo as a reversal", async () => {
    await performRowAction("charged");

    await fireEvent.press(screen.getByText("Undo"));
    await waitUntilSettled();

    expect(app.loadData().confirmations).toMatchObject([{ reversalReason: "Undone" }]);
  });

  test("stores no amount when the form says not charged", async () => {
    await pressButtons(/overdue$/);

    await pressElement("radio", "Not charged");
    await pressButtons("Confirm not charged");

    expect(app.loadData().confirmations).toMatchObject([
      { outcome: "not_charged", actualAmountMinor: null },
    ]);
  });
});

describe("a backlog of 160 renewals", () => {
  beforeEach(async () => {
    app.runCommand(SAMPLE_LEDGERS.backlog.seedLedger);
    await app.launchApp();
    await pressButtons("Review all");
  });

  test("is confirmed at once, each with its own record and history event", async () => {
    await pressButtons("Select all", "Confirm 160 as charged");

    const { confirmations, historyEvents } = app.loadData();
    expect([
      confirmations.length,
      historyEvents.filter(({ type }) => type === "confirmed").length,
    ]).toEqual([160, 160]);
  });

  test("confirms only the selected rows", async () => {
    await pressElement("checkbox", /^Netflix, May 14, 2025/);

    await pressButtons("Confirm as not charged");

    expect(app.loadData().confirmations).toMatchObject([
      { dueDate: "2025-05-14", outcome: "not_charged" },
    ]);
  });
});
