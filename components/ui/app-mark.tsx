import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { APP_MARK } from "./app-mark-shape";
import { TILE_RADIUS_RATIO, TileFrame } from "./item-tile";
import { useColors } from "./theme";
import { SHADOWS } from "./tokens";

const SIZE = 96;

export function AppMark(): ReactElement {
  const colors = useColors();
  return (
    <View style={[SHADOWS.accent, { borderRadius: SIZE * TILE_RADIUS_RATIO }]}>
      <TileFrame color={colors.accentFill} size={SIZE}>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
          <Path
            d={APP_MARK.ringPath}
            fill="none"
            stroke={colors.onFill}
            strokeWidth={APP_MARK.ringWidth}
            strokeLinecap="round"
          />
          <Circle {...APP_MARK.dot} fill={colors.onFill} />
        </Svg>
      </TileFrame>
    </View>
  );
}
