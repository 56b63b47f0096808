import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { DoneSheet } from "@/components/transfer/message-sheet";
import { Button, TextButton } from "@/components/ui/button";
import { TextField } from "@/components/ui/fields";
import { Group } from "@/components/ui/group";
import { Sheet } from "@/components/ui/sheet";
import { EMPTY_FEEDBACK_DRAFT } from "@/db/feedback-draft";
import { useDiagnostics, useFeedbackDelivery } from "@/hooks/use-feedback-delivery";
import { useFeedbackDraft } from "@/hooks/use-feedback-draft";
import { useServices } from "@/hooks/use-services";
import { feedbackTextSchema } from "@/libs/feedback/contract";
import type { Dialog } from "@/libs/services/dialogs";

import { DeliveryNotice } from "./delivery-notice";
import { DiagnosticsPreview } from "./diagnostics-preview";
import { ScreenshotStrip } from "./screenshot-strip";

const CLEAR_DIALOG: Dialog<true> = {
  title: "Clear this draft?",
  message: "Your message, e-mail address and screenshots are removed.",
  actions: [{ label: "Clear", value: true, isDestructive: true }],
  cancelLabel: "Keep",
};

export function FeedbackSheet(): ReactElement {
  const { device, dialogs, feedbackClient, screenshotStore } = useServices();
  const { draft, updateDraft, addScreenshots } = useFeedbackDraft();
  const { screenshotNames, ...text } = draft;
  const diagnostics = useDiagnostics();
  const form = useForm({ defaultValues: text, resolver: zodResolver(feedbackTextSchema) });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void updateDraft(values),
      }),
    [form, updateDraft],
  );

  const clearDraft = async (): Promise<void> => {
    form.reset({ message: "", email: "" });
    await updateDraft(EMPTY_FEEDBACK_DRAFT);
  };
  const { status, sendFeedback, composeMail } = useFeedbackDelivery(clearDraft);
  if (status === "sent") {
    return (
      <DoneSheet sheetTitle="Feedback" title="Thank you" message="Your feedback has reached us." />
    );
  }

  const submission = {
    ...text,
    diagnostics,
    screenshotUris: screenshotNames.map(screenshotStore.getUri),
  };
  const createSubmitHandler = (deliverFeedback: typeof sendFeedback): (() => void) =>
    form.handleSubmit(
      (validText) => {
        Keyboard.dismiss();
        return deliverFeedback({ ...submission, ...validText });
      },
      () => device.playHaptic("error"),
    );
  const confirmClearing = async (): Promise<void> => {
    if (await dialogs.showDialog(CLEAR_DIALOG)) await clearDraft();
  };

  const isSending = status === "sending";
  const hasContent = text.message !== "" || text.email !== "" || screenshotNames.length > 0;
  const footer = (
    <>
      <DeliveryNotice status={status} submission={submission} />
      {feedbackClient && (
        <Button
          label={isSending ? "Sending…" : "Send"}
          isBusy={isSending}
          onPress={createSubmitHandler(sendFeedback)}
        />
      )}
      {feedbackClient ? (
        <TextButton label="Use e-mail instead" onPress={createSubmitHandler(composeMail)} />
      ) : (
        <Button label="Send by e-mail" onPress={createSubmitHandler(composeMail)} />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet title="Feedback" footer={footer}>
        <Group>
          <TextField
            name="message"
            label="Message"
            placeholder="What went wrong, or what could be better?"
            multiline
            readOnly={isSending}
            style={styles.message}
          />
          <TextField
            name="email"
            label="E-mail for a reply (optional)"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            readOnly={isSending}
          />
        </Group>
        <ScreenshotStrip
          names={screenshotNames}
          onAdd={addScreenshots}
          onChange={(names) => updateDraft({ screenshotNames: names })}
        />
        <DiagnosticsPreview diagnostics={diagnostics} />
        {hasContent && (
          <TextButton
            label="Clear draft"
            color="destructive"
            isDisabled={isSending}
            onPress={confirmClearing}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 128 } });
