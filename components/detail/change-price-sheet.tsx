import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch, type Resolver } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { PriceField } from "@/components/pickers/price-field";
import { DateField } from "@/components/ui/fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Group } from "@/components/ui/group";
import { ItemHeading } from "@/components/ui/item-heading";
import { Column } from "@/components/ui/layout";
import { SecondaryText } from "@/components/ui/text";
import { SPACING } from "@/components/ui/tokens";
import { changePrice } from "@/db/commands/items";
import { closeScreen } from "@/hooks/navigation";
import { useCommand } from "@/hooks/use-command";
import { useEnvironment } from "@/hooks/use-environment";
import { describeCycle } from "@/libs/display/labels";
import { createAmountField, dateField } from "@/libs/forms/field-schemas";
import { findNextUnconfirmed } from "@/libs/ledger/occurrences";
import { getPriceInForce } from "@/libs/ledger/prices";

import type { ItemSheetProps } from "./item-sheet-route";

interface PriceValues<Amount> {
  amount: Amount;
  currency: string;
  date: string;
}

export function ChangePriceSheet({ trackedItem }: ItemSheetProps): ReactElement {
  const environment = useEnvironment();
  const { today, formatter } = environment;
  const { item } = trackedItem;
  const currentPrice = getPriceInForce(trackedItem, today);
  const runCommand = useCommand("change-price", changePrice);

  const resolver: Resolver<PriceValues<string>, unknown, PriceValues<number>> = (
    values,
    ...options
  ) => {
    const schema = z.object({
      amount: createAmountField(values.currency, environment),
      currency: z.string(),
      date: dateField,
    });
    return zodResolver(schema)(values, ...options);
  };
  const form = useForm({
    defaultValues: { amount: "", currency: currentPrice.currency, date: today },
    resolver,
  });
  const firstOccurrence = findNextUnconfirmed(
    trackedItem,
    useWatch({ control: form.control, name: "date" }),
  );
  const firstDateText = firstOccurrence
    ? `First projected at this price: ${formatter.formatDate(firstOccurrence.dueDate)}. `
    : "";

  const submitPrice = async ({ amount, currency, date }: PriceValues<number>): Promise<boolean> => {
    const { ok } = await runCommand({
      itemId: item.id,
      date,
      price: { amountMinor: amount, currency },
    });
    if (ok) closeScreen();
    return ok;
  };

  return (
    <FormSheet title="Change price" form={form} submitLabel="Save new price" onSubmit={submitPrice}>
      <ItemHeading
        item={item}
        subtitle={`Now ${formatter.formatMoney(currentPrice)} ${describeCycle(item)}`}
      />
      <Group footnote={`${firstDateText}Confirmed charges keep their amounts.`}>
        <Column style={styles.price}>
          <SecondaryText>New amount</SecondaryText>
          <PriceField label="New amount" />
        </Column>
        <DateField name="date" label="Effective from" />
      </Group>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  price: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
