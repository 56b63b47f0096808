import {
  fillFields,
  pressButtons,
  scrollDown,
  selectMenuItem,
  selectOption,
  toggleSwitch,
} from "../e2e/preview";

/** A state that starts in the Item Detail of `itemName`. */
function buildDetailState(itemName, expectedText, continueSteps, ledger = "household") {
  const reachState = async (page) => {
    await fillFields(page, { "Search items": itemName });
    await pressButtons(page, new RegExp(`^${itemName}`));
    await continueSteps?.(page);
  };
  return { ledger, path: "/items", expectedText, reachState };
}

const path = "/edit-item";

export const ITEM_STATES = {
  "editor-new": { path, expectedText: "New item" },
  "editor-suggestions": {
    path,
    expectedText: "Apple Music",
    reachState: (page) => fillFields(page, { Name: "Ap" }),
  },
  "editor-filled": {
    path,
    expectedText: "Days before",
    reachState: async (page) => {
      await fillFields(page, { Name: "Audible", Amount: "9.95", "First due date": "2027-07-31" });
      await toggleSwitch(page, "Remind me");
      await pressButtons(page, "Turn on both");
    },
  },
  "editor-custom-cycle-errors": {
    path,
    expectedText: "Enter a name.",
    reachState: async (page) => {
      await selectOption(page, "Custom");
      await fillFields(page, { Amount: "12.499", "Repeats every": "60" });
      await pressButtons(page, "Save");
    },
  },
  "editor-trial": {
    path,
    expectedText: "Continues as paid",
    reachState: (page) => selectOption(page, "Trial"),
  },
  "editor-currency-search": {
    path,
    expectedText: "Swedish Krona",
    reachState: async (page) => {
      await pressButtons(page, /^Currency/);
      await fillFields(page, { "Search currencies": "kr" });
    },
  },
  "editor-tile": {
    path,
    expectedText: "Match the name",
    reachState: (page) => pressButtons(page, "Change icon and colour"),
  },
  "editor-discard": {
    path,
    expectedText: "Discard changes?",
    reachState: async (page) => {
      await fillFields(page, { Name: "Piano lessons" });
      await pressButtons(page, "Close");
    },
  },
  "editor-permission-denied": {
    path,
    simulations: ["permission-denied"],
    expectedText: "Notifications are turned off",
    reachState: (page) => toggleSwitch(page, "Remind me"),
  },
  "editor-edit-extremes": buildDetailState(
    "Comprehensive",
    "Edit item",
    (page) => pressButtons(page, "Edit"),
    "extremes",
  ),
  "editor-duplicate": buildDetailState("MUBI", "Duplicate item", (page) =>
    pressButtons(page, "Duplicate"),
  ),
  "editor-more-options": buildDetailState("Home insurance", "Next cancel-by date", async (page) => {
    await pressButtons(page, "Edit");
    await page.getByRole("radio", { name: "Direct debit" }).scrollIntoViewIfNeeded();
  }),

  "detail-active": buildDetailState("Netflix", "new price"),
  "detail-awaiting": buildDetailState("Electricity", "Awaiting confirmation"),
  "detail-trial": buildDetailState("Headspace", "Convert to paid", undefined, "extremes"),
  "detail-contract": buildDetailState("Home insurance", "Cancel-by date"),
  "detail-paused": buildDetailState("Audible", "Resume"),
  "detail-cancelled": buildDetailState("MUBI", "Duplicate"),
  "detail-extremes": buildDetailState("Comprehensive", "Next 5 projected", undefined, "extremes"),
  "detail-long-history": buildDetailState("Netflix", "Price changed", (page) =>
    scrollDown(page, 1000),
  ),
  "detail-pause": buildDetailState("Netflix", "Pause date", (page) => pressButtons(page, "Pause")),
  "detail-resume": buildDetailState("Audible", "Resume date", (page) =>
    pressButtons(page, "Resume"),
  ),
  "detail-cancel": buildDetailState("Netflix", "This is final", (page) =>
    pressButtons(page, "Cancel"),
  ),
  "detail-change-price": buildDetailState("Netflix", "New amount", (page) =>
    pressButtons(page, "Change price"),
  ),
  "detail-delete": buildDetailState("Netflix", "Delete permanently", (page) =>
    selectMenuItem(page, "More actions", "Delete"),
  ),

  "confirm-charged": {
    expectedText: "more than projected",
    reachState: async (page) => {
      await pressButtons(page, /overdue$/);
      await fillFields(page, { "Actual amount": "91.20" });
      await page.getByLabel("Actual amount").blur();
    },
  },
  "confirm-not-charged": {
    expectedText: "Nothing was charged",
    reachState: async (page) => {
      await pressButtons(page, /overdue$/);
      await selectOption(page, "Not charged");
    },
  },
  "confirm-early": {
    expectedText: "You are confirming early",
    reachState: (page) => pressButtons(page, /^Duolingo/),
  },
  "confirm-extremes": {
    ledger: "extremes",
    expectedText: "Actual amount",
    reachState: (page) => pressButtons(page, /^Comprehensive/),
  },
  "confirm-recorded": buildDetailState("Electricity", "Confirmed renewal", (page) =>
    pressButtons(page, /· charged/),
  ),
  "confirm-reversal": buildDetailState("Electricity", "Reverse confirmation", async (page) => {
    await pressButtons(page, /· charged/, "Reverse");
    await fillFields(page, { Reason: "Refunded by the supplier" });
  }),
};
