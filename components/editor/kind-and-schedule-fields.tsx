import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { DateRow, MenuRow, SwitchRow } from "@/components/ui/control-rows";
import { InlineTextField } from "@/components/ui/fields";
import { Group } from "@/components/ui/group";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { capitalizeText, KIND_LABELS, NAMED_CYCLES } from "@/libs/display/labels";
import { listNextDueDates } from "@/libs/forms/item-form-preview";
import { addDays, type LocalDate } from "@/libs/ledger/local-date";
import {
  CYCLE_UNITS,
  ITEM_KINDS,
  type Cycle,
  type ItemKind,
  type ItemTerms,
} from "@/libs/ledger/records";
import { isSameCycle } from "@/libs/ledger/schedule";

import { useItemForm } from "./use-item-form";

const DEFAULT_TRIAL_DAY_COUNT = 7;

const KIND_CHOICES = ITEM_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));
const CYCLE_CHOICES = [
  ...NAMED_CYCLES.map((cycle) => ({ value: cycle, label: cycle.label })),
  { value: null, label: "Custom" },
];
const UNIT_CHOICES = CYCLE_UNITS.map((unit) => ({
  value: unit,
  label: `${capitalizeText(unit)}s`,
}));

function CycleControl(): ReactElement {
  const { values, setValues } = useItemForm();
  const cycle = { cycleUnit: values.cycleUnit, cycleCount: Number(values.cycleCount) };
  const namedCycle =
    NAMED_CYCLES.find((candidate) => !values.isCustomCycle && isSameCycle(candidate, cycle)) ??
    null;
  const selectCycle = (selectedCycle: Cycle | null): void => {
    if (selectedCycle === null) setValues({ isCustomCycle: true });
    else {
      setValues({
        isCustomCycle: false,
        cycleUnit: selectedCycle.cycleUnit,
        cycleCount: String(selectedCycle.cycleCount),
      });
    }
  };
  return (
    <View style={styles.cycleControl}>
      <SegmentedControl<Cycle | null>
        label="Cycle"
        choices={CYCLE_CHOICES}
        value={namedCycle}
        onChange={selectCycle}
      />
    </View>
  );
}

function useDatePreview(editedTerms: ItemTerms | null): string | null {
  const { today, formatter } = useEnvironment();
  const dates = listNextDueDates(useItemForm().values, editedTerms, today)?.map((date) =>
    formatter.formatDate(date),
  );
  if (!dates) return null;
  return dates.length > 0
    ? `Projected: ${dates.join(" · ")}`
    : "No renewal is projected from today on.";
}

export function KindAndScheduleFields({
  editedTerms,
}: {
  editedTerms: ItemTerms | null;
}): ReactElement {
  const isNewItem = editedTerms === null;
  const { today } = useEnvironment();
  const { values, setValues } = useItemForm();
  const datePreview = useDatePreview(editedTerms);
  const [isDueDateChosen, setIsDueDateChosen] = useState(!isNewItem);
  const defaultTrialEnd = addDays(today, DEFAULT_TRIAL_DAY_COUNT);

  const setDueDate = (anchorDate: LocalDate): void => {
    setIsDueDateChosen(true);
    setValues({ anchorDate });
  };
  const setTrialEnd = (trialEndDate: LocalDate | null): void => {
    setValues(
      isDueDateChosen ? { trialEndDate } : { trialEndDate, anchorDate: trialEndDate ?? today },
    );
  };
  const setKind = (kind: ItemKind): void => {
    setValues({ kind });
    if (isNewItem && kind === "trial" && values.trialEndDate === null) setTrialEnd(defaultTrialEnd);
  };

  return (
    <>
      <Chips label="Kind" choices={KIND_CHOICES} value={values.kind} onChange={setKind} />
      <Group footnote={datePreview}>
        <CycleControl />
        {values.isCustomCycle && (
          <InlineTextField
            name="cycleCount"
            label="Repeats every"
            placeholder="1 to 52"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
        {values.isCustomCycle && (
          <MenuRow
            label="Unit"
            choices={UNIT_CHOICES}
            value={values.cycleUnit}
            onChange={(cycleUnit) => setValues({ cycleUnit })}
          />
        )}
        <DateRow label="First due date" value={values.anchorDate} onChange={setDueDate} />
        <SwitchRow
          label="Free trial"
          value={values.trialEndDate !== null}
          onChange={(hasTrial) => setTrialEnd(hasTrial ? defaultTrialEnd : null)}
        />
        {values.trialEndDate !== null && (
          <DateRow label="Trial ends" value={values.trialEndDate} onChange={setTrialEnd} />
        )}
      </Group>
      {values.kind === "trial" && (
        <Notice
          tone="information"
          title="A trial stops when it ends"
          message="Nothing is projected after the trial’s end date."
        >
          <TextButton
            label="Continues as paid"
            onPress={() => setValues({ kind: "subscription" })}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cycleControl: { padding: SPACING.sm } });
