import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { useColors } from "./theme";
import type { ColorName } from "./tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control that holds it carries the label. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
