import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button, TextButton, type Action, type ButtonProps } from "@/components/ui/button";
import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useColors } from "@/components/ui/theme";
import { closeScreen } from "@/hooks/navigation";
import type { FileRejection } from "@/libs/formats/file-rejection";

interface MessageSheetProps extends EmptyStateProps {
  sheetTitle: string;
  primaryButton: ButtonProps;
  secondaryAction?: Action;
}

/** A step of Restore or Import that is one message with its buttons. */
export function MessageSheet({
  sheetTitle,
  primaryButton,
  secondaryAction,
  ...stateProps
}: MessageSheetProps): ReactElement {
  const footer = (
    <>
      <Button {...primaryButton} />
      {secondaryAction && <TextButton {...secondaryAction} />}
    </>
  );
  return (
    <Sheet title={sheetTitle} footer={footer}>
      <EmptyState {...stateProps} />
    </Sheet>
  );
}

export function RejectionSheet({
  sheetTitle,
  rejection,
  retryAction,
}: {
  sheetTitle: string;
  rejection: FileRejection;
  retryAction: Action;
}): ReactElement {
  return (
    <MessageSheet
      sheetTitle={sheetTitle}
      icon="file-alert"
      iconColor="destructive"
      title={rejection.title}
      message={`${rejection.message}\n\nNothing was changed.`}
      primaryButton={retryAction}
    />
  );
}

export function DoneSheet(
  props: Pick<MessageSheetProps, "sheetTitle" | "title" | "message">,
): ReactElement {
  return (
    <MessageSheet
      {...props}
      icon="check-decagram"
      iconColor="success"
      primaryButton={{ label: "Done", onPress: closeScreen }}
    />
  );
}

/** Cannot be closed, so that no other write happens between the steps of one restore. */
export function WorkingSheet({
  sheetTitle,
  stepLabel,
}: {
  sheetTitle: string;
  stepLabel: string;
}): ReactElement {
  const colors = useColors();
  usePreventRemove(true, () => {});
  return (
    <Sheet title={sheetTitle}>
      <Column fill centered gap="gutter" style={styles.working}>
        <ActivityIndicator aria-label="Working" size="large" color={colors.accent} />
        <Text aria-live="polite" variant="row" align="center">
          {stepLabel}…
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ working: { justifyContent: "center" } });
