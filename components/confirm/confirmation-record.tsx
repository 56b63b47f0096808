import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Figure } from "@/components/ui/amount";
import { Button } from "@/components/ui/button";
import { LegendLabel, STATE_DOTS } from "@/components/ui/dot";
import { TextField } from "@/components/ui/fields";
import { ValueRow } from "@/components/ui/form-row";
import { FormSheet } from "@/components/ui/form-sheet";
import { Card, Group } from "@/components/ui/group";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { SecondaryText, Text } from "@/components/ui/text";
import { reverseConfirmations } from "@/db/commands/confirmations";
import { closeScreen } from "@/hooks/navigation";
import { useCommand } from "@/hooks/use-command";
import { useEnvironment } from "@/hooks/use-environment";
import { describeDifference, OUTCOME_LABELS } from "@/libs/display/labels";
import { notesField } from "@/libs/forms/field-schemas";
import { getChargedAmount, type Occurrence } from "@/libs/ledger/occurrences";
import type { Confirmation } from "@/libs/ledger/records";

import { OccurrenceHeading } from "./occurrence-heading";
import { ViewItemButton } from "./view-item-button";

const reversalSchema = z.object({ reason: notesField.min(1, "Enter a reason.") });

interface RecordProps {
  occurrence: Occurrence;
  confirmation: Confirmation;
}

function ReversalForm({ occurrence, confirmation }: RecordProps): ReactElement {
  const form = useForm({ defaultValues: { reason: "" }, resolver: zodResolver(reversalSchema) });
  const runCommand = useCommand("reverse-confirmation", reverseConfirmations);

  const submitReversal = async ({ reason }: { reason: string }): Promise<boolean> => {
    const { ok } = await runCommand({ confirmationIds: [confirmation.id], reason });
    if (ok) closeScreen();
    return ok;
  };

  return (
    <FormSheet
      title="Reverse"
      form={form}
      submitLabel="Reverse confirmation"
      isDestructive
      onSubmit={submitReversal}
    >
      <OccurrenceHeading occurrence={occurrence} />
      <Group
        title="Why are you reversing it?"
        footnote="The record and your reason stay in the item’s history. You can then confirm this renewal again."
      >
        <TextField name="reason" label="Reason" multiline autoFocus />
      </Group>
    </FormSheet>
  );
}

export function ConfirmationRecord({ occurrence, confirmation }: RecordProps): ReactElement {
  const { formatter } = useEnvironment();
  const [isReversing, setIsReversing] = useState(false);
  if (isReversing) return <ReversalForm occurrence={occurrence} confirmation={confirmation} />;

  const chargedAmount = getChargedAmount(confirmation);
  return (
    <Sheet
      title="Confirmed renewal"
      footer={<Button label="Reverse" variant="secondary" onPress={() => setIsReversing(true)} />}
    >
      <OccurrenceHeading occurrence={occurrence} />
      <Card>
        <Column centered gap="xs">
          <LegendLabel {...STATE_DOTS[confirmation.outcome]}>
            Confirmed as {OUTCOME_LABELS[confirmation.outcome]}
          </LegendLabel>
          {chargedAmount ? (
            <Figure money={chargedAmount} variant="figureLarge" />
          ) : (
            <Text variant="figure">No charge</Text>
          )}
          {chargedAmount && (
            <SecondaryText>
              {describeDifference(chargedAmount, occurrence.price, formatter)}
            </SecondaryText>
          )}
        </Column>
      </Card>
      <Group>
        <ValueRow
          label="Actual date"
          value={formatter.formatDate(confirmation.actualDate, "withYear")}
        />
        <ValueRow
          label="Recorded"
          value={formatter.formatTimestamp(confirmation.createdAt, "withYear")}
        />
        {confirmation.notes !== "" && <ValueRow label="Notes" value={confirmation.notes} />}
      </Group>
      <ViewItemButton itemId={confirmation.itemId} />
    </Sheet>
  );
}
