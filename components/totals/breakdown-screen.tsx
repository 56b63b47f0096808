import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Card, GroupCell, type GroupPosition } from "@/components/ui/group";
import { ItemTile } from "@/components/ui/item-tile";
import { Column, Row } from "@/components/ui/layout";
import type { Choice } from "@/components/ui/option";
import { StackScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { useBreakdown } from "@/hooks/use-queries";
import { describeRange } from "@/libs/display/periods";
import {
  getStackedMinor,
  type BreakdownDimension,
  type BreakdownRequest,
  type BreakdownRow,
} from "@/libs/ledger/breakdown";
import { getCurrency, isCurrencyCode } from "@/libs/ledger/currencies";
import { isLocalDate } from "@/libs/ledger/local-date";

import { FigureLegend } from "./figure-legend";
import { FigurePair } from "./figure-pair";
import { StackedBar } from "./stacked-bar";

const DIMENSION_CHOICES: Choice<BreakdownDimension>[] = [
  { value: "item", label: "Item" },
  { value: "category", label: "Category" },
  { value: "paymentMethod", label: "Payment method" },
];

interface BreakdownCellProps extends GroupPosition {
  row: BreakdownRow;
  request: BreakdownRequest;
  maxMinor: number;
}

function BreakdownCell({ row, request, maxMinor, ...position }: BreakdownCellProps): ReactElement {
  return (
    <GroupCell {...position}>
      <Column accessible gap="sm" style={styles.cell}>
        <Row>
          {request.dimension === "item" && <ItemTile item={row.item} size={26} />}
          <Text variant="row" numberOfLines={1}>
            {row.label ?? (request.dimension === "category" ? "No category" : "No payment method")}
          </Text>
        </Row>
        <View style={styles.bar}>
          <StackedBar figures={row} maxMinor={maxMinor} direction="row" />
        </View>
        <FigureLegend figures={row} currency={request.currency} />
      </Column>
    </GroupCell>
  );
}

function BreakdownList({ currency, range }: Omit<BreakdownRequest, "dimension">): ReactElement {
  const { formatter } = useEnvironment();
  const [dimension, setDimension] = useState<BreakdownDimension>("item");
  const request = { currency, range, dimension };
  const { total, rows } = useBreakdown(request);

  const header = (
    <Column gap="md" style={styles.header}>
      <Card>
        <Text variant="row">{describeRange(range, formatter)}</Text>
        <FigurePair figures={total} currency={currency} />
      </Card>
      <SegmentedControl
        label="Break down by"
        choices={DIMENSION_CHOICES}
        value={dimension}
        onChange={setDimension}
      />
    </Column>
  );

  return (
    <StackScreen title={getCurrency(currency).name} header={header}>
      {rows.map((row, index) => (
        <BreakdownCell
          key={row.item.id}
          row={row}
          request={request}
          maxMinor={getStackedMinor(rows[0])}
          index={index}
          rowCount={rows.length}
        />
      ))}
      {rows.length === 0 && (
        <EmptyState
          icon="poll"
          title="Nothing in this period"
          message="Go back to choose another period."
        />
      )}
    </StackScreen>
  );
}

export function BreakdownScreen(): ReactElement {
  const { currency, from, to } = useLocalSearchParams<{
    currency: string;
    from: string;
    to: string;
  }>();
  const isValidRoute = isCurrencyCode(currency) && isLocalDate(from) && isLocalDate(to);
  return isValidRoute ? (
    <BreakdownList currency={currency} range={{ from, to }} />
  ) : (
    <Redirect href="/totals" />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  cell: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  bar: { height: 12 },
});
