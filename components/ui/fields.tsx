// Controls that are bound by `name` to the enclosing react-hook-form `FormProvider`.
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateRow } from "./control-rows";
import { FieldError, FormRow } from "./form-row";
import { TextInput, type TextInputProps } from "./text-input";
import { SIZES, SPACING } from "./tokens";

interface TextFieldProps extends TextInputProps {
  name: string;
}

export function useTextField(name: string): {
  inputProps: Pick<TextInputProps, "ref" | "onChangeText" | "onBlur"> & { value: string };
  error?: string;
} {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return {
    inputProps: { ref, value, onChangeText: onChange, onBlur },
    error: fieldState.error?.message,
  };
}

/** A field that fills its row and shows its label as the placeholder. */
export function TextField({ name, style, ...props }: TextFieldProps): ReactElement {
  const { inputProps, error } = useTextField(name);
  return (
    <View style={styles.container}>
      <TextInput
        {...props}
        {...inputProps}
        style={[styles.fullWidthInput, props.multiline && styles.multilineInput, style]}
      />
      <FieldError message={error} />
    </View>
  );
}

/** A field at the end of a labelled row. */
export function InlineTextField({ name, ...props }: TextFieldProps): ReactElement {
  const { inputProps, error } = useTextField(name);
  return (
    <FormRow label={props.label} error={error}>
      <TextInput {...props} {...inputProps} style={styles.inlineInput} />
    </FormRow>
  );
}

export function DateField({ name, label }: { name: string; label: string }): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <DateRow
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gutter },
  fullWidthInput: { minHeight: SIZES.formRow },
  multilineInput: { paddingTop: 15, paddingBottom: SPACING.md, textAlignVertical: "top" },
  inlineInput: { flexGrow: 1, flexBasis: 72, textAlign: "right" },
});
