import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { TileFields } from "@/libs/catalogue/tile";
import type { Money } from "@/libs/ledger/money";

import { Amount } from "./amount";
import { ItemTile } from "./item-tile";
import { Column, Row } from "./layout";
import { SecondaryText, Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SIZES, SPACING } from "./tokens";

// With less room than this, the amount or the caption moves to its own line.
const MIN_NAME_WIDTH = 56;
const MIN_SUBTITLE_WIDTH = 88;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" style={styles.card}>
      {leading}
      <ItemTile item={item} />
      <Column fill gap="xxs">
        <Row wrap>
          <Text
            variant="row"
            numberOfLines={1}
            style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}
          >
            {item.name}
          </Text>
          {amount && <Amount money={amount} />}
        </Row>
        <Row wrap gap="xs">
          <SecondaryText style={{ flexGrow: 1, flexBasis: MIN_SUBTITLE_WIDTH * fontScale }}>
            {subtitle}
          </SecondaryText>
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
  spacing: { paddingBottom: SPACING.sm },
}));
