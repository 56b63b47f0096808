import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { MenuRow } from "@/components/ui/control-rows";
import { Group } from "@/components/ui/group";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { SecondaryText } from "@/components/ui/text";
import { SPACING } from "@/components/ui/tokens";
import {
  findColumnField,
  listMissingFields,
  type ColumnMapping,
  type ImportField,
} from "@/libs/formats/import/columns";
import type { CsvTable } from "@/libs/formats/import/csv-table";
import { describeQuestion, FIELD_LABELS } from "@/libs/formats/import/questions";

const SAMPLE_COUNT = 3;

const ASSIGNABLE_FIELDS: ImportField[] = [
  "name",
  "amount",
  "dueDate",
  "cycle",
  "currency",
  "startDate",
  "status",
  "kind",
  "category",
  "paymentMethod",
  "notes",
  "trialEndDate",
  "endDate",
  "noticePeriod",
];

interface ColumnSheetProps {
  table: CsvTable;
  initialMapping: ColumnMapping;
  onSubmit: (mapping: ColumnMapping) => void;
}

function listSamples(table: CsvTable, columnIndex: number): string[] {
  return table.rows.flatMap(({ cells }) => cells[columnIndex] || []).slice(0, SAMPLE_COUNT);
}

export function ColumnSheet({ table, initialMapping, onSubmit }: ColumnSheetProps): ReactElement {
  const [mapping, setMapping] = useState(initialMapping);
  const missingFields = listMissingFields(mapping);

  const renderColumn = (columnIndex: number): ReactElement => {
    const currentField = findColumnField(mapping, columnIndex);
    const choices = [...new Set([null, ...ASSIGNABLE_FIELDS, currentField])].map((field) => ({
      value: field,
      label: field ? FIELD_LABELS[field] : "Skip",
    }));
    const assignField = (field: ImportField | null): void => {
      const nextMapping = { ...mapping };
      if (currentField) delete nextMapping[currentField];
      if (field) nextMapping[field] = columnIndex;
      setMapping(nextMapping);
    };
    return (
      <View key={columnIndex}>
        <MenuRow
          label={table.headerCells?.[columnIndex] || `Column ${columnIndex + 1}`}
          choices={choices}
          value={currentField}
          onChange={assignField}
        />
        <SecondaryText numberOfLines={1} style={styles.samples}>
          {listSamples(table, columnIndex).join(" · ") || "Empty"}
        </SecondaryText>
      </View>
    );
  };

  return (
    <Sheet
      title="Import"
      footer={
        <Button
          label="Continue"
          isDisabled={missingFields.length > 0}
          onPress={() => onSubmit(mapping)}
        />
      }
    >
      <Notice tone="information" {...describeQuestion({ topic: "columns", missingFields })} />
      <Group>
        {Array.from({ length: table.columnCount }, (_, columnIndex) => renderColumn(columnIndex))}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  samples: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    pointerEvents: "none",
  },
});
