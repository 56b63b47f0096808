import { router } from "expo-router";
import type { ReactElement } from "react";

import { LinkRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import { useEnvironment } from "@/hooks/use-environment";
import { useExport, type ExportRequest } from "@/hooks/use-export";
import { useSettings } from "@/hooks/use-settings";

import { SettingsTile, TILE_ROW_INSET } from "./settings-tile";

const SHARE_BACKUP: ExportRequest = {
  label: "Back up (JSON)",
  format: "json",
  destination: "share-sheet",
};
const SAVE_BACKUP: ExportRequest = {
  label: "Back up to a folder",
  format: "json",
  destination: "directory",
};
const SHARE_CSV: ExportRequest = {
  label: "Export spreadsheet (CSV)",
  format: "csv",
  destination: "share-sheet",
};
const SHARE_TEXT: ExportRequest = {
  label: "Export text",
  format: "text",
  destination: "share-sheet",
};
const SHARE_CALENDAR: ExportRequest = {
  label: "Export calendar (ICS)",
  format: "ics",
  destination: "share-sheet",
};

export function DataSettings(): ReactElement {
  const { formatter } = useEnvironment();
  const { lastExportAt, recoveryFileName } = useSettings();
  const { busyLabel, exportFile } = useExport();

  const renderExportRow = (
    request: ExportRequest,
    tile: ReactElement,
    value?: string,
  ): ReactElement => (
    <LinkRow
      leading={tile}
      label={request.label}
      value={busyLabel === request.label ? "Preparing…" : value}
      onPress={() => exportFile(request)}
    />
  );
  const lastExportDate = lastExportAt && formatter.formatTimestamp(lastExportAt);
  const lastExportText = lastExportDate
    ? `Backup last exported ${lastExportDate}.`
    : "No backup has been exported yet.";

  return (
    <>
      <Group
        title="Your data"
        separatorInset={TILE_ROW_INSET}
        footnote={`${lastExportText} An export is the only copy outside this phone.`}
      >
        {renderExportRow(
          SHARE_BACKUP,
          <SettingsTile icon="export-variant" color="blue" />,
          lastExportDate ?? "Never",
        )}
        {renderExportRow(SAVE_BACKUP, <SettingsTile icon="folder" color="teal" />)}
        <LinkRow
          leading={<SettingsTile icon="history" color="indigo" />}
          label="Restore"
          onPress={() => router.navigate("/restore")}
        />
        {recoveryFileName !== null && (
          <LinkRow
            leading={<SettingsTile icon="undo-variant" color="orange" />}
            label="Undo last restore"
            onPress={() => router.navigate("/undo-restore")}
          />
        )}
      </Group>
      <Group title="Other apps" separatorInset={TILE_ROW_INSET}>
        {renderExportRow(SHARE_CSV, <SettingsTile icon="table" color="green" />)}
        {renderExportRow(SHARE_TEXT, <SettingsTile icon="file-document" color="grey" />)}
        {renderExportRow(SHARE_CALENDAR, <SettingsTile icon="calendar-month" color="red" />)}
        <LinkRow
          leading={<SettingsTile icon="tray-arrow-down" color="teal" />}
          label="Import spreadsheet (CSV)"
          onPress={() => router.navigate("/import")}
        />
      </Group>
    </>
  );
}
