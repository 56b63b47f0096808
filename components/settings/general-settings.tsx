import { router } from "expo-router";
import type { ReactElement } from "react";

import { MenuRow } from "@/components/ui/control-rows";
import { LinkRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import { useEnvironment } from "@/hooks/use-environment";
import { useCurrencyPicker } from "@/hooks/use-pickers";
import { useDefaultCurrency, useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { capitalizeText } from "@/libs/display/labels";
import { APPEARANCES } from "@/libs/settings";

import { SettingsTile, TILE_ROW_INSET } from "./settings-tile";

const APPEARANCE_CHOICES = APPEARANCES.map((appearance) => ({
  value: appearance,
  label: capitalizeText(appearance),
}));

/** Monday, Saturday and Sunday. */
const FIRST_WEEKDAYS = [1, 6, 0];

export function GeneralSettings(): ReactElement {
  const { formatter } = useEnvironment();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const defaultCurrency = useDefaultCurrency();
  const openCurrencyPicker = useCurrencyPicker();

  const weekdayChoices = [
    { value: null, label: "System" },
    ...FIRST_WEEKDAYS.map((weekday) => ({
      value: weekday,
      label: formatter.formatWeekday(weekday, "long"),
    })),
  ];
  const pickDefaultCurrency = (): void =>
    openCurrencyPicker({
      selectedCurrency: settings.defaultCurrency,
      onSelect: (currency) => updateSettings({ defaultCurrency: currency }),
      onFollowDevice: () => updateSettings({ defaultCurrency: null }),
    });

  return (
    <Group title="General" separatorInset={TILE_ROW_INSET}>
      <MenuRow
        leading={<SettingsTile icon="circle-half-full" color="indigo" />}
        label="Appearance"
        choices={APPEARANCE_CHOICES}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <MenuRow
        leading={<SettingsTile icon="calendar-week" color="red" />}
        label="First weekday"
        choices={weekdayChoices}
        value={settings.firstWeekday}
        onChange={(firstWeekday) => updateSettings({ firstWeekday })}
      />
      <LinkRow
        leading={<SettingsTile icon="cash-multiple" color="green" />}
        label="Default currency"
        value={defaultCurrency}
        onPress={pickDefaultCurrency}
      />
      <LinkRow
        leading={<SettingsTile icon="message" color="blue" />}
        label="Feedback"
        onPress={() => router.navigate("/feedback")}
      />
      <LinkRow
        leading={<SettingsTile icon="information" color="grey" />}
        label="About and privacy"
        onPress={() => router.navigate("/about")}
      />
    </Group>
  );
}
