import type { CommandContext } from "@/db/commands/command-context";
import { confirmOccurrences } from "@/db/commands/confirmations";
import {
  cancelItem,
  changePrice,
  createItem,
  loadChangeableItem,
  pauseItem,
} from "@/db/commands/items";
import { CATALOGUE } from "@/libs/catalogue/entries";
import { buildProjectedConfirmation } from "@/libs/ledger/confirmations";
import { DEFAULT_ITEM_FIELDS, type ItemFields } from "@/libs/ledger/item-fields";
import { addDays, getPastRange, type LocalDate } from "@/libs/ledger/local-date";
import { listUnconfirmedOfItem, type Occurrence } from "@/libs/ledger/occurrences";
import { compareStrings } from "@/libs/ledger/ordering";
import type { Cycle } from "@/libs/ledger/records";

export interface LedgerSize {
  itemCount: number;
  confirmationCount: number;
}

export const LEDGER_SIZES = {
  household: { itemCount: 40, confirmationCount: 1500 },
  tenfold: { itemCount: 400, confirmationCount: 15_000 },
  largest: { itemCount: 1000, confirmationCount: 50_000 },
} satisfies Record<string, LedgerSize>;

const CYCLES: Cycle[] = [
  ...Array<Cycle>(6).fill({ cycleUnit: "month", cycleCount: 1 }),
  { cycleUnit: "week", cycleCount: 1 },
  { cycleUnit: "week", cycleCount: 2 },
  { cycleUnit: "month", cycleCount: 3 },
  { cycleUnit: "year", cycleCount: 1 },
];
const MEAN_DAYS_PER_OCCURRENCE = 23.6;
const CURRENCIES = ["EUR", "EUR", "EUR", "USD", "GBP"];
const PAYMENT_METHODS = ["Credit card", "Direct debit", null];

/** Returns a Lehmer generator of integers from 0 to `bound` - 1. */
function createRandomInteger(seed: number): (bound: number) => number {
  let state = seed;
  return (bound) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

/** Returns items whose ages are spread evenly up to `maxAgeInDays`. */
export function generateItemFields(
  itemCount: number,
  maxAgeInDays: number,
  today: LocalDate,
  seed: number,
): ItemFields[] {
  const getRandomInteger = createRandomInteger(seed);
  const pickValue = <Value>(values: readonly Value[]): Value =>
    values[getRandomInteger(values.length)];
  return Array.from({ length: itemCount }, (_, index) => {
    const { name, kind, category } = pickValue(CATALOGUE);
    return {
      ...DEFAULT_ITEM_FIELDS,
      ...CYCLES[index % CYCLES.length],
      name: `${name} ${index + 1}`,
      kind,
      category,
      amountMinor: 199 + getRandomInteger(9000),
      currency: pickValue(CURRENCIES),
      paymentMethod: pickValue(PAYMENT_METHODS),
      anchorDate: addDays(
        today,
        -Math.round((maxAgeInDays * (index + 0.5)) / itemCount) - getRandomInteger(7),
      ),
      reminderEnabled: getRandomInteger(2) === 0,
      notes: pickValue(["", "Shared with the rest of the family, and reviewed every spring."]),
    };
  });
}

/** Seeds a ledger of exactly `size` through the app's commands. The latest past dates stay overdue. */
export function seedGeneratedLedger(
  context: CommandContext,
  { itemCount, confirmationCount }: LedgerSize,
  seed: number = 1,
): void {
  const { database, today } = context;
  const maxAgeInDays = (2 * MEAN_DAYS_PER_OCCURRENCE * confirmationCount) / itemCount;

  const pastOccurrences = generateItemFields(itemCount, maxAgeInDays, today, seed).flatMap(
    (fields, index): Occurrence[] => {
      const itemId = createItem(context, { fields, trackingStartDate: null });
      const price = { amountMinor: fields.amountMinor + 100, currency: fields.currency };
      if (index % 3 === 0) changePrice(context, { itemId, date: addDays(today, -200), price });
      if (index % 13 === 0) pauseItem(context, { itemId, date: today });
      const occurrences = listUnconfirmedOfItem(
        loadChangeableItem(database, itemId),
        getPastRange(today),
      );
      if (index % 17 === 0) cancelItem(context, { itemId, date: today });
      return occurrences;
    },
  );

  pastOccurrences.sort((first, second) => compareStrings(first.dueDate, second.dueDate));
  confirmOccurrences(
    context,
    pastOccurrences
      .slice(0, confirmationCount)
      .map((occurrence) => buildProjectedConfirmation(occurrence, "charged")),
  );
}
