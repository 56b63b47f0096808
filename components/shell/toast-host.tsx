import type { ReactElement } from "react";
import { Toaster } from "sonner-native";

import { createThemedStyles, useThemeName } from "@/components/ui/theme";
import { CORNERS, SHADOWS, SIZES, SPACING, TYPOGRAPHY } from "@/components/ui/tokens";

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toastOptions = {
    style: styles.toast,
    toastContentStyle: styles.content,
    textContainerStyle: styles.textContainer,
    titleStyle: styles.title,
    buttonsStyle: styles.buttons,
    actionButtonStyle: styles.actionButton,
    actionButtonTextStyle: styles.actionText,
  };
  return (
    <Toaster
      position="top-center"
      theme={useThemeName()}
      visibleToasts={1}
      toastOptions={toastOptions}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    ...CORNERS.card,
    ...SHADOWS.raised,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.raisedSurface,
  },
  content: { alignItems: "center", gap: SPACING.md },
  textContainer: { minHeight: SIZES.touchTarget, flexDirection: "row", alignItems: "center" },
  title: { ...TYPOGRAPHY.value, flex: 1, fontWeight: "normal", color: colors.text },
  buttons: { marginTop: 0 },
  actionButton: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderWidth: 0,
    backgroundColor: "transparent",
  },
  actionText: { ...TYPOGRAPHY.row, fontWeight: "normal", color: colors.accent },
}));
