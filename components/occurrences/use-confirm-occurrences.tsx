import { toast } from "sonner-native";

import { TextButton } from "@/components/ui/button";
import { confirmOccurrences, reverseConfirmations } from "@/db/commands/confirmations";
import { showToast } from "@/hooks/show-toast";
import { useCommand } from "@/hooks/use-command";
import type { NewConfirmation } from "@/libs/ledger/confirmations";

const UNDO_TOAST_MILLISECONDS = 6000;

/** Returns the function that saves confirmations and offers Undo. It resolves to whether they were saved. */
export function useConfirmOccurrences(): (
  newConfirmations: NewConfirmation[],
  successMessage: string,
) => Promise<boolean> {
  const runConfirmation = useCommand("confirm", confirmOccurrences);
  const runReversal = useCommand("undo-confirmation", reverseConfirmations);

  return async (newConfirmations, successMessage) => {
    const result = await runConfirmation(newConfirmations);
    if (!result.ok) return false;

    let isUndone = false;
    const undoConfirmations = (): void => {
      if (isUndone) return;
      isUndone = true;
      toast.dismiss(toastId);
      void runReversal({ confirmationIds: result.output, reason: "Undone" });
    };
    const toastId = showToast("success", successMessage, {
      duration: UNDO_TOAST_MILLISECONDS,
      action: <TextButton label="Undo" onPress={undoConfirmations} />,
    });
    return true;
  };
}
