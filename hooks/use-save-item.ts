import { createItem, editItem } from "@/db/commands/items";
import { buildItemCopy } from "@/libs/ledger/item-copy";
import { countPastDates, type NewItem } from "@/libs/ledger/item-creation";
import { isScheduleReplaced, requiresEditScope, type EditScope } from "@/libs/ledger/item-edit";
import type { ItemFields } from "@/libs/ledger/item-fields";
import type { TrackedItem } from "@/libs/ledger/occurrences";
import type { Dialog } from "@/libs/services/dialogs";

import { useCommand } from "./use-command";
import { useEnvironment } from "./use-environment";
import { useServices } from "./use-services";

const SCOPE_DIALOG: Dialog<EditScope> = {
  title: "When does this change apply?",
  message:
    "“From today on” keeps earlier renewals as they were. Neither choice changes what you have confirmed.",
  actions: [
    { label: "From today on", value: "from-today" },
    { label: "Correct a mistake", value: "correction" },
  ],
  cancelLabel: "Keep editing",
};

interface ItemSaver {
  /** Resolves to the new item's id, or to null if nothing was saved. `original` marks a duplicate. */
  saveNewItem: (fields: ItemFields, original: TrackedItem | null) => Promise<string | null>;
  /** Resolves to whether the edit was saved. */
  saveEdit: (fields: ItemFields, target: TrackedItem) => Promise<boolean>;
}

/** Saves the editor's fields, after the questions that the item's past raises. */
export function useSaveItem(): ItemSaver {
  const { dialogs } = useServices();
  const { today, formatter } = useEnvironment();
  const runCreate = useCommand("create-item", createItem);
  const runEdit = useCommand("edit-item", editItem);

  const askAboutPastDates = async (fields: ItemFields): Promise<NewItem | null> => {
    const pastDateCount = countPastDates(fields, today);
    if (pastDateCount < 2) return { fields, trackingStartDate: null };
    return dialogs.showDialog<NewItem>({
      title: "Include past renewals?",
      message: "Past renewals that you include are overdue until you confirm them.",
      actions: [
        { label: "Start from the next renewal", value: { fields, trackingStartDate: today } },
        {
          label: `Include ${formatter.formatCount(pastDateCount, "past renewal")}`,
          value: { fields, trackingStartDate: null },
        },
      ],
      cancelLabel: "Keep editing",
    });
  };

  return {
    saveNewItem: async (fields, original) => {
      // A duplicate with another first due date has a past of its own.
      const sharesPast = original?.item.anchorDate === fields.anchorDate;
      const newItem = sharesPast
        ? { ...buildItemCopy(original, today), fields }
        : await askAboutPastDates(fields);
      if (newItem === null) return null;
      const result = await runCreate(newItem);
      return result.ok ? result.output : null;
    },

    saveEdit: async (fields, target) => {
      const scope = requiresEditScope(target, fields, today)
        ? await dialogs.showDialog(SCOPE_DIALOG)
        : "correction";
      if (scope === null) return false;
      const editedItem = isScheduleReplaced(target, fields, scope)
        ? await askAboutPastDates(fields)
        : { fields, trackingStartDate: null };
      return (
        editedItem !== null && (await runEdit({ ...editedItem, itemId: target.item.id, scope })).ok
      );
    },
  };
}
