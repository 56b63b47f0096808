import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import { findOccurrenceDetail } from "@/db/queries/occurrences";
import { closeScreen } from "@/hooks/navigation";
import { useSnapshot } from "@/hooks/use-queries";

import { ConfirmationForm } from "./confirmation-form";
import { ConfirmationRecord } from "./confirmation-record";

export function ConfirmSheet(): ReactElement {
  const { itemId = "", dueDate = "" } = useLocalSearchParams<{
    itemId?: string;
    dueDate?: string;
  }>();
  const detail = useSnapshot((database) => findOccurrenceDetail(database, itemId, dueDate));

  if (detail === null) {
    return (
      <Sheet title="Confirm renewal">
        <EmptyState
          icon="calendar-remove"
          title="This renewal no longer exists"
          message="Its item was deleted, or its dates have changed."
        >
          <Button label="Go back" onPress={closeScreen} />
        </EmptyState>
      </Sheet>
    );
  }
  const { occurrence, confirmation } = detail;
  return confirmation ? (
    <ConfirmationRecord occurrence={occurrence} confirmation={confirmation} />
  ) : (
    <ConfirmationForm {...detail} />
  );
}
