import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { createTypedConfirmationField } from "@/libs/forms/field-schemas";

import { TextField } from "./fields";
import { FormSheet } from "./form-sheet";
import { Group } from "./group";

interface TypedConfirmationSheetProps extends PropsWithChildren {
  title: string;
  expectedText: string;
  submitLabel: string;
  onConfirm: () => Promise<boolean>;
}

/** Guards an action that cannot be undone. `children` explain what it removes. */
export function TypedConfirmationSheet({
  expectedText,
  onConfirm,
  children,
  ...props
}: TypedConfirmationSheetProps): ReactElement {
  const schema = z.object({ typedText: createTypedConfirmationField(expectedText) });
  const form = useForm({ defaultValues: { typedText: "" }, resolver: zodResolver(schema) });
  const label = `Type “${expectedText}” to confirm`;
  return (
    <FormSheet {...props} form={form} isDestructive onSubmit={onConfirm}>
      {children}
      <Group title={label}>
        <TextField
          name="typedText"
          label={label}
          placeholder="Type here"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Group>
    </FormSheet>
  );
}
