import { Redirect } from "expo-router";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, TextButton } from "@/components/ui/button";
import { Group } from "@/components/ui/group";
import { ItemTile } from "@/components/ui/item-tile";
import { Column } from "@/components/ui/layout";
import { Option } from "@/components/ui/option";
import { Sheet } from "@/components/ui/sheet";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SPACING } from "@/components/ui/tokens";
import { closeScreen } from "@/hooks/navigation";
import { tileRequestAtom } from "@/hooks/use-pickers";
import { TILE_COLORS } from "@/libs/catalogue/generic-glyphs";
import { GLYPH_CHOICES, type TileFields } from "@/libs/catalogue/tile";

const SWATCH_SIZE = 36;

export function TileSheet(): ReactElement {
  const styles = useStyles();
  const [request, setRequest] = useAtom(tileRequestAtom);
  if (!request) return <Redirect href="/" />;

  const { tile } = request;
  const changeTile = (changes: Partial<TileFields>): void => {
    const nextTile = { ...tile, ...changes };
    setRequest({ ...request, tile: nextTile });
    request.onChange(nextTile);
  };

  return (
    <Sheet title="Icon and colour" footer={<Button label="Done" onPress={closeScreen} />}>
      <Column centered>
        <ItemTile item={tile} size={72} />
        <TextButton
          label="Match the name"
          isDisabled={tile.icon === null && tile.color === null}
          onPress={() => changeTile({ icon: null, color: null })}
        />
      </Column>
      <Group title="Colour">
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {Object.entries(TILE_COLORS).map(([colorName, color]) => (
            <Option
              key={color}
              aria-label={colorName}
              isSelected={color === tile.color}
              onPress={() => changeTile({ color })}
              style={styles.cell}
            >
              <View
                style={[styles.ring, CORNERS.full, color === tile.color && styles.selectedRing]}
              >
                <View style={[styles.swatch, { backgroundColor: color }]} />
              </View>
            </Option>
          ))}
        </View>
      </Group>
      <Group title="Icon">
        <View role="radiogroup" aria-label="Icon" style={styles.grid}>
          {GLYPH_CHOICES.map(({ icon, title }) => (
            <Option
              key={icon}
              aria-label={title}
              isSelected={icon === tile.icon}
              onPress={() => changeTile({ icon })}
              style={styles.cell}
            >
              <View style={[styles.ring, icon === tile.icon && styles.selectedRing]}>
                <ItemTile item={{ ...tile, icon }} size={SWATCH_SIZE} />
              </View>
            </Option>
          ))}
        </View>
      </Group>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.sm },
  cell: { width: "16.66%", height: 50, alignItems: "center", justifyContent: "center" },
  ring: { padding: SPACING.xxs, borderRadius: 14, borderWidth: 2, borderColor: "transparent" },
  selectedRing: { borderColor: colors.accent },
  swatch: { ...CORNERS.full, width: SWATCH_SIZE, height: SWATCH_SIZE },
}));
