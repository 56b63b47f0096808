import { router } from "expo-router";
import type { ReactElement } from "react";

import { TextButton } from "@/components/ui/button";
import { getItemHref } from "@/hooks/navigation";

export function ViewItemButton({ itemId }: { itemId: string }): ReactElement {
  return <TextButton label="View item" onPress={() => router.dismissTo(getItemHref(itemId))} />;
}
