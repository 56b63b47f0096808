import { router, type Href } from "expo-router";

import type { LocalDate } from "@/libs/ledger/local-date";
import type { Occurrence } from "@/libs/ledger/occurrences";

export type EditorMode = "edit" | "duplicate" | "convert";

export function getItemHref(itemId: string): Href {
  return { pathname: "/item/[itemId]", params: { itemId } };
}

export function getOccurrenceHref(itemId: string, dueDate: LocalDate): Href {
  return { pathname: "/confirm", params: { itemId, dueDate } };
}

// `navigate` reuses the top screen, so a double tap opens one screen where `push` would open two.

export function openItem(itemId: string): void {
  router.navigate(getItemHref(itemId));
}

export function openOccurrence({ item, dueDate }: Pick<Occurrence, "item" | "dueDate">): void {
  router.navigate(getOccurrenceHref(item.id, dueDate));
}

export function openNewItem(): void {
  router.navigate("/edit-item");
}

export function openItemEditor(itemId: string, mode: EditorMode): void {
  router.navigate({ pathname: "/edit-item", params: { itemId, mode } });
}

export function openItemSheet(
  pathname: "/pause" | "/resume" | "/cancel" | "/change-price" | "/delete-item",
  itemId: string,
): void {
  router.navigate({ pathname, params: { itemId } });
}

export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
