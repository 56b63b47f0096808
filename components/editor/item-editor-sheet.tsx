import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, type Resolver } from "react-hook-form";

import { MissingItemSheet } from "@/components/detail/missing-item";
import { TextField } from "@/components/ui/fields";
import { LinkRow } from "@/components/ui/form-row";
import { FormSheet } from "@/components/ui/form-sheet";
import { Group } from "@/components/ui/group";
import { findTrackedItem } from "@/db/queries/items";
import { closeScreen, getItemHref, type EditorMode } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useSnapshot } from "@/hooks/use-queries";
import { useSaveItem } from "@/hooks/use-save-item";
import { useDefaultCurrency } from "@/hooks/use-settings";
import {
  createItemFormSchema,
  toItemFormValues,
  type ItemFormValues,
} from "@/libs/forms/item-form";
import { buildItemCopy } from "@/libs/ledger/item-copy";
import { DEFAULT_ITEM_FIELDS, getItemFields, type ItemFields } from "@/libs/ledger/item-fields";
import type { TrackedItem } from "@/libs/ledger/occurrences";

import { ContractGroups } from "./contract-groups";
import { KindAndScheduleFields } from "./kind-and-schedule-fields";
import { NameAndPriceCard } from "./name-and-price-card";
import { ReminderGroup } from "./reminder-group";

const TITLES = { edit: "Edit item", duplicate: "Duplicate item", convert: "Convert to paid" };

interface ItemEditorProps {
  /** Null for a blank item. */
  source: TrackedItem | null;
  mode: EditorMode;
}

function useInitialValues({ source, mode }: ItemEditorProps): ItemFormValues {
  const environment = useEnvironment();
  const currency = useDefaultCurrency();
  const { today } = environment;
  if (source === null) {
    const blankFields = {
      ...DEFAULT_ITEM_FIELDS,
      name: "",
      amountMinor: 0,
      currency,
      anchorDate: today,
    };
    return { ...toItemFormValues(blankFields, environment), amount: "" };
  }
  const fields =
    mode === "duplicate" ? buildItemCopy(source, today).fields : getItemFields(source, today);
  return toItemFormValues(
    mode === "convert" ? { ...fields, kind: "subscription" } : fields,
    environment,
  );
}

function ItemEditor({ source, mode }: ItemEditorProps): ReactElement {
  const environment = useEnvironment();
  const { saveNewItem, saveEdit } = useSaveItem();
  // An end date or notice period can become invalid, and its error must not be hidden.
  const [areOptionsVisible, setAreOptionsVisible] = useState(
    Boolean(source?.item.endDate ?? source?.item.noticePeriod),
  );
  const editedTerms = mode === "duplicate" ? null : source;

  const resolver: Resolver<ItemFormValues, unknown, ItemFields> = (values, ...options) =>
    zodResolver(createItemFormSchema(values, environment))(values, ...options);
  const form = useForm({ defaultValues: useInitialValues({ source, mode }), resolver });

  const saveItem = async (fields: ItemFields): Promise<boolean> => {
    if (editedTerms === null) {
      const itemId = await saveNewItem(fields, source);
      if (itemId !== null) router.replace(getItemHref(itemId));
      return itemId !== null;
    }
    const isSaved = await saveEdit(fields, editedTerms);
    if (isSaved) closeScreen();
    return isSaved;
  };

  return (
    <FormSheet
      title={source === null ? "New item" : TITLES[mode]}
      form={form}
      submitLabel="Save"
      onSubmit={saveItem}
    >
      <NameAndPriceCard isBlankItem={source === null} />
      <KindAndScheduleFields editedTerms={editedTerms} />
      <ReminderGroup />
      <Group>
        <TextField name="notes" label="Notes" multiline />
        {!areOptionsVisible && (
          <LinkRow label="More options" onPress={() => setAreOptionsVisible(true)} />
        )}
      </Group>
      {areOptionsVisible && <ContractGroups editedTerms={editedTerms} />}
    </FormSheet>
  );
}

export function ItemEditorSheet(): ReactElement {
  const { itemId, mode = "edit" } = useLocalSearchParams<{ itemId?: string; mode?: EditorMode }>();
  const source = useSnapshot((database) => (itemId ? findTrackedItem(database, itemId) : null));
  return itemId && source === null ? (
    <MissingItemSheet />
  ) : (
    <ItemEditor source={source} mode={mode} />
  );
}
