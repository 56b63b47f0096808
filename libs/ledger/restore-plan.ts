import { groupByItemId, joinItemTerms } from "./item-terms";
import { compareContent, mapById, mergeLedgers } from "./merge";
import type { Confirmation, Item, ItemTerms, LedgerData } from "./records";

export type RestoreMode = "merge" | "replace";

interface TableDiff<Row> {
  added: Row[];
  changed: Row[];
  removed: Row[];
}

export type LedgerDiff = { [Table in keyof LedgerData]: TableDiff<LedgerData[Table][number]> };

export interface ItemUpdate {
  terms: ItemTerms;
  previousTerms: ItemTerms;
  /** The number of this item's confirmations in each part of the diff. */
  confirmationCounts: Record<keyof TableDiff<Confirmation>, number>;
}

export interface RestorePlan {
  diff: LedgerDiff;
  addedItems: ItemTerms[];
  /** Items that change, or that have a record that is added, changed or removed. */
  updatedItems: ItemUpdate[];
  unchangedItems: ItemTerms[];
  removedItems: ItemTerms[];
  duplicates: { item: Item; confirmation: Confirmation }[];
}

function diffTable<Row extends { id: string }>(
  currentRows: Row[],
  targetRows: Row[],
): TableDiff<Row> {
  const unmatchedRows = mapById(currentRows);
  const added: Row[] = [];
  const changed: Row[] = [];
  for (const targetRow of targetRows) {
    const currentRow = unmatchedRows.get(targetRow.id);
    if (!currentRow) added.push(targetRow);
    else if (compareContent(currentRow, targetRow) !== 0) changed.push(targetRow);
    unmatchedRows.delete(targetRow.id);
  }
  return { added, changed, removed: [...unmatchedRows.values()] };
}

function diffLedgers(current: LedgerData, target: LedgerData): LedgerDiff {
  return {
    items: diffTable(current.items, target.items),
    priceSegments: diffTable(current.priceSegments, target.priceSegments),
    pauseSpans: diffTable(current.pauseSpans, target.pauseSpans),
    confirmations: diffTable(current.confirmations, target.confirmations),
    historyEvents: diffTable(current.historyEvents, target.historyEvents),
  };
}

function listAffectedItemIds({ items, ...childDiffs }: LedgerDiff): Set<string> {
  const childRows = Object.values<TableDiff<{ itemId: string }>>(childDiffs).flatMap(
    ({ added, changed, removed }) => added.concat(changed, removed),
  );
  return new Set([...items.changed.map(({ id }) => id), ...childRows.map(({ itemId }) => itemId)]);
}

function createConfirmationCounter(
  diff: TableDiff<Confirmation>,
): (itemId: string) => ItemUpdate["confirmationCounts"] {
  const [added, changed, removed] = [diff.added, diff.changed, diff.removed].map(groupByItemId);
  return (itemId) => ({
    added: added.get(itemId)?.length ?? 0,
    changed: changed.get(itemId)?.length ?? 0,
    removed: removed.get(itemId)?.length ?? 0,
  });
}

/** Computes the rows that a restore writes, and the same changes by item for its preview. */
export function planRestore(
  current: LedgerData,
  backup: LedgerData,
  mode: RestoreMode,
): RestorePlan {
  const { data: target, duplicates } =
    mode === "merge" ? mergeLedgers(current, backup) : { data: backup, duplicates: [] };
  const diff = diffLedgers(current, target);
  const affectedItemIds = listAffectedItemIds(diff);
  const countConfirmations = createConfirmationCounter(diff.confirmations);
  const duplicatesByItemId = groupByItemId(duplicates);
  const unmatchedTerms = new Map(joinItemTerms(current).map((terms) => [terms.item.id, terms]));

  const plan: RestorePlan = {
    diff,
    addedItems: [],
    updatedItems: [],
    unchangedItems: [],
    removedItems: [],
    duplicates: [],
  };
  for (const terms of joinItemTerms(target)) {
    const { item } = terms;
    const previousTerms = unmatchedTerms.get(item.id);
    unmatchedTerms.delete(item.id);
    if (!previousTerms) plan.addedItems.push(terms);
    else if (!affectedItemIds.has(item.id)) plan.unchangedItems.push(terms);
    else {
      plan.updatedItems.push({
        terms,
        previousTerms,
        confirmationCounts: countConfirmations(item.id),
      });
    }
    for (const confirmation of duplicatesByItemId.get(item.id) ?? []) {
      plan.duplicates.push({ item, confirmation });
    }
  }
  return { ...plan, removedItems: [...unmatchedTerms.values()] };
}

export function hasChanges(plan: RestorePlan): boolean {
  return plan.addedItems.length + plan.updatedItems.length + plan.removedItems.length > 0;
}
