import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { AmountField } from "@/components/ui/amount-field";
import { ValuePill } from "@/components/ui/control-rows";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useCurrencyPicker } from "@/hooks/use-pickers";

/** Edits the form's `amount` and `currency`. A new currency keeps the typed text and revalidates it. */
export function PriceField({ label }: { label: string }): ReactElement {
  const openCurrencyPicker = useCurrencyPicker();
  const { value: currency, onChange } = useController<{ amount: string; currency: string }>({
    name: "currency",
    rules: { deps: ["amount"] },
  }).field;
  return (
    <AmountField name="amount" label={label} currency={currency}>
      <Touchable
        aria-label={`Currency, ${currency}`}
        onPress={() => openCurrencyPicker({ selectedCurrency: currency, onSelect: onChange })}
      >
        <ValuePill text={currency}>
          <Icon name="unfold-more-horizontal" size={16} />
        </ValuePill>
      </Touchable>
    </AmountField>
  );
}
