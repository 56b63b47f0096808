// Loads backups and spreadsheets into an in-memory ledger with the app's own code, and prints it.
import path from "node:path";

import { createCommandContext } from "@/db/commands/command-context";
import { buildExport, type ExportContext } from "@/db/exports";
import { loadAllTerms } from "@/db/queries/items";
import { loadOccurrences } from "@/db/queries/occurrences";
import { loadTotals } from "@/db/queries/totals";
import { buildReminderSchedule, loadReminderPlan } from "@/db/reminders";
import { createFormatter } from "@/libs/display/formatter";
import { FileRejection } from "@/libs/formats/file-rejection";
import { getNext30DaysRange, type DateRange } from "@/libs/ledger/local-date";
import { getOccurrenceState } from "@/libs/ledger/occurrences";
import { compareStrings } from "@/libs/ledger/ordering";
import { toInstant } from "@/libs/ledger/time-zone";
import type { Clock } from "@/libs/services/clock";
import { DEFAULT_REMINDER_TIME } from "@/libs/settings";

import { loadFile } from "./load-file";
import { parseOptions } from "./options";
import { openNodeDatabase } from "../node/database";
import { nodeCrypto, US_LOCALE } from "../node/services";

function buildReport({ database, today }: ExportContext, clock: Clock, range: DateRange): object {
  return {
    items: loadAllTerms(database).map(({ item }) => item),
    occurrences: loadOccurrences(database, range).map((occurrence) => ({
      itemId: occurrence.item.id,
      dueDate: occurrence.dueDate,
      projectedAmountMinor: occurrence.price.amountMinor,
      currency: occurrence.price.currency,
      state: getOccurrenceState(occurrence, today),
    })),
    totals: loadTotals(database, range, today)
      .map(({ bars, overdueCount, ...total }) => total)
      .sort((first, second) => compareStrings(first.currency, second.currency)),
    reminders: loadReminderPlan(database, clock, DEFAULT_REMINDER_TIME).reminders.map(
      (reminder) => {
        const { itemId, dueDate, fireAt } = buildReminderSchedule(
          reminder,
          clock,
          DEFAULT_REMINDER_TIME,
        );
        return { itemId, dueDate, fireAt };
      },
    ),
  };
}

async function inspectLedger(): Promise<string> {
  const options = parseOptions();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const now = options.now ? toInstant(options.now, timeZone) : new Date();
  const clock: Clock = { getNow: () => now, getTimeZone: () => timeZone };
  const commandContext = createCommandContext(await openNodeDatabase(), {
    clock,
    crypto: nodeCrypto,
  });
  const { today } = commandContext;
  const context = {
    ...commandContext,
    crypto: nodeCrypto,
    formatter: createFormatter({ locale: US_LOCALE, timeZone, today }),
  };

  const { from = today, to = getNext30DaysRange(from).to } = options;
  if (from > to) throw new Error(`--from ${from} is after --to ${to}`);

  for (const filePath of options.paths) {
    try {
      // npm runs a script in the project root, and names the caller's directory in INIT_CWD.
      const skippedLines = await loadFile(
        context,
        path.resolve(process.env.INIT_CWD ?? "", filePath),
        options.currency ?? null,
      );
      for (const line of skippedLines) console.error(`${filePath}: ${line}`);
    } catch (error) {
      throw error instanceof FileRejection
        ? new Error(`${filePath}: ${error.title}\n${error.message}`)
        : error;
    }
  }
  if (options.export) return (await buildExport(context, options.export)).text;
  return `${JSON.stringify(buildReport(context, clock, { from, to }), null, 2)}\n`;
}

inspectLedger().then(
  (output) => process.stdout.write(output),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
