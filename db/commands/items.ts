import { eq } from "drizzle-orm";

import { buildNewItem, type NewItem } from "@/libs/ledger/item-creation";
import { planItemEdit, type ItemEdit } from "@/libs/ledger/item-edit";
import { planCancellation, planPause, planResume } from "@/libs/ledger/lifecycle";
import type { LocalDate } from "@/libs/ledger/local-date";
import type { Money } from "@/libs/ledger/money";
import type { TrackedItem } from "@/libs/ledger/occurrences";
import { planPriceChange } from "@/libs/ledger/prices";
import type { LedgerChange } from "@/libs/ledger/write-context";

import { runTransaction, type Database } from "../database";
import { findTrackedItem } from "../queries/items";
import { items } from "../schema";
import { writeChange } from "../write-change";
import type { CommandContext } from "./command-context";

export interface DatedItemCommand {
  itemId: string;
  date: LocalDate;
}

/** Throws if the item does not exist or is cancelled, which is final. */
export function loadChangeableItem(database: Database, itemId: string): TrackedItem {
  const trackedItem = findTrackedItem(database, itemId);
  if (!trackedItem) throw new RangeError(`item ${itemId} does not exist`);
  if (trackedItem.item.status === "cancelled") throw new RangeError(`item ${itemId} is cancelled`);
  return trackedItem;
}

function changeItem(
  { database }: CommandContext,
  itemId: string,
  planChange: (trackedItem: TrackedItem) => LedgerChange,
): void {
  runTransaction(database, () =>
    writeChange(database, planChange(loadChangeableItem(database, itemId))),
  );
}

/** Returns the id of the new item. */
export function createItem(context: CommandContext, newItem: NewItem): string {
  const { item, createdEvent } = buildNewItem(context, newItem);
  runTransaction(context.database, () =>
    writeChange(context.database, { items: [item], historyEvents: [createdEvent] }),
  );
  return item.id;
}

export function editItem(context: CommandContext, edit: ItemEdit & { itemId: string }): void {
  changeItem(context, edit.itemId, (trackedItem) => planItemEdit(context, trackedItem, edit));
}

export function pauseItem(context: CommandContext, { itemId, date }: DatedItemCommand): void {
  changeItem(context, itemId, (terms) => planPause(context, terms, date));
}

export function resumeItem(context: CommandContext, { itemId, date }: DatedItemCommand): void {
  changeItem(context, itemId, (terms) => planResume(context, terms, date));
}

export function cancelItem(context: CommandContext, { itemId, date }: DatedItemCommand): void {
  changeItem(context, itemId, (terms) => planCancellation(context, terms, date));
}

export function changePrice(
  context: CommandContext,
  { itemId, date, price }: DatedItemCommand & { price: Money },
): void {
  changeItem(context, itemId, (terms) => planPriceChange(context, terms, price, date));
}

/** Foreign keys cascade the deletion to every record of the item. */
export function deleteItem({ database }: CommandContext, itemId: string): void {
  database.delete(items).where(eq(items.id, itemId)).run();
}
