import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import { findTrackedItem } from "@/db/queries/items";
import { useSnapshot } from "@/hooks/use-queries";
import type { TrackedItem } from "@/libs/ledger/occurrences";

import { MissingItemSheet } from "./missing-item";

export interface ItemSheetProps {
  trackedItem: TrackedItem;
}

/** Loads the item that the route's `itemId` names, and renders `sheet` for it. */
export function ItemSheetRoute({
  sheet: ItemSheet,
}: {
  sheet: ComponentType<ItemSheetProps>;
}): ReactElement {
  const { itemId = "" } = useLocalSearchParams<{ itemId?: string }>();
  const trackedItem = useSnapshot((database) => findTrackedItem(database, itemId));
  return trackedItem ? <ItemSheet trackedItem={trackedItem} /> : <MissingItemSheet />;
}
