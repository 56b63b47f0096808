import { router } from "expo-router";
import type { ReactElement } from "react";

import { ItemHeading } from "@/components/ui/item-heading";
import { Notice } from "@/components/ui/notice";
import { TypedConfirmationSheet } from "@/components/ui/typed-confirmation-sheet";
import { deleteItem } from "@/db/commands/items";
import { showToast } from "@/hooks/show-toast";
import { useCommand } from "@/hooks/use-command";
import { useEnvironment } from "@/hooks/use-environment";

import type { ItemSheetProps } from "./item-sheet-route";

export function DeleteItemSheet({
  trackedItem: { item, confirmedDates },
}: ItemSheetProps): ReactElement {
  const { formatter } = useEnvironment();
  const runCommand = useCommand("delete-item", deleteItem);
  const message =
    confirmedDates.size > 0
      ? `The item, its history and its ${formatter.formatCount(confirmedDates.size, "confirmation")} are removed, and no longer count in your totals.`
      : "The item and its history are removed.";

  const confirmDeletion = async (): Promise<boolean> => {
    if (!(await runCommand(item.id)).ok) return false;
    router.dismissAll();
    showToast("success", `${item.name} deleted`);
    return true;
  };

  return (
    <TypedConfirmationSheet
      title="Delete item"
      expectedText={item.name}
      submitLabel="Delete permanently"
      onConfirm={confirmDeletion}
    >
      <ItemHeading item={item} />
      <Notice tone="warning" title="This can’t be undone" message={message} />
    </TypedConfirmationSheet>
  );
}
