import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Action } from "./button";
import { NavigationBar } from "./headers";
import { Icon } from "./icon";
import { createThemedStyles } from "./theme";
import { CORNERS, SHADOWS, SIZES, SPACING } from "./tokens";
import { Touchable } from "./touchable";
import { VirtualList, type VirtualListProps } from "./virtual-list";

type ListProps = Omit<VirtualListProps, "paddingTop" | "paddingBottom" | "onScroll">;

/** The list is the first child, which is where iOS looks for a tab's scroll view. */
export function TabScreen({
  floatingAction,
  ...listProps
}: ListProps & { floatingAction?: Action }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + SPACING.gutter;
  return (
    <View collapsable={false} style={styles.screen}>
      <VirtualList
        {...listProps}
        paddingTop={insets.top + SPACING.sm}
        paddingBottom={bottomOffset + (floatingAction ? SIZES.fab : 0)}
      />
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      {floatingAction && (
        <Touchable
          aria-label={floatingAction.label}
          onPress={floatingAction.onPress}
          style={[styles.floatingButton, { bottom: bottomOffset }]}
        >
          <Icon name="plus" size={28} color="onFill" />
        </Touchable>
      )}
    </View>
  );
}

/** The scroll offset at which a large heading starts to pass under the navigation bar. */
const HEADING_SCROLL_OFFSET = 40;

interface StackScreenProps extends ListProps {
  title: string;
  /** The list starts with its own heading, so the bar is transparent until that scrolls away. */
  hasLargeHeading?: boolean;
  buttons?: ReactNode;
}

export function StackScreen({
  title,
  hasLargeHeading,
  buttons,
  ...listProps
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const isBarOpaque = isScrolled || !hasLargeHeading;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View
        style={[
          styles.navigationBar,
          hasLargeHeading && [styles.floatingBar, { top: insets.top }],
          isBarOpaque && styles.opaqueBar,
        ]}
      >
        <NavigationBar title={isBarOpaque ? title : undefined} dismissLabel="Back">
          {buttons}
        </NavigationBar>
      </View>
      <VirtualList
        {...listProps}
        paddingTop={hasLargeHeading ? SPACING.xl : SPACING.xs}
        paddingBottom={insets.bottom + SPACING.gutter}
        onScroll={(offset) => setIsScrolled(offset > HEADING_SCROLL_OFFSET)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackdrop: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  navigationBar: { paddingVertical: SPACING.sm },
  opaqueBar: { backgroundColor: colors.background },
  floatingBar: { position: "absolute", left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  floatingButton: {
    ...CORNERS.full,
    ...SHADOWS.accent,
    position: "absolute",
    end: SPACING.lg,
    width: SIZES.fab,
    height: SIZES.fab,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentFill,
  },
}));
