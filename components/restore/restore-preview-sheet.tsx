import type { ReactElement } from "react";

import { CountTiles } from "@/components/transfer/count-tiles";
import { PreviewRow } from "@/components/transfer/preview-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Footnote } from "@/components/ui/group";
import { SectionHeader } from "@/components/ui/headers";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import type { Choice } from "@/components/ui/option";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { ListSheet } from "@/components/ui/sheet";
import type { RestorePreview } from "@/db/commands/restore";
import { closeScreen } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { describeItemUpdate } from "@/libs/display/item-update";
import { KIND_LABELS } from "@/libs/display/labels";
import { getPriceInForce } from "@/libs/ledger/prices";
import type { ItemTerms } from "@/libs/ledger/records";
import { hasChanges, type RestoreMode } from "@/libs/ledger/restore-plan";

const MODE_CHOICES: Choice<RestoreMode>[] = [
  { value: "merge", label: "Merge" },
  { value: "replace", label: "Replace" },
];

const MODE_TEXTS = {
  merge: {
    explanation:
      "Merge keeps everything on this phone and adds what is new or newer in the backup.",
    buttonLabel: "Merge backup",
  },
  replace: {
    explanation:
      "Replace makes this phone’s ledger the same as the backup. Anything that is not in the backup is removed.",
    buttonLabel: "Replace with backup",
  },
};

interface RestorePreviewSheetProps {
  sheetTitle: string;
  preview: RestorePreview;
  /** Absent when the mode is fixed. */
  onModeChange?: (mode: RestoreMode) => void;
  onContinue: () => void;
}

function PreviewSummary({
  preview: { backup, mode, plan },
  onModeChange,
}: RestorePreviewSheetProps): ReactElement {
  const { formatter } = useEnvironment();
  const countsByLabel = {
    "to add": plan.addedItems.length,
    "to update": plan.updatedItems.length,
    unchanged: plan.unchangedItems.length,
    ...(mode === "replace" && { "to remove": plan.removedItems.length }),
  };
  return (
    <Column gap="md">
      <Notice
        tone="success"
        title="Backup checked"
        message={`Made ${formatter.formatTimestamp(backup.exportedAt, "withYear")} · checksum matches`}
      />
      {onModeChange && (
        <SegmentedControl
          label="Restore mode"
          choices={MODE_CHOICES}
          value={mode}
          onChange={onModeChange}
        />
      )}
      <Footnote>{MODE_TEXTS[mode].explanation}</Footnote>
      <CountTiles countsByLabel={countsByLabel} />
    </Column>
  );
}

export function RestorePreviewSheet(props: RestorePreviewSheetProps): ReactElement {
  const { today, formatter } = useEnvironment();
  const { mode, plan } = props.preview;
  const footer = hasChanges(plan) ? (
    <Button label={MODE_TEXTS[mode].buttonLabel} onPress={props.onContinue} />
  ) : (
    <Button label="Done" onPress={closeScreen} />
  );

  const renderItem = (terms: ItemTerms): ReactElement => (
    <PreviewRow
      key={terms.item.id}
      item={terms.item}
      subtitle={KIND_LABELS[terms.item.kind]}
      price={getPriceInForce(terms, today)}
    />
  );

  return (
    <ListSheet title={props.sheetTitle} header={<PreviewSummary {...props} />} footer={footer}>
      {!hasChanges(plan) && (
        <EmptyState
          icon="check-all"
          title="Nothing to change"
          message="This phone already has everything in the backup."
        />
      )}

      {plan.removedItems.length > 0 && <SectionHeader title="To remove" />}
      {plan.removedItems.map(renderItem)}

      {plan.addedItems.length > 0 && <SectionHeader title="To add" />}
      {plan.addedItems.map(renderItem)}

      {plan.updatedItems.length > 0 && <SectionHeader title="To update" />}
      {plan.updatedItems.map((update) => (
        <PreviewRow
          key={update.terms.item.id}
          item={update.terms.item}
          subtitle={describeItemUpdate(update, today, formatter)}
        />
      ))}

      {plan.duplicates.length > 0 && (
        <SectionHeader title="Confirmed twice" detail="counted once" />
      )}
      {plan.duplicates.map(({ item, confirmation }) => (
        <PreviewRow
          key={confirmation.id}
          item={item}
          subtitle={`${formatter.formatDate(confirmation.dueDate)}: the earlier record will be reversed`}
        />
      ))}

      {plan.unchangedItems.length > 0 && <SectionHeader title="Unchanged" />}
      {plan.unchangedItems.map(renderItem)}
    </ListSheet>
  );
}
