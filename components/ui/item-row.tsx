import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { TileFields } from "@/libs/catalogue/tile";
import type { Money } from "@/libs/ledger/money";

import { Amount } from "./amount";
import { ItemTile } from "./item-tile";
import { Column, Row } from "./layout";
import { SecondaryText, Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SIZES, SPACING } from "./tokens";

interface ItemRowProps {
  item: TileFields;
  subtitle: ReactNode;
  amount?: Money | null;
  /** Shown under the amount. */
  caption?: ReactNode;
  leading?: ReactNode;
}

/** The card that shows an item in a list. The name truncates, and the amount never does. */
export function ItemRow({ item, subtitle, amount, caption, leading }: ItemRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.card}>
      {leading}
      <ItemTile item={item} />
      <Column fill gap="xxs">
        <Row wrap>
          <Text variant="row" numberOfLines={1} style={styles.name}>
            {item.name}
          </Text>
          {amount && <Amount money={amount} />}
        </Row>
        <Row wrap gap="xs">
          <SecondaryText style={styles.subtitle}>{subtitle}</SecondaryText>
          {caption}
        </Row>
      </Column>
    </Row>
  );
}

/** Adds the gap below a card in a list. */
export function RowSpacing({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().spacing}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...CORNERS.row,
    minHeight: SIZES.row,
    padding: SPACING.md,
    paddingEnd: 14,
    backgroundColor: colors.surface,
  },
  name: { flexGrow: 1, flexBasis: 56 },
  subtitle: { flexGrow: 1, flexBasis: 88 },
  spacing: { paddingBottom: SPACING.sm },
}));
