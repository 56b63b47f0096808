import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { useConfirmOccurrences } from "@/components/occurrences/use-confirm-occurrences";
import { AmountField } from "@/components/ui/amount-field";
import { DateField, TextField } from "@/components/ui/fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Card, Group } from "@/components/ui/group";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SecondaryText } from "@/components/ui/text";
import { SPACING } from "@/components/ui/tokens";
import type { OccurrenceDetail } from "@/db/queries/occurrences";
import { closeScreen } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import {
  capitalizeText,
  describeDifference,
  describeRelativeDate,
  OUTCOME_LABELS,
} from "@/libs/display/labels";
import { createAmountField, dateField, hiddenField, notesField } from "@/libs/forms/field-schemas";
import { buildProjectedConfirmation } from "@/libs/ledger/confirmations";
import { getChargedAmount } from "@/libs/ledger/occurrences";
import { OUTCOMES, type Outcome } from "@/libs/ledger/records";

import { OccurrenceHeading } from "./occurrence-heading";
import { ViewItemButton } from "./view-item-button";

const OUTCOME_CHOICES = OUTCOMES.map((outcome) => ({
  value: outcome,
  label: capitalizeText(OUTCOME_LABELS[outcome]),
}));

export function ConfirmationForm({ occurrence, lastCharge }: OccurrenceDetail): ReactElement {
  const environment = useEnvironment();
  const { today, formatter } = environment;
  const { item, dueDate, price } = occurrence;
  const confirmOccurrences = useConfirmOccurrences();
  const [outcome, setOutcome] = useState<Outcome>("charged");

  const amountField =
    outcome === "charged" ? createAmountField(price.currency, environment) : hiddenField;
  const schema = z.object({
    actualAmountMinor: amountField,
    actualDate: dateField,
    notes: notesField,
  });
  const form = useForm({
    defaultValues: {
      actualAmountMinor: formatter.formatAmountInput(price),
      actualDate: dueDate,
      notes: "",
    },
    resolver: zodResolver(schema),
  });
  const amountText = useWatch({ control: form.control, name: "actualAmountMinor" });
  const actualAmount = getChargedAmount({
    actualAmountMinor: amountField.safeParse(amountText).data ?? null,
    currency: price.currency,
  });
  const lastAmount = lastCharge && getChargedAmount(lastCharge);

  const submitConfirmation = async (values: z.output<typeof schema>): Promise<boolean> => {
    const confirmation = { ...buildProjectedConfirmation(occurrence, outcome), ...values };
    const isSaved = await confirmOccurrences(
      [confirmation],
      `${item.name} confirmed as ${OUTCOME_LABELS[outcome]}`,
    );
    if (isSaved) closeScreen();
    return isSaved;
  };

  return (
    <FormSheet
      title="Confirm renewal"
      form={form}
      submitLabel={
        actualAmount
          ? `Confirm ${formatter.formatMoney(actualAmount)} charged`
          : `Confirm ${OUTCOME_LABELS[outcome]}`
      }
      onSubmit={submitConfirmation}
    >
      <OccurrenceHeading occurrence={occurrence} />
      <SegmentedControl
        label="Outcome"
        choices={OUTCOME_CHOICES}
        value={outcome}
        onChange={setOutcome}
      />
      {outcome === "charged" ? (
        <Card style={styles.amountCard}>
          <SecondaryText align="center">Actual amount</SecondaryText>
          <AmountField
            name="actualAmountMinor"
            label="Actual amount"
            currency={price.currency}
            isCentered
          />
          {actualAmount && (
            <SecondaryText align="center">
              {describeDifference(actualAmount, price, formatter)}
            </SecondaryText>
          )}
        </Card>
      ) : (
        <Notice
          tone="information"
          title="Nothing was charged"
          message="This renewal will count in no total. Later renewals stay as projected."
        />
      )}
      <Group
        footnote={
          lastCharge &&
          lastAmount &&
          `Last charge: ${formatter.formatMoney(lastAmount)} on ${formatter.formatDate(lastCharge.actualDate)}`
        }
      >
        <DateField name="actualDate" label="Actual date" />
        <TextField name="notes" label="Notes" multiline />
      </Group>
      {dueDate > today && (
        <Notice
          tone="information"
          title="You are confirming early"
          message={`It is due ${describeRelativeDate(dueDate, today, formatter)}. Once confirmed, it leaves Upcoming and gets no reminder.`}
        />
      )}
      <ViewItemButton itemId={item.id} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ amountCard: { gap: 0, paddingVertical: SPACING.lg } });
