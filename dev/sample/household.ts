import type { CommandContext } from "@/db/commands/command-context";
import { reverseConfirmations } from "@/db/commands/confirmations";
import { cancelItem, changePrice, pauseItem, resumeItem } from "@/db/commands/items";
import type { NewConfirmation } from "@/libs/ledger/confirmations";
import { addDays, addMonths, getMonth, type LocalDate } from "@/libs/ledger/local-date";

import {
  addSampleItem,
  backdateContext,
  confirmChargesBefore,
  type SampleItem,
} from "./sample-builder";

/** Fifteen items in three currencies, with a year of history and every status. */
export function seedHousehold(context: CommandContext): void {
  const { today } = context;
  const getDate = (dayOffset: number): LocalDate => addDays(today, dayOffset);
  const getContext = (dayOffset: number): CommandContext =>
    backdateContext(context, getDate(dayOffset));
  const addItem = (item: SampleItem): string =>
    addSampleItem(context, { ageInMonths: 13, paymentMethod: "Credit card", ...item });
  const directDebit = { paymentMethod: "Direct debit" };

  const netflixId = addItem({
    name: "Netflix",
    amountMinor: 1199,
    dueInDays: 2,
    reminderEnabled: true,
  });
  const electricityId = addItem({
    name: "Electricity",
    amountMinor: 8650,
    dueInDays: -3,
    ...directDebit,
  });
  const gymId = addItem({
    name: "Climbing gym",
    amountMinor: 5800,
    dueInDays: 15,
    notes: "Includes shoe hire.",
    ...directDebit,
  });
  const audibleId = addItem({ name: "Audible", amountMinor: 799, currency: "GBP", dueInDays: 11 });
  const mubiId = addItem({ name: "MUBI", amountMinor: 1399, dueInDays: 20 });
  addItem({ name: "Spotify", amountMinor: 1199, dueInDays: 7 });
  addItem({ name: "Notion", amountMinor: 1200, currency: "USD", dueInDays: 9 });
  addItem({ name: "Broadband", amountMinor: 3999, dueInDays: 14, ...directDebit });
  addItem({ name: "iCloud+", amountMinor: 299, dueInDays: -7 });
  addItem({
    name: "Phone",
    amountMinor: 2400,
    dueInDays: -5,
    endDate: addMonths(today, 10),
    ...directDebit,
  });
  addItem({
    name: "Veg box",
    amountMinor: 2450,
    dueInDays: 0,
    cycleUnit: "week",
    cycleCount: 2,
    paymentMethod: "Debit card",
  });
  addItem({
    name: "The Guardian",
    amountMinor: 3600,
    currency: "GBP",
    dueInDays: 40,
    ageInMonths: 12,
    cycleCount: 3,
  });
  addItem({
    name: "1Password",
    amountMinor: 5988,
    currency: "USD",
    dueInDays: 240,
    ageInMonths: 12,
    cycleUnit: "year",
  });
  addItem({
    name: "Home insurance",
    amountMinor: 21400,
    dueInDays: 52,
    ageInMonths: 12,
    cycleUnit: "year",
    noticePeriod: { unit: "month", count: 1 },
    ...directDebit,
  });
  addItem({
    name: "Duolingo",
    amountMinor: 1299,
    currency: "USD",
    dueInDays: 4,
    ageInMonths: 0,
    trialEndDate: getDate(4),
    reminderEnabled: true,
  });

  changePrice(getContext(-200), {
    itemId: netflixId,
    date: getDate(-190),
    price: { amountMinor: 1399, currency: "EUR" },
  });
  changePrice(getContext(-6), {
    itemId: netflixId,
    date: getDate(50),
    price: { amountMinor: 1599, currency: "EUR" },
  });
  pauseItem(getContext(-180), { itemId: gymId, date: getDate(-180) });
  resumeItem(getContext(-120), { itemId: gymId, date: getDate(-120) });
  pauseItem(getContext(-70), { itemId: audibleId, date: getDate(-70) });
  cancelItem(getContext(-95), { itemId: mubiId, date: getDate(-95) });

  // Electricity costs most in January and least in July.
  const varyElectricity = (confirmation: NewConfirmation): NewConfirmation =>
    confirmation.itemId === electricityId
      ? {
          ...confirmation,
          actualAmountMinor: 6840 + 415 * Math.abs(getMonth(confirmation.dueDate) - 7),
        }
      : confirmation;
  const confirmationIds = confirmChargesBefore(context, getDate(-60), varyElectricity).slice(-1);
  reverseConfirmations(getContext(-60), { confirmationIds, reason: "Entered the wrong amount" });
  confirmChargesBefore(context, getDate(-3), varyElectricity);
}
