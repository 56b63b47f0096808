import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useColors } from "./theme";
import { SIZES, TYPOGRAPHY, type TextVariant } from "./tokens";

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  variant = "body",
  style,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      {...props}
      style={[TYPOGRAPHY[variant], styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZES.touchTarget, minWidth: 0, padding: 0 },
});
