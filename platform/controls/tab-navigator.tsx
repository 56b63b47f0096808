import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/components/ui/theme";
import { TAB_NAMES, TAB_TITLES } from "@/libs/services/controls";

const TAB_ICONS = {
  index: { sf: "clock.fill", md: "schedule" },
  calendar: { sf: "calendar", md: "calendar_month" },
  items: { sf: "square.stack.3d.up.fill", md: "stacks" },
  totals: { sf: "chart.bar.fill", md: "bar_chart" },
  settings: { sf: "gearshape.fill", md: "settings" },
} as const;

/**
 * Screens pad themselves by the safe area. On iOS each tab has its own safe area, which includes the
 * tab bar, so automatic insets are off. On Android a tab ends above the bar, so its bottom inset is 0.
 */
export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isIos = Platform.OS === "ios";
  return (
    <SafeAreaInsetsContext value={isIos ? insets : { ...insets, bottom: 0 }}>
      <NativeTabs
        tintColor={colors.accent}
        indicatorColor={colors.accentTint}
        backgroundColor={isIos ? undefined : colors.surface}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {TAB_NAMES.map((name) => (
          <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={isIos}>
            <NativeTabs.Trigger.Label>{TAB_TITLES[name]}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon {...TAB_ICONS[name]} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
