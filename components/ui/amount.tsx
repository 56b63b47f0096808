import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useEnvironment } from "@/hooks/use-environment";
import type { Money } from "@/libs/ledger/money";

import { Text, type TextProps } from "./text";
import { TYPOGRAPHY } from "./tokens";

/** The font size times the character count that fits a card on a 320-point screen. */
const FIGURE_SIZE_BUDGET = 390;

interface AmountProps extends Pick<TextProps, "variant" | "color" | "style"> {
  money: Money;
}

/** An amount stays on one line. Where that line is too narrow, its type shrinks. */
function SingleLineText({ style, ...props }: TextProps): ReactElement {
  return (
    <Text {...props} numberOfLines={1} adjustsFontSizeToFit style={[styles.singleLine, style]} />
  );
}

/** An amount in a column, with tabular figures. */
export function Amount({ money, variant = "row", color, style }: AmountProps): ReactElement {
  const { formatter } = useEnvironment();
  return (
    <SingleLineText variant={variant} color={color} style={[styles.tabular, style]}>
      {formatter.formatMoney(money)}
    </SingleLineText>
  );
}

/** A headline amount. */
export function Figure({
  money,
  variant = "figure",
  color,
}: Omit<AmountProps, "style">): ReactElement {
  const text = useEnvironment().formatter.formatMoney(money);
  const fontSize = Math.min(
    TYPOGRAPHY[variant].fontSize,
    Math.floor(FIGURE_SIZE_BUDGET / text.length),
  );
  return (
    <SingleLineText variant={variant} color={color} style={{ fontSize }}>
      {text}
    </SingleLineText>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexShrink: 0, maxWidth: "100%" },
  tabular: { fontVariant: ["tabular-nums"] },
});
