import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, TextButton } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/empty-state";
import { openNewItem } from "@/hooks/navigation";

export function NoItemsScreen({ screenTitle }: { screenTitle: string }): ReactElement {
  return (
    <EmptyScreen
      screenTitle={screenTitle}
      title="No items yet"
      message="Add a subscription, trial or bill to see what renews next. Everything stays on this phone."
    >
      <Button label="Add" onPress={openNewItem} />
      <TextButton label="Restore a backup" onPress={() => router.navigate("/restore")} />
      <TextButton label="Import a spreadsheet" onPress={() => router.navigate("/import")} />
    </EmptyScreen>
  );
}
