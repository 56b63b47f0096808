import type { ReactElement } from "react";

import { ValueRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import type { Diagnostics } from "@/libs/feedback/contract";
import { listDiagnostics } from "@/libs/feedback/diagnostics";

export function DiagnosticsPreview({ diagnostics }: { diagnostics: Diagnostics }): ReactElement {
  return (
    <Group
      title="Diagnostics sent with it"
      footnote="This is all of them. Nothing from your ledger is included."
    >
      {listDiagnostics(diagnostics).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Group>
  );
}
