import { useState } from "react";

import { importItems } from "@/db/commands/import-items";
import { loadItemSummaries } from "@/db/queries/occurrences";
import type { FileRejection } from "@/libs/formats/file-rejection";
import { readCsvTable, type CsvTable } from "@/libs/formats/import/csv-table";
import { planImport, type ImportedRow, type ImportPlan } from "@/libs/formats/import/import-plan";
import type { ImportAnswers } from "@/libs/formats/import/questions";

import { useCommand } from "./use-command";
import { useEnvironment } from "./use-environment";
import { useFileReader } from "./use-file-reader";
import { useProgress } from "./use-progress";
import { useDatabase, useServices } from "./use-services";
import { useDefaultCurrency } from "./use-settings";
import { useTask } from "./use-task";

export interface ImportState {
  fileName: string;
  table: CsvTable;
  answers: ImportAnswers;
  plan: ImportPlan;
}

interface Importer {
  stepLabel: string | null;
  rejection: FileRejection | null;
  state: ImportState | null;
  importedCount: number | null;
  loadFile: () => Promise<void>;
  updatePlan: (state: Omit<ImportState, "plan">) => Promise<void>;
  commitImport: (rows: ImportedRow[]) => Promise<void>;
}

export function useImport(): Importer {
  const { files } = useServices();
  const { today } = useEnvironment();
  const database = useDatabase();
  const defaultCurrency = useDefaultCurrency();
  const { stepLabel, runStep } = useProgress();
  const [state, setState] = useState<ImportState | null>(null);
  const [importedCount, setImportedCount] = useState<number | null>(null);

  const updatePlan: Importer["updatePlan"] = useTask(
    "plan-import",
    "The file couldn’t be read. Nothing was changed.",
    async ({ fileName, table, answers }) => {
      const plan = await runStep("Checking each row", () =>
        planImport(table, loadItemSummaries(database, today), { today, defaultCurrency, answers }),
      );
      setState({ fileName, table, answers, plan });
    },
  );

  const { rejection, loadFile } = useFileReader("read-csv", files.pickFile, async (file) => {
    const table = await runStep("Reading the file", () => readCsvTable(file));
    await updatePlan({ fileName: file.name, table, answers: {} });
  });

  const runImport = useCommand("import", async (context, rows: ImportedRow[]) => {
    await runStep("Adding your items", () => importItems(context, rows));
    setImportedCount(rows.length);
  });
  const commitImport = useTask(
    "import",
    "The import failed. Nothing was changed.",
    async (rows: ImportedRow[]) => {
      await runImport(rows);
    },
  );

  return { stepLabel, rejection, state, importedCount, loadFile, updatePlan, commitImport };
}
