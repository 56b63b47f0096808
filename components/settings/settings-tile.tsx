import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { TileFrame } from "@/components/ui/item-tile";
import { SETTINGS_TILE_COLORS, SPACING } from "@/components/ui/tokens";

const TILE_SIZE = 30;

/** Starts a separator under the label of a row that has a tile. */
export const TILE_ROW_INSET = SPACING.gutter + TILE_SIZE + SPACING.md;

export function SettingsTile({
  icon,
  color,
}: {
  icon: IconName;
  color: keyof typeof SETTINGS_TILE_COLORS;
}): ReactElement {
  return (
    <TileFrame color={SETTINGS_TILE_COLORS[color]} size={TILE_SIZE}>
      <Icon name={icon} size={19} color="onFill" />
    </TileFrame>
  );
}
