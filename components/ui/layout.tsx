import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "./tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space along the parent's main axis. */
  fill?: boolean;
}

export function Column({
  gap,
  fill,
  centered,
  style,
  ...props
}: StackProps & { centered?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        gap && { gap: SPACING[gap] },
        fill && styles.fill,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  fill,
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** Puts its children at opposite ends, and wraps them when they do not fit on one line. */
export function SplitRow({ style, ...props }: StackProps): ReactElement {
  return <Row {...props} wrap style={[styles.split, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  split: { justifyContent: "space-between" },
});
