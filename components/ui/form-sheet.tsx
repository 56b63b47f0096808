import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, type PropsWithChildren, type ReactElement } from "react";
import {
  FormProvider,
  useFormState,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";

import { showToast } from "@/hooks/show-toast";
import { useServices } from "@/hooks/use-services";
import type { Dialog } from "@/libs/services/dialogs";

import { Button } from "./button";
import { Sheet } from "./sheet";

const DISCARD_DIALOG: Dialog<true> = {
  title: "Discard changes?",
  message: "What you entered has not been saved.",
  actions: [{ label: "Discard", value: true, isDestructive: true }],
  cancelLabel: "Keep editing",
};

interface FormSheetProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Resolves to true once it has saved and left the sheet, or to false to keep the sheet open. */
  onSubmit: (values: Output) => Promise<boolean>;
}

/** A sheet that submits its form at most once, and asks before discarding unsaved input. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { device, dialogs } = useServices();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  // Stays true after a save, because a second tap can arrive while the sheet is closing.
  const isSubmittedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmittedRef.current || (await dialogs.showDialog(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  const submitOnce = async (): Promise<void> => {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    await form.handleSubmit(
      async (values) => {
        isSubmittedRef.current = await onSubmit(values);
      },
      (errors) => {
        isSubmittedRef.current = false;
        device.playHaptic("error");
        // A text field takes focus and scrolls into view. A date field can stay off the screen.
        const [{ ref, message }] = Object.values(errors) as FieldError[];
        if (message && !ref?.focus) showToast("error", message);
      },
    )();
  };

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        footer={
          <Button
            label={submitLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={submitOnce}
          />
        }
      >
        {children}
      </Sheet>
    </FormProvider>
  );
}
