import {
  dragHorizontally,
  fillFields,
  getButton,
  pressButtons,
  scrollDown,
  selectOption,
  toggleSwitch,
} from "../e2e/preview";

export const TAB_STATES = {
  "app-database-failure": {
    simulations: ["database-failure"],
    expectedText: "Your ledger couldn’t be opened",
  },
  "app-newer-version": {
    simulations: ["newer-database"],
    expectedText: "Update Duedot to continue",
  },
  "app-render-error": { simulations: ["render-error"], expectedText: "Something went wrong" },
  "app-unknown-route": { path: "/nowhere", expectedText: "This page doesn’t exist" },
  "app-deleted-item": { path: "/item/deleted", expectedText: "This item was deleted" },

  upcoming: { expectedText: "Trials ending soon" },
  "upcoming-no-items": { ledger: "empty", expectedText: "No items yet" },
  "upcoming-nothing-due": { ledger: "nothing-due", expectedText: "Next is Domain" },
  "upcoming-backlog-one-currency": { ledger: "backlog", expectedText: "EUR · 8 renewals" },
  "upcoming-five-currencies": { ledger: "extremes", expectedText: "KWD · 1 renewal" },
  "upcoming-swipe": {
    expectedText: "Charged",
    reachState: (page) => dragHorizontally(page, getButton(page, /overdue$/), 140),
  },
  "upcoming-undo": {
    expectedText: "Undo",
    reachState: (page) => pressButtons(page, /overdue$/, /^Confirm .* charged$/),
  },
  "upcoming-review": {
    ledger: "backlog",
    expectedText: "160 of 160 selected",
    reachState: (page) => pressButtons(page, "Review all", "Select all"),
  },

  calendar: {
    path: "/calendar",
    expectedText: "in 2 days",
    reachState: (page) => selectOption(page, /June 18/),
  },
  "calendar-empty-day": {
    path: "/calendar",
    expectedText: "Nothing due on this day",
    reachState: (page) => selectOption(page, /June 17/),
  },
  "calendar-empty-month": {
    ledger: "empty",
    path: "/calendar",
    expectedText: "Nothing due in June",
  },
  "calendar-crowded-mixed-day": {
    ledger: "extremes",
    path: "/calendar",
    expectedText: "yesterday",
    reachState: (page) => selectOption(page, /2 confirmed/),
  },
  "calendar-six-weeks-today-button": {
    path: "/calendar",
    expectedText: "Today",
    reachState: (page) => pressButtons(page, "Previous month"),
  },

  items: { path: "/items", expectedText: "All 15" },
  "items-none": { ledger: "empty", path: "/items", expectedText: "No items yet" },
  "items-no-result": {
    path: "/items",
    expectedText: "No results",
    reachState: (page) => fillFields(page, { "Search items": "zzzz" }),
  },
  "items-empty-filter": {
    ledger: "backlog",
    path: "/items",
    expectedText: "No paused items",
    reachState: (page) => selectOption(page, "Paused"),
  },
  "items-paused-cancelled": {
    path: "/items",
    expectedText: "Cancelled from",
    reachState: (page) => scrollDown(page, 2000),
  },
  "items-ended-extremes": { ledger: "extremes", path: "/items", expectedText: "Ended" },
  "items-sort-menu": {
    path: "/items",
    expectedText: "Next renewal",
    reachState: (page) => pressButtons(page, "Sort"),
  },

  "totals-month": { path: "/totals", expectedText: "Euro" },
  "totals-year": {
    path: "/totals",
    expectedText: "Euro",
    reachState: (page) => selectOption(page, "This year"),
  },
  "totals-touched-bar": {
    path: "/totals",
    expectedText: "€86.50 projected",
    reachState: (page) => selectOption(page, /€86.50 projected/),
  },
  "totals-nothing": { ledger: "empty", path: "/totals", expectedText: "Nothing to total yet" },
  "totals-zero": { ledger: "nothing-due", path: "/totals", expectedText: "Nothing in this period" },
  "totals-custom": {
    path: "/totals",
    expectedText: "From",
    reachState: (page) => selectOption(page, "Custom"),
  },
  "totals-large-figures": {
    ledger: "extremes",
    path: "/totals",
    expectedText: "Euro",
    reachState: (page) => selectOption(page, "This year"),
  },
  "totals-breakdown": {
    path: "/totals",
    expectedText: "Payment method",
    reachState: async (page) => {
      await selectOption(page, "This year");
      await pressButtons(page, "Euro, show breakdown");
    },
  },

  "settings-not-asked-never-backed-up": { path: "/settings", expectedText: "Not asked yet" },
  "settings-allowed": {
    path: "/settings",
    expectedText: "scheduled through",
    reachState: (page) => toggleSwitch(page, "Reminders"),
  },
  "settings-denied": {
    path: "/settings",
    simulations: ["permission-denied"],
    expectedText: "Denied",
  },
  "settings-scheduling-failure": {
    path: "/settings",
    simulations: ["scheduling-failure"],
    expectedText: "Try again",
    reachState: (page) => toggleSwitch(page, "Reminders"),
  },
  "settings-export-failure": {
    path: "/settings",
    simulations: ["export-failure"],
    expectedText: "The export failed",
    reachState: (page) => pressButtons(page, /^Back up \(JSON\)/),
  },
  "settings-general": {
    path: "/settings",
    expectedText: "Erase all data",
    reachState: (page) => scrollDown(page, 2000),
  },
  "settings-about": { path: "/about", expectedText: "Your privacy" },
  "settings-erase": { path: "/erase", expectedText: "Erase everything" },
};
