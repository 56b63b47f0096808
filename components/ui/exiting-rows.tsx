// A recycling list reassigns a removed row's view instead of unmounting it, so the usual exit
// animations never run. These keep the row in the list until it has collapsed.
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { ANIMATION_MILLISECONDS } from "./tokens";

interface ExitingRows {
  rows: ReactElement[];
  exitingKeys: Set<string | null>;
}

/** Returns the previous rows for the length of one animation after `currentRows` loses any. */
export function useExitingRows(currentRows: ReactElement[], isEnabled: boolean): ExitingRows {
  const [previousRows, setPreviousRows] = useState(isEnabled ? currentRows : []);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => setPreviousRows(currentRows), ANIMATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [currentRows, isEnabled]);

  const exitingKeys = new Set(previousRows.map(({ key }) => key));
  for (const { key } of currentRows) exitingKeys.delete(key);
  return { rows: exitingKeys.size > 0 ? previousRows : currentRows, exitingKeys };
}

export function CollapsibleRow({
  isCollapsed,
  children,
}: PropsWithChildren<{ isCollapsed: boolean }>): ReactElement {
  const progress = useSharedValue(0);
  const height = useSharedValue(0);
  useEffect(() => {
    progress.set(isCollapsed ? withTiming(1, { duration: ANIMATION_MILLISECONDS }) : 0);
  }, [isCollapsed, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
  }));

  return (
    <Animated.View style={animatedStyle}>
      <View
        aria-hidden={isCollapsed}
        style={isCollapsed && styles.inert}
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
