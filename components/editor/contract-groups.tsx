import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chips } from "@/components/ui/chips";
import { MenuRow } from "@/components/ui/control-rows";
import { DateField, InlineTextField } from "@/components/ui/fields";
import { Group } from "@/components/ui/group";
import type { Choice } from "@/components/ui/option";
import { SPACING } from "@/components/ui/tokens";
import { listValuesByUse } from "@/db/queries/items";
import { useEnvironment } from "@/hooks/use-environment";
import { useSnapshot } from "@/hooks/use-queries";
import { listCatalogueCategories } from "@/libs/catalogue/lookup";
import type { ItemFormValues } from "@/libs/forms/item-form";
import { findLastDueDate, findNextCancelByDate } from "@/libs/forms/item-form-preview";
import type { ItemTerms } from "@/libs/ledger/records";

import { useItemForm } from "./use-item-form";

const END_CHOICES: Choice<ItemFormValues["endMode"]>[] = [
  { value: "never", label: "Never" },
  { value: "date", label: "On a date" },
  { value: "count", label: "After some payments" },
];

const NOTICE_CHOICES: Choice<ItemFormValues["noticeUnit"]>[] = [
  { value: null, label: "None" },
  { value: "day", label: "In days" },
  { value: "month", label: "In months" },
];

interface LabelGroupProps {
  name: "category" | "paymentMethod";
  label: string;
  commonLabels: string[];
}

/** A free-text label, with chips for the labels in use (the most used first) and for common ones. */
function LabelGroup({ name, label, commonLabels }: LabelGroupProps): ReactElement {
  const { values, setValues } = useItemForm();
  const usedLabels = useSnapshot((database) => listValuesByUse(database, name));
  const choices = [...new Set([...usedLabels, ...commonLabels])].map((text) => ({
    value: text,
    label: text,
  }));
  return (
    <Group>
      <InlineTextField name={name} label={label} placeholder="None" />
      <View style={styles.chips}>
        <Chips
          isOnSurface
          label={`${label} suggestions`}
          choices={choices}
          value={values[name]}
          onChange={(text) => setValues({ [name]: text === values[name] ? "" : text })}
        />
      </View>
    </Group>
  );
}

export function ContractGroups({ editedTerms }: { editedTerms: ItemTerms | null }): ReactElement {
  const { today, formatter } = useEnvironment();
  const { values, setValues } = useItemForm();
  const lastDueDate = findLastDueDate(values, editedTerms);
  const cancelByDate = findNextCancelByDate(values, editedTerms, today);

  return (
    <>
      <Group
        title="More options"
        footnote={lastDueDate && `Last renewal projected for ${formatter.formatDate(lastDueDate)}`}
      >
        <MenuRow
          label="Ends"
          choices={END_CHOICES}
          value={values.endMode}
          onChange={(endMode) => setValues({ endMode })}
        />
        {values.endMode === "date" && <DateField name="endDate" label="End date" />}
        {values.endMode === "count" && (
          <InlineTextField
            name="paymentCount"
            label="Number of payments"
            placeholder="12"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </Group>
      <Group
        footnote={cancelByDate && `Next cancel-by date: ${formatter.formatDate(cancelByDate)}`}
      >
        <MenuRow
          label="Notice period"
          choices={NOTICE_CHOICES}
          value={values.noticeUnit}
          onChange={(noticeUnit) => setValues({ noticeUnit })}
        />
        {values.noticeUnit !== null && (
          <InlineTextField
            name="noticeCount"
            label={values.noticeUnit === "day" ? "Days of notice" : "Months of notice"}
            placeholder="1"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </Group>
      <LabelGroup name="category" label="Category" commonLabels={listCatalogueCategories()} />
      <LabelGroup
        name="paymentMethod"
        label="Payment method"
        commonLabels={["Direct debit", "Credit card", "Debit card", "Bank transfer"]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
