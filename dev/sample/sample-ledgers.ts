import type { CommandContext } from "@/db/commands/command-context";
import { addDays } from "@/libs/ledger/local-date";
import { MAX_AMOUNT_MINOR } from "@/libs/ledger/money";

import { LEDGER_SIZES, seedGeneratedLedger } from "./generated-ledger";
import { seedHousehold } from "./household";
import { addSampleItem, confirmChargesBefore } from "./sample-builder";

export const LONGEST_NAME =
  "Comprehensive household buildings and contents policy with worldwide cycle cover";

/** Leaves 160 renewals overdue. */
function seedBacklog(context: CommandContext): void {
  ["Netflix", "Spotify", "Water", "Rent", "Gym", "Dropbox", "Phone", "Strava"].forEach(
    (name, index) => {
      addSampleItem(context, {
        name,
        amountMinor: 799 + 650 * index,
        dueInDays: 5 + 2 * index,
        ageInMonths: 20,
      });
    },
  );
}

function seedNothingDue(context: CommandContext): void {
  addSampleItem(context, { name: "Domain", amountMinor: 1800, dueInDays: 75, cycleUnit: "year" });
}

/** The longest name, the largest amounts, five currencies, a crowded day, a trial and an ended item. */
function seedExtremes(context: CommandContext): void {
  const { today } = context;
  addSampleItem(context, {
    name: "Car lease",
    amountMinor: 28_900,
    dueInDays: -40,
    ageInMonths: 3,
    endDate: addDays(today, -35),
  });
  addSampleItem(context, { name: "Water", amountMinor: 4200, dueInDays: -1 });
  addSampleItem(context, { name: "Gas", amountMinor: 463_872, currency: "KWD", dueInDays: -1 });
  confirmChargesBefore(context, today);
  addSampleItem(context, {
    name: LONGEST_NAME,
    amountMinor: MAX_AMOUNT_MINOR,
    dueInDays: -1,
    cycleUnit: "week",
  });
  addSampleItem(context, {
    name: "Rent",
    amountMinor: MAX_AMOUNT_MINOR,
    currency: "IDR",
    dueInDays: -1,
    cycleUnit: "week",
  });
  addSampleItem(context, {
    name: "週刊コミック",
    amountMinor: 1500,
    currency: "JPY",
    dueInDays: -1,
  });
  addSampleItem(context, {
    name: "Headspace",
    kind: "trial",
    amountMinor: 0,
    currency: "USD",
    dueInDays: 0,
    trialEndDate: addDays(today, 6),
  });
}

export const SAMPLE_LEDGERS = {
  empty: { label: "Reset", seedLedger: (): void => {} },
  household: { label: "Load sample", seedLedger: seedHousehold },
  backlog: { label: "160 overdue", seedLedger: seedBacklog },
  "nothing-due": { label: "Nothing due", seedLedger: seedNothingDue },
  extremes: { label: "Extreme values", seedLedger: seedExtremes },
  largest: {
    label: "1,000 items",
    seedLedger: (context: CommandContext): void =>
      seedGeneratedLedger(context, LEDGER_SIZES.largest),
  },
};

export type SampleLedgerName = keyof typeof SAMPLE_LEDGERS;
