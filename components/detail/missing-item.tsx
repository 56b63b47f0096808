import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyScreen, EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import { closeScreen } from "@/hooks/navigation";

const MISSING_ITEM_STATE: EmptyStateProps = {
  icon: "delete-outline",
  title: "This item was deleted",
  message: "It is no longer in your ledger.",
  children: <Button label="Go back" onPress={closeScreen} />,
};

export function MissingItemScreen(): ReactElement {
  return <EmptyScreen {...MISSING_ITEM_STATE} />;
}

export function MissingItemSheet(): ReactElement {
  return (
    <Sheet title="Item">
      <EmptyState {...MISSING_ITEM_STATE} />
    </Sheet>
  );
}
