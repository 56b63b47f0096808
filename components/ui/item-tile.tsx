import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { resolveTile, type Tile, type TileFields } from "@/libs/catalogue/tile";

import { Icon } from "./icon";
import { Text } from "./text";
import { useColors } from "./theme";
import { SIZES } from "./tokens";

export const TILE_RADIUS_RATIO = 0.27;

export function TileFrame({
  color,
  size,
  children,
}: PropsWithChildren<{ color: string; size: number }>): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: size * TILE_RADIUS_RATIO,
          backgroundColor: color,
        },
      ]}
    >
      {children}
    </View>
  );
}

function TileGlyph({ tile, size }: { tile: Tile; size: number }): ReactElement {
  const colors = useColors();
  if (tile.type === "brand") {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={tile.path} fill={colors.onFill} />
      </Svg>
    );
  }
  if (tile.type === "generic") {
    return <Icon name={tile.glyphName} size={size * 1.1} color="onFill" />;
  }
  if (tile.letter === "") return <Icon name="shape" size={size} color="onFill" />;
  return (
    <Text
      variant="heading"
      color="onFill"
      allowFontScaling={false}
      style={{ fontSize: size * 0.85 }}
    >
      {tile.letter}
    </Text>
  );
}

export function ItemTile({
  item,
  size = SIZES.tile,
}: {
  item: TileFields;
  size?: number;
}): ReactElement {
  const tile = resolveTile(item);
  return (
    <TileFrame color={tile.color} size={size}>
      <TileGlyph tile={tile} size={Math.round(size * 0.55)} />
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderCurve: "continuous", alignItems: "center", justifyContent: "center" },
});
