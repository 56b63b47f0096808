import { useRef, useState, type ReactElement } from "react";

import { useConfirmOccurrences } from "@/components/occurrences/use-confirm-occurrences";
import { Button, TextButton } from "@/components/ui/button";
import { Badge } from "@/components/ui/dot";
import { EmptyState } from "@/components/ui/empty-state";
import { Footnote } from "@/components/ui/group";
import { SectionHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { ItemRow, RowSpacing } from "@/components/ui/item-row";
import { Option } from "@/components/ui/option";
import { ListSheet, Sheet } from "@/components/ui/sheet";
import { loadUpcoming } from "@/db/queries/occurrences";
import { closeScreen } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useSnapshot } from "@/hooks/use-queries";
import { OUTCOME_LABELS } from "@/libs/display/labels";
import { buildProjectedConfirmation } from "@/libs/ledger/confirmations";
import { getOccurrenceKey, type Occurrence } from "@/libs/ledger/occurrences";
import type { Outcome } from "@/libs/ledger/records";

const TITLE = "Review overdue";

interface SelectableRowProps {
  occurrence: Occurrence;
  isSelected: boolean;
  onToggle: () => void;
}

function SelectableRow({
  occurrence: { item, dueDate, price },
  isSelected,
  onToggle,
}: SelectableRowProps): ReactElement {
  const { formatter } = useEnvironment();
  const dateLabel = formatter.formatDate(dueDate);
  const checkbox = isSelected ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="circle-outline" color="secondaryText" />
  );
  return (
    <RowSpacing>
      <Option
        role="checkbox"
        aria-label={`${item.name}, ${dateLabel}, ${formatter.formatMoney(price)} projected`}
        isSelected={isSelected}
        onPress={onToggle}
      >
        <ItemRow
          item={item}
          leading={checkbox}
          subtitle={dateLabel}
          amount={price}
          caption={<Badge label="projected" dot="hollow" />}
        />
      </Option>
    </RowSpacing>
  );
}

export function ReviewSheet(): ReactElement {
  const { formatter } = useEnvironment();
  const { overdue } = useSnapshot(loadUpcoming);
  const confirmOccurrences = useConfirmOccurrences();
  const [selection, setSelection] = useState<ReadonlySet<Occurrence>>(new Set());
  const isSubmittedRef = useRef(false);

  if (overdue.length === 0) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon="check-all"
          title="Nothing is overdue"
          message="Every past renewal has been confirmed."
        />
      </Sheet>
    );
  }

  const toggleOccurrence = (occurrence: Occurrence): void => {
    const nextSelection = new Set(selection);
    if (selection.has(occurrence)) nextSelection.delete(occurrence);
    else nextSelection.add(occurrence);
    setSelection(nextSelection);
  };

  const confirmSelection = async (outcome: Outcome): Promise<void> => {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const confirmations = [...selection].map((occurrence) =>
      buildProjectedConfirmation(occurrence, outcome),
    );
    const message = `${formatter.formatCount(selection.size, "renewal")} confirmed as ${OUTCOME_LABELS[outcome]}`;
    if (await confirmOccurrences(confirmations, message)) closeScreen();
    else isSubmittedRef.current = false;
  };

  const selectedCount = formatter.formatNumber(selection.size);
  const isEmpty = selection.size === 0;
  const selectionAction =
    selection.size === overdue.length
      ? { label: "Select none", onPress: () => setSelection(new Set()) }
      : { label: "Select all", onPress: () => setSelection(new Set(overdue)) };
  const footer = (
    <>
      <Button
        label={isEmpty ? "Confirm as charged" : `Confirm ${selectedCount} as charged`}
        isDisabled={isEmpty}
        onPress={() => confirmSelection("charged")}
      />
      <TextButton
        label="Confirm as not charged"
        isDisabled={isEmpty}
        onPress={() => confirmSelection("not_charged")}
      />
    </>
  );

  return (
    <ListSheet title={TITLE} footer={footer}>
      <Footnote>Each charge is recorded on its due date at the projected amount.</Footnote>
      <SectionHeader
        title={`${selectedCount} of ${formatter.formatNumber(overdue.length)} selected`}
        action={selectionAction}
      />
      {overdue.map((occurrence) => (
        <SelectableRow
          key={getOccurrenceKey(occurrence)}
          occurrence={occurrence}
          isSelected={selection.has(occurrence)}
          onToggle={() => toggleOccurrence(occurrence)}
        />
      ))}
    </ListSheet>
  );
}
