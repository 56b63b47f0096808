import { useState, type ReactElement } from "react";

import {
  DoneSheet,
  MessageSheet,
  RejectionSheet,
  WorkingSheet,
} from "@/components/transfer/message-sheet";
import { useEnvironment } from "@/hooks/use-environment";
import { useRestore, type RestoreSource } from "@/hooks/use-restore";
import type { Formatter } from "@/libs/display/formatter";
import type { RestorePlan } from "@/libs/ledger/restore-plan";

import { RestorePreviewSheet } from "./restore-preview-sheet";

const SOURCE_TEXTS = {
  "picked-file": {
    sheetTitle: "Restore",
    title: "Restore a backup",
    message:
      "Choose a JSON backup from this phone or another. You will see what it changes before anything is saved.",
    loadLabel: "Choose a file",
    retryLabel: "Choose another file",
  },
  "recovery-copy": {
    sheetTitle: "Undo last restore",
    title: "Go back to before the restore",
    message:
      "Duedot saved a recovery copy just before your last restore. Going back to it also removes anything you have entered since.",
    loadLabel: "Preview changes",
    retryLabel: "Try again",
  },
};

function describeCounts(plan: RestorePlan, formatter: Formatter): string {
  const itemsByVerb = {
    added: plan.addedItems,
    updated: plan.updatedItems,
    removed: plan.removedItems,
  };
  return Object.entries(itemsByVerb)
    .filter(([, items]) => items.length > 0)
    .map(([verb, items]) => `${formatter.formatCount(items.length, "item")} ${verb}`)
    .join(", ");
}

export function RestoreSheet({ source }: { source: RestoreSource }): ReactElement {
  const { formatter } = useEnvironment();
  const { stepLabel, rejection, preview, isDone, loadFile, showPreview, confirmRestore } =
    useRestore(source);
  const [isConfirming, setIsConfirming] = useState(false);
  const { sheetTitle, title, message, loadLabel, retryLabel } = SOURCE_TEXTS[source];

  if (stepLabel) return <WorkingSheet sheetTitle={sheetTitle} stepLabel={stepLabel} />;
  if (rejection) {
    return (
      <RejectionSheet
        sheetTitle={sheetTitle}
        rejection={rejection}
        retryAction={{ label: retryLabel, onPress: loadFile }}
      />
    );
  }
  if (!preview) {
    return (
      <MessageSheet
        sheetTitle={sheetTitle}
        icon="history"
        title={title}
        message={message}
        primaryButton={{ label: loadLabel, onPress: loadFile }}
      />
    );
  }

  const countsText = describeCounts(preview.plan, formatter);
  if (isDone) {
    return (
      <DoneSheet
        sheetTitle={sheetTitle}
        title="Ledger restored"
        message={`${countsText}. You can undo this in Settings.`}
      />
    );
  }

  if (isConfirming) {
    const isReplace = preview.mode === "replace";
    return (
      <MessageSheet
        sheetTitle={sheetTitle}
        icon={isReplace ? "alert" : "call-merge"}
        iconColor={isReplace ? "overdue" : "accent"}
        title={isReplace ? "Replace your ledger?" : "Merge this backup?"}
        message={`The result: ${countsText}. A recovery copy is saved first, so you can undo this in Settings.`}
        primaryButton={{
          label: isReplace ? "Replace now" : "Merge now",
          variant: isReplace ? "destructive" : "primary",
          onPress: () => confirmRestore(preview),
        }}
        secondaryAction={{ label: "Back to preview", onPress: () => setIsConfirming(false) }}
      />
    );
  }
  return (
    <RestorePreviewSheet
      sheetTitle={sheetTitle}
      preview={preview}
      onModeChange={
        source === "picked-file" ? (mode) => showPreview(preview.backup, mode) : undefined
      }
      onContinue={() => setIsConfirming(true)}
    />
  );
}
