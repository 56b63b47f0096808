import type { ReactElement } from "react";

import { ItemHeading } from "@/components/ui/item-heading";
import { useEnvironment } from "@/hooks/use-environment";
import type { Occurrence } from "@/libs/ledger/occurrences";

export function OccurrenceHeading({
  occurrence: { item, dueDate, price },
}: {
  occurrence: Occurrence;
}): ReactElement {
  const { formatter } = useEnvironment();
  return (
    <ItemHeading
      item={item}
      subtitle={`Due ${formatter.formatDate(dueDate, "weekday")} · ${formatter.formatMoney(price)} projected`}
    />
  );
}
