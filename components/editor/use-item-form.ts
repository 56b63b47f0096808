import { useFormContext, useWatch, type UseFormReturn } from "react-hook-form";

import type { ItemFormValues } from "@/libs/forms/item-form";

interface ItemForm {
  form: UseFormReturn<ItemFormValues>;
  values: ItemFormValues;
  setValues: (changes: Partial<ItemFormValues>) => void;
}

export function useItemForm(): ItemForm {
  const form = useFormContext<ItemFormValues>();
  const values = useWatch({ control: form.control }) as ItemFormValues;
  const setValues = (changes: Partial<ItemFormValues>): void => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof ItemFormValues, value, { shouldDirty: true });
    }
    if (form.formState.isSubmitted) void form.trigger();
  };
  return { form, values, setValues };
}
