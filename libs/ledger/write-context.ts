import type { LocalDate } from "./local-date";
import { getTimestampAfter, type Timestamp } from "./ordering";
import type { HistoryEvent, HistoryPayload, Item, LedgerData } from "./records";

/** The time and the id source of one command. */
export interface WriteContext {
  now: Timestamp;
  today: LocalDate;
  createId: () => string;
}

/** The records that one command inserts or, where the id exists, replaces. */
export type LedgerChange = Partial<LedgerData>;

export function buildHistoryEvent(
  context: Pick<WriteContext, "now" | "createId">,
  itemId: string,
  type: HistoryEvent["type"],
  payload: HistoryPayload,
): HistoryEvent {
  return { id: context.createId(), itemId, type, at: context.now, payload };
}

/** Applies `changes` and advances `updatedAt`, which decides a merge, even if the clock went back. */
export function buildUpdatedItem(context: WriteContext, item: Item, changes: Partial<Item>): Item {
  return { ...item, ...changes, updatedAt: getTimestampAfter(item.updatedAt, context.now) };
}
