import type { Formatter } from "../display/formatter";
import { listItemDetails } from "../display/item-details";
import { describeCycle, describeStatus, joinParts, KIND_LABELS } from "../display/labels";
import type { ItemSummary } from "../ledger/item-list";
import type { LocalDate } from "../ledger/local-date";
import type { Occurrence } from "../ledger/occurrences";
import type { Upcoming } from "../ledger/upcoming";

function writeItem(summary: ItemSummary, formatter: Formatter): string {
  const { item, price, nextDueDate } = summary;
  const lines = [
    joinParts([
      `${formatter.formatMoney(price)} ${describeCycle(item)}`,
      price.currency,
      KIND_LABELS[item.kind],
      describeStatus(summary, formatter),
    ]),
  ];
  if (nextDueDate) {
    lines.push(`Next projected renewal: ${formatter.formatDate(nextDueDate, "withYear")}`);
  }
  lines.push(...listItemDetails(item, formatter).map(({ label, value }) => `${label}: ${value}`));
  if (item.notes) lines.push(...`Notes: ${item.notes}`.split("\n"));
  return [item.name, ...lines].join("\n  ");
}

function writeSection(title: string, body: string): string {
  return `${title}\n${"-".repeat(title.length)}\n${body || "None"}\n`;
}

export function writeText(
  summaries: ItemSummary[],
  upcoming: Upcoming,
  today: LocalDate,
  formatter: Formatter,
): string {
  const writeOccurrences = (occurrences: Occurrence[]): string =>
    occurrences
      .map(({ item, dueDate, price }) =>
        joinParts([
          formatter.formatDate(dueDate, "withYear"),
          item.name,
          `${formatter.formatMoney(price)} projected`,
        ]),
      )
      .join("\n");

  return [
    `Duedot ledger, ${formatter.formatDate(today, "withYear")}\n`,
    writeSection("Items", summaries.map((summary) => writeItem(summary, formatter)).join("\n\n")),
    writeSection("Overdue – awaiting confirmation", writeOccurrences(upcoming.overdue)),
    writeSection("Next 30 days", writeOccurrences(upcoming.next30Days)),
  ].join("\n");
}
