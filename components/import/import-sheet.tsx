import { useState, type ReactElement } from "react";

import {
  DoneSheet,
  MessageSheet,
  RejectionSheet,
  WorkingSheet,
} from "@/components/transfer/message-sheet";
import { useEnvironment } from "@/hooks/use-environment";
import { useImport } from "@/hooks/use-import";
import type { ColumnMapping } from "@/libs/formats/import/columns";
import { getColumnMapping } from "@/libs/formats/import/import-plan";

import { ColumnSheet } from "./column-sheet";
import { ImportPreviewSheet } from "./import-preview-sheet";
import { QuestionSheet } from "./question-sheet";

const SHEET_TITLE = "Import";

export function ImportSheet(): ReactElement {
  const { formatter } = useEnvironment();
  const { stepLabel, rejection, state, importedCount, loadFile, updatePlan, commitImport } =
    useImport();
  const [page, setPage] = useState<"plan" | "columns" | "confirmation">("plan");

  if (stepLabel) return <WorkingSheet sheetTitle={SHEET_TITLE} stepLabel={stepLabel} />;
  if (rejection) {
    return (
      <RejectionSheet
        sheetTitle={SHEET_TITLE}
        rejection={rejection}
        retryAction={{ label: "Choose another file", onPress: loadFile }}
      />
    );
  }
  if (importedCount !== null) {
    return (
      <DoneSheet
        sheetTitle={SHEET_TITLE}
        title={`${formatter.formatCount(importedCount, "item")} imported`}
        message="You will find everything under Items."
      />
    );
  }
  if (!state) {
    return (
      <MessageSheet
        sheetTitle={SHEET_TITLE}
        icon="table-arrow-down"
        title="Bring your list with you"
        message="Choose a CSV file from your own spreadsheet, Wallos, SubTrackr or Duedot. Each row needs a name, an amount and a date. You will see every item before it is added."
        primaryButton={{ label: "Choose a file", onPress: loadFile }}
      />
    );
  }

  const { table, answers, plan } = state;
  // Other answers depend on the columns, so they are asked again.
  const submitColumns = (columns: ColumnMapping): void => {
    setPage("plan");
    void updatePlan({ ...state, answers: { columns } });
  };
  const columnSheet = (
    <ColumnSheet
      table={table}
      initialMapping={getColumnMapping(table, answers)}
      onSubmit={submitColumns}
    />
  );
  const columnAction = { label: "Change columns", onPress: () => setPage("columns") };

  if (page === "columns") return columnSheet;
  if ("question" in plan) {
    if (plan.question.topic === "columns") return columnSheet;
    return (
      <QuestionSheet
        question={plan.question}
        answers={answers}
        onAnswer={(newAnswers) => updatePlan({ ...state, answers: { ...answers, ...newAnswers } })}
        columnAction={columnAction}
      />
    );
  }
  if (page === "confirmation") {
    return (
      <MessageSheet
        sheetTitle={SHEET_TITLE}
        icon="table-arrow-down"
        title={`Add ${formatter.formatCount(plan.preview.newRows.length, "item")}?`}
        message="Each is tracked from its next renewal, with its reminder off. Nothing already in your ledger changes."
        primaryButton={{ label: "Import now", onPress: () => commitImport(plan.preview.newRows) }}
        secondaryAction={{ label: "Back to preview", onPress: () => setPage("plan") }}
      />
    );
  }
  return (
    <ImportPreviewSheet
      state={state}
      preview={plan.preview}
      columnAction={columnAction}
      onContinue={() => setPage("confirmation")}
    />
  );
}
