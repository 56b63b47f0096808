import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useColors } from "./theme";
import { TYPOGRAPHY, type ColorName, type TextVariant } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}

export function SecondaryText(props: TextProps): ReactElement {
  return <Text variant="secondary" color="secondaryText" {...props} />;
}
