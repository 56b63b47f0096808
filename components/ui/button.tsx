import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Text } from "./text";
import { useColors } from "./theme";
import { CORNERS, SIZES, SPACING, type ColorName } from "./tokens";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { background: "accentFill", text: "onFill" },
  secondary: { background: "accentTint", text: "accent" },
  destructive: { background: "destructiveFill", text: "onFill" },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, text } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      <Text variant="button" color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  color = "accent",
  isDisabled,
}: Action & { color?: ColorName; isDisabled?: boolean }): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.textButton}>
      <Text variant="row" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CORNERS.full,
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  textButton: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: "center",
  },
});
