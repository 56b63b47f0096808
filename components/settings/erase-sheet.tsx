import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { TypedConfirmationSheet } from "@/components/ui/typed-confirmation-sheet";
import { countRecords } from "@/db/queries/ledger-data";
import { closeScreen } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useEraseAllData } from "@/hooks/use-erase-all-data";
import { useSnapshot } from "@/hooks/use-queries";

export function EraseSheet(): ReactElement {
  const { formatter } = useEnvironment();
  const { itemCount, confirmationCount } = useSnapshot(countRecords);
  const eraseAllData = useEraseAllData();
  const countsText = `${formatter.formatCount(itemCount, "item")}, ${formatter.formatCount(confirmationCount, "confirmation")}`;

  const confirmErasure = async (): Promise<boolean> => {
    const isErased = await eraseAllData();
    if (isErased) closeScreen();
    return isErased;
  };

  return (
    <TypedConfirmationSheet
      title="Erase all data"
      expectedText="erase"
      submitLabel="Erase everything"
      onConfirm={confirmErasure}
    >
      <Notice
        tone="warning"
        title="This can’t be undone"
        message={`It removes ${countsText}, all history, your settings, any feedback draft and the recovery copy from this phone. Files that you exported elsewhere stay where they are.`}
      />
    </TypedConfirmationSheet>
  );
}
