import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/icon";
import { TAB_NAMES, TAB_TITLES, type TabName } from "@/libs/services/controls";

import { isSimulated } from "../simulations";
import { InertWhenCovered } from "./inert-when-covered";

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<TabName, IconName> = {
  index: "clock",
  calendar: "calendar-month",
  items: "layers-triple",
  totals: "poll",
  settings: "cog",
};

function TabBar({
  state,
  navigation,
  bottomOffset,
}: BottomTabBarProps & { bottomOffset: number }): ReactElement {
  return (
    <>
      <div className="scroll-edge" />
      <div
        className="tab-bar"
        role="tablist"
        style={{ bottom: bottomOffset, height: TAB_BAR_HEIGHT }}
      >
        {TAB_NAMES.map((name) => {
          const isSelected = state.routes[state.index].name === name;
          return (
            <button
              key={name}
              role="tab"
              aria-selected={isSelected}
              onClick={() => navigation.navigate(name)}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={isSelected ? "accent" : "text"} />
              {TAB_TITLES[name]}
            </button>
          );
        })}
      </div>
    </>
  );
}

/** A floating bar like the one on iOS, where a tab's safe area includes the bar. */
export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  if (isSimulated("render-error")) throw new Error("simulated render error");
  const bottomOffset = Math.max(insets.bottom - 14, 12);
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: bottomOffset + TAB_BAR_HEIGHT }}>
      <InertWhenCovered>
        <Tabs
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <InertWhenCovered>{children}</InertWhenCovered>}
          tabBar={(props) => <TabBar {...props} bottomOffset={bottomOffset} />}
        />
      </InertWhenCovered>
    </SafeAreaInsetsContext>
  );
}
