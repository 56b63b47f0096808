import { MenuView, type MenuAction } from "@expo/ui/community/menu";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Switch as NativeSwitch, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors, useThemeName } from "@/components/ui/theme";
import type { Controls, MenuOption, MenuProps, SwitchProps } from "@/libs/services/controls";

import { DatePicker, TimePicker } from "./date-time-pickers";
import { TabNavigator } from "./tab-navigator";

const isAndroid = Platform.OS === "android";

function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const androidColors = {
    thumbColor: colors.onFill,
    trackColor: { true: colors.accent, false: colors.neutralFill },
  };
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      {...(isAndroid && androidColors)}
    />
  );
}

function toMenuAction({ label, isSelected, isDestructive }: MenuOption, index: number): MenuAction {
  return {
    id: String(index),
    title: label,
    state: isSelected ? "on" : undefined,
    attributes: { destructive: isDestructive },
  };
}

function Menu({ label, options, children }: MenuProps): ReactElement {
  return (
    <MenuView
      colorScheme={useThemeName()}
      actions={options.map(toMenuAction)}
      onPressAction={({ nativeEvent }) => options[Number(nativeEvent.event)].onSelect()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}

/** An Android modal fills the screen, so its content starts below the status bar. */
function SheetFrame({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  if (!isAndroid) return children;
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.sheetBackground }}>
      {children}
    </View>
  );
}

export const controls: Controls = {
  TabNavigator,
  DatePicker,
  TimePicker,
  Switch,
  Menu,
  SheetFrame,
  // Android's form sheet mishandles the keyboard.
  sheetPresentation: isAndroid ? "modal" : "formSheet",
};
