import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PriceField } from "@/components/pickers/price-field";
import { useTextField } from "@/components/ui/fields";
import { FieldError } from "@/components/ui/form-row";
import { Card, Separator } from "@/components/ui/group";
import { ItemTile } from "@/components/ui/item-tile";
import { Row } from "@/components/ui/layout";
import { SecondaryText, Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { CORNERS, SIZES, SPACING } from "@/components/ui/tokens";
import { Touchable } from "@/components/ui/touchable";
import { useTilePicker } from "@/hooks/use-pickers";
import type { CatalogueEntry } from "@/libs/catalogue/entries";
import { suggestEntries } from "@/libs/catalogue/lookup";

import { useItemForm } from "./use-item-form";

function SuggestionRow({
  entry,
  onPress,
}: {
  entry: CatalogueEntry;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={`Use suggestion ${entry.name}`}
      onPress={onPress}
      style={styles.suggestion}
    >
      <ItemTile item={{ ...entry, color: null }} size={30} />
      <Text numberOfLines={1} style={styles.fill}>
        {entry.name}
      </Text>
      <SecondaryText>{entry.category}</SecondaryText>
    </Touchable>
  );
}

export function NameAndPriceCard({ isBlankItem }: { isBlankItem: boolean }): ReactElement {
  const { form, values, setValues } = useItemForm();
  const { inputProps, error } = useTextField("name");
  const openTilePicker = useTilePicker();
  const [acceptedName, setAcceptedName] = useState("");
  // Typing an amount means that the user has moved on from the name.
  const isSuggesting = isBlankItem && values.amount === "" && values.name !== acceptedName;

  const acceptSuggestion = (entry: CatalogueEntry): void => {
    setValues({
      name: entry.name,
      kind: entry.kind,
      category: entry.category,
      icon: null,
      color: null,
    });
    setAcceptedName(entry.name);
    form.setFocus("amount");
  };
  const editTile = (): void =>
    openTilePicker({ tile: values, onChange: ({ icon, color }) => setValues({ icon, color }) });

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.nameRow}>
        <Touchable aria-label="Change icon and colour" onPress={editTile}>
          <ItemTile item={values} size={52} />
        </Touchable>
        <TextInput
          {...inputProps}
          label="Name"
          variant="heading"
          autoFocus={isBlankItem}
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("amount")}
          style={styles.fill}
        />
      </Row>
      <FieldError message={error} />
      {isSuggesting &&
        suggestEntries(values.name).map((entry) => (
          <SuggestionRow key={entry.name} entry={entry} onPress={() => acceptSuggestion(entry)} />
        ))}
      <Separator />
      <PriceField label="Amount" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.row, gap: 0, paddingVertical: SPACING.xxs },
  nameRow: { paddingVertical: SPACING.md },
  fill: { flex: 1 },
  suggestion: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 23,
    paddingStart: 11,
  },
});
