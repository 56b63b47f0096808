import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CurrencyTag } from "@/components/ui/currency-tag";
import { Card } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { SecondaryText, Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/components/ui/tokens";
import { Touchable } from "@/components/ui/touchable";
import { getCurrency } from "@/libs/ledger/currencies";
import type { DateRange } from "@/libs/ledger/local-date";
import { countEntries, type CurrencyTotal } from "@/libs/ledger/totals";

import { FigurePair } from "./figure-pair";
import { TotalsChart } from "./totals-chart";

export function CurrencyCard({
  total,
  range,
}: {
  total: CurrencyTotal;
  range: DateRange;
}): ReactElement {
  const { currency } = total;
  const { name } = getCurrency(currency);
  const openBreakdown = (): void =>
    router.navigate({ pathname: "/breakdown", params: { currency, ...range } });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, show breakdown`}
        onPress={openBreakdown}
        style={styles.header}
      >
        <CurrencyTag currency={currency} />
        <Text variant="row" style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-right" size={20} color="secondaryText" />
      </Touchable>
      <Touchable role="none" accessible={false} tabIndex={-1} onPress={openBreakdown}>
        <FigurePair figures={total} currency={currency} overdueCount={total.overdueCount} />
      </Touchable>
      {countEntries(total) > 0 ? (
        <TotalsChart total={total} />
      ) : (
        <SecondaryText>Nothing in this period.</SecondaryText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    marginBottom: SPACING.md,
    gap: SPACING.sm,
  },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  name: { flex: 1 },
});
