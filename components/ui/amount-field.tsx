import type { PropsWithChildren, ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { Pressable, StyleSheet, View } from "react-native";

import { useEnvironment } from "@/hooks/use-environment";
import type { CurrencyCode } from "@/libs/ledger/currencies";

import { useTextField } from "./fields";
import { FieldError } from "./form-row";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { TextInput } from "./text-input";
import { SPACING, type TextVariant } from "./tokens";

/** The type is already large, and a larger scale would push the amount off the screen. */
const MAX_FONT_SCALE = 1.2;

interface AmountFieldProps extends PropsWithChildren {
  name: string;
  label: string;
  currency: CurrencyCode;
  isCentered?: boolean;
}

function getVariant(characterCount: number, isCentered: boolean): TextVariant {
  if (isCentered) return characterCount <= 8 ? "figureLarge" : "figure";
  return characterCount <= 7 ? "title" : "heading";
}

/** A currency symbol and an amount input. `children` go at the end of the row. */
export function AmountField({
  name,
  label,
  currency,
  isCentered = false,
  children,
}: AmountFieldProps): ReactElement {
  const { formatter } = useEnvironment();
  const { setFocus } = useFormContext();
  const { inputProps, error } = useTextField(name);
  const symbol = formatter.getCurrencySymbol(currency);
  const placeholder = formatter.formatAmountInput({ amountMinor: 0, currency });
  const displayedText = inputProps.value || placeholder;
  const typeProps = {
    variant: getVariant(symbol.length + displayedText.length, isCentered),
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <Column centered={isCentered}>
      <Row style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setFocus(name)}
          style={[styles.amount, isCentered && styles.centered]}
        >
          <Text
            {...typeProps}
            color={inputProps.value ? "text" : "secondaryText"}
            style={[styles.symbol, /[a-z.]$/i.test(symbol) && styles.letterSymbol]}
          >
            {symbol}
          </Text>
          <View style={styles.inputFrame}>
            {/* An invisible copy sizes the input, which keeps the symbol beside the digits. */}
            <Text {...typeProps} aria-hidden numberOfLines={1} style={styles.sizingText}>
              {displayedText}
            </Text>
            <TextInput
              {...typeProps}
              {...inputProps}
              label={label}
              placeholder={placeholder}
              inputMode="decimal"
              selectTextOnFocus
              style={styles.input}
            />
          </View>
        </Pressable>
        {children}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "stretch" },
  amount: { flex: 1, minHeight: 62, flexDirection: "row", alignItems: "center" },
  centered: { justifyContent: "center" },
  symbol: { flexShrink: 0 },
  letterSymbol: { marginEnd: SPACING.xs },
  inputFrame: { flexShrink: 1, alignSelf: "stretch", justifyContent: "center" },
  sizingText: { opacity: 0, paddingEnd: SPACING.sm },
  input: { position: "absolute", width: "100%", height: "100%" },
});
