import type { ImportedItem } from "@/libs/formats/import/row-item";
import { buildNewItem } from "@/libs/ledger/item-creation";
import { planCancellation, planPause } from "@/libs/ledger/lifecycle";

import { runTransaction } from "../database";
import { writeChange } from "../write-change";
import type { CommandContext } from "./command-context";
import { loadChangeableItem } from "./items";

/** Adds all of `importedItems` or none. A paused or cancelled row also gets that history event. */
export function importItems(context: CommandContext, importedItems: ImportedItem[]): void {
  const { database } = context;
  runTransaction(database, () => {
    for (const { pausedFrom, cancelledFrom, ...newItem } of importedItems) {
      const { item, createdEvent } = buildNewItem(context, newItem);
      writeChange(database, { items: [item], historyEvents: [createdEvent] });
      if (pausedFrom !== null) {
        writeChange(
          database,
          planPause(context, loadChangeableItem(database, item.id), pausedFrom),
        );
      }
      if (cancelledFrom !== null) {
        writeChange(
          database,
          planCancellation(context, loadChangeableItem(database, item.id), cancelledFrom),
        );
      }
    }
  });
}
