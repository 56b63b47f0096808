import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TileFields } from "@/libs/catalogue/tile";

import { ItemTile } from "./item-tile";
import { Column } from "./layout";
import { Text } from "./text";
import { SPACING } from "./tokens";

/** The large tile and the name at the top of a screen about one item. */
export function ItemHeading({
  item,
  subtitle,
  children,
}: PropsWithChildren<{ item: TileFields; subtitle?: string }>): ReactElement {
  return (
    <Column centered gap="xxs" style={styles.heading}>
      <ItemTile item={item} size={64} />
      <Text role="heading" variant="heading" align="center" style={styles.name}>
        {item.name}
      </Text>
      {subtitle ? (
        <Text variant="paragraph" color="secondaryText" align="center">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.xs },
  name: { marginTop: SPACING.sm, maxWidth: "100%" },
});
