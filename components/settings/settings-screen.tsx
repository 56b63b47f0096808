import { router } from "expo-router";
import type { ReactElement } from "react";

import { LinkRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import { ScreenTitle } from "@/components/ui/headers";
import { Column } from "@/components/ui/layout";
import { TabScreen } from "@/components/ui/screen";

import { DataSettings } from "./data-settings";
import { GeneralSettings } from "./general-settings";
import { ReminderSettings } from "./reminder-settings";
import { SettingsTile } from "./settings-tile";

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen header={<ScreenTitle title="Settings" />}>
      <Column gap="gutter">
        <ReminderSettings />
        <DataSettings />
        <GeneralSettings />
        <Group>
          <LinkRow
            leading={<SettingsTile icon="delete" color="red" />}
            label="Erase all data"
            labelColor="destructive"
            onPress={() => router.navigate("/erase")}
          />
        </Group>
      </Column>
    </TabScreen>
  );
}
