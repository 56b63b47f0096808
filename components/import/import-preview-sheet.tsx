import type { ReactElement } from "react";

import { CountTiles } from "@/components/transfer/count-tiles";
import { PreviewRow } from "@/components/transfer/preview-row";
import { Button, TextButton, type Action } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/headers";
import { RowSpacing } from "@/components/ui/item-row";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { ListSheet } from "@/components/ui/sheet";
import { closeScreen } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import type { ImportState } from "@/hooks/use-import";
import { joinParts } from "@/libs/display/labels";
import { findColumnField } from "@/libs/formats/import/columns";
import {
  getColumnMapping,
  type ImportedRow,
  type ImportPreview,
} from "@/libs/formats/import/import-plan";
import { findFirstDueDate } from "@/libs/formats/import/row-item";

interface ImportPreviewSheetProps {
  state: ImportState;
  preview: ImportPreview;
  columnAction: Action;
  onContinue: () => void;
}

function ImportedItemRow({ row }: { row: ImportedRow }): ReactElement {
  const { formatter } = useEnvironment();
  const { fields, pausedFrom, cancelledFrom } = row;
  const firstDueDate = findFirstDueDate(row);
  const subtitle = joinParts([
    cancelledFrom ? "Cancelled" : pausedFrom && "Paused",
    fields.trialEndDate && `Trial ends ${formatter.formatDate(fields.trialEndDate)}`,
    firstDueDate && `Projected ${formatter.formatDate(firstDueDate)}`,
  ]);
  return <PreviewRow item={fields} price={fields} subtitle={subtitle || "Ended"} />;
}

export function ImportPreviewSheet({
  state,
  preview,
  columnAction,
  onContinue,
}: ImportPreviewSheetProps): ReactElement {
  const { formatter } = useEnvironment();
  const { newRows, existingRows, rejectedRows } = preview;
  const mapping = getColumnMapping(state.table, state.answers);
  const skippedHeaders =
    state.table.headerCells?.filter(
      (cell, index) => cell !== "" && findColumnField(mapping, index) === null,
    ) ?? [];
  const skippedText =
    skippedHeaders.length > 0 ? ` Columns not read: ${skippedHeaders.join(", ")}.` : "";

  const header = (
    <Column gap="md">
      <Notice
        tone="success"
        title={state.fileName}
        message={`${formatter.formatCount(state.table.rows.length, "row")} read.${skippedText}`}
      >
        <TextButton {...columnAction} />
      </Notice>
      <CountTiles
        countsByLabel={{
          "to add": newRows.length,
          "already here": existingRows.length,
          "not imported": rejectedRows.length,
        }}
      />
    </Column>
  );
  const footer =
    newRows.length > 0 ? (
      <Button
        label={`Import ${formatter.formatCount(newRows.length, "item")}`}
        onPress={onContinue}
      />
    ) : (
      <Button label="Done" onPress={closeScreen} />
    );
  const renderRow = (row: ImportedRow): ReactElement => (
    <ImportedItemRow key={row.rowNumber} row={row} />
  );

  return (
    <ListSheet title="Import" header={header} footer={footer}>
      {newRows.length === 0 && (
        <EmptyState
          icon="check-all"
          title="Nothing to add"
          message="This file has no new item that can be imported."
        />
      )}

      {rejectedRows.length > 0 && <SectionHeader title="Not imported" />}
      {rejectedRows.map(({ rowNumber, name, reason }) => (
        <RowSpacing key={rowNumber}>
          <Notice tone="warning" title={joinParts([`Row ${rowNumber}`, name])} message={reason} />
        </RowSpacing>
      ))}

      {newRows.length > 0 && <SectionHeader title="To add" />}
      {newRows.map(renderRow)}

      {existingRows.length > 0 && <SectionHeader title="Already in your ledger" detail="skipped" />}
      {existingRows.map(renderRow)}
    </ListSheet>
  );
}
