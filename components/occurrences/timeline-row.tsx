import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Amount } from "@/components/ui/amount";
import { Badge, Dot, type DotProps } from "@/components/ui/dot";
import { GroupCell, type GroupPosition } from "@/components/ui/group";
import { Column, Row, SplitRow } from "@/components/ui/layout";
import { SecondaryText, Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/components/ui/tokens";
import { Touchable } from "@/components/ui/touchable";
import { useEnvironment } from "@/hooks/use-environment";
import type { Money } from "@/libs/ledger/money";

const DOT_SIZE = 10;

export interface TimelineRowProps extends GroupPosition {
  dot: DotProps;
  label: string;
  amount: Money | null;
  badge?: string;
  note?: string;
  /** Marks an amount that does not count: a reversed record or a skipped date. */
  isVoid?: boolean;
  onPress?: () => void;
}

/** One date of one item, as a row of a group. */
export function TimelineRow({
  dot,
  label,
  amount,
  badge,
  note,
  isVoid,
  onPress,
  ...position
}: TimelineRowProps): ReactElement {
  const { formatter } = useEnvironment();
  const color = isVoid ? "secondaryText" : "text";
  const sentence = [label, amount && formatter.formatMoney(amount), badge, note]
    .filter(Boolean)
    .join(", ");
  const content = (
    <Row gap="md" style={styles.row}>
      <Dot {...dot} size={DOT_SIZE} />
      <Column fill>
        <SplitRow>
          <Row wrap style={styles.label}>
            <Text variant="paragraph" color={color}>
              {label}
            </Text>
            {badge ? <Badge label={badge} color="overdue" /> : null}
          </Row>
          {amount && (
            <Amount
              money={amount}
              variant="paragraph"
              color={color}
              style={isVoid && styles.voidAmount}
            />
          )}
        </SplitRow>
        {note ? <SecondaryText numberOfLines={3}>{note}</SecondaryText> : null}
      </Column>
    </Row>
  );

  return (
    <GroupCell {...position} separatorInset={SPACING.gutter + DOT_SIZE + SPACING.md}>
      {onPress ? (
        <Touchable aria-label={sentence} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </GroupCell>
  );
}

export const VOID_DOT: DotProps = { isSolid: false, color: "secondaryText" };

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  voidAmount: { textDecorationLine: "line-through" },
});
