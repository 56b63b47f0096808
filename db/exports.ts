import type { Formatter } from "@/libs/display/formatter";
import { writeBackup } from "@/libs/formats/backup/backup-file";
import { getCalendarExportRange, writeCalendar } from "@/libs/formats/calendar-export";
import { writeCsv } from "@/libs/formats/csv-export";
import { writeText } from "@/libs/formats/text-export";
import type { CryptoService } from "@/libs/services/crypto";
import type { OutputFile } from "@/libs/services/files";

import type { CommandContext } from "./commands/command-context";
import { loadTrackedItems } from "./queries/items";
import { loadAllConfirmations, loadLedgerData } from "./queries/ledger-data";
import { loadItemSummaries, loadUpcoming } from "./queries/occurrences";

export const EXPORT_FORMATS = ["json", "csv", "text", "ics"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportContext extends CommandContext {
  crypto: CryptoService;
  formatter: Formatter;
}

export async function buildExport(
  { database, now, today, crypto, formatter }: ExportContext,
  format: ExportFormat,
): Promise<OutputFile> {
  switch (format) {
    case "json":
      return {
        name: `duedot-backup-${today}.json`,
        mimeType: "application/json",
        text: await writeBackup({ exportedAt: now, data: loadLedgerData(database) }, crypto),
      };
    case "csv":
      return {
        name: `duedot-ledger-${today}.csv`,
        mimeType: "text/csv",
        text: writeCsv(loadItemSummaries(database, today), loadAllConfirmations(database)),
      };
    case "text":
      return {
        name: `duedot-ledger-${today}.txt`,
        mimeType: "text/plain",
        text: writeText(
          loadItemSummaries(database, today),
          loadUpcoming(database, today),
          today,
          formatter,
        ),
      };
    case "ics": {
      const range = getCalendarExportRange(today);
      return {
        name: `duedot-renewals-${today}.ics`,
        mimeType: "text/calendar",
        text: writeCalendar(loadTrackedItems(database, range), range, now, formatter),
      };
    }
  }
}
