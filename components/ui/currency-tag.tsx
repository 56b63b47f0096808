import type { ReactElement } from "react";
import { View } from "react-native";

import type { CurrencyCode } from "@/libs/ledger/currencies";

import { Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SPACING } from "./tokens";

export function CurrencyTag({ currency }: { currency: CurrencyCode }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <Text variant="label" color="accent">
        {currency}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    ...CORNERS.small,
    minWidth: 44,
    alignItems: "center",
    padding: SPACING.xs,
    backgroundColor: colors.accentTint,
  },
}));
