import type { PropsWithChildren, ReactElement } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster } from "sonner-native";

import { createThemedStyles, useThemeName } from "@/components/ui/theme";
import { CORNERS, SHADOWS, SIZES, SPACING, TYPOGRAPHY } from "@/components/ui/tokens";

/** Keeps toasts above sheets. The default overlay is modal, which traps VoiceOver in the toast. */
function ToastOverlay({ children }: PropsWithChildren): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toastOptions = {
    style: styles.toast,
    toastContentStyle: styles.content,
    textContainerStyle: styles.textContainer,
    titleStyle: styles.title,
    buttonsStyle: styles.buttons,
  };
  return (
    <Toaster
      ToasterOverlayWrapper={Platform.OS === "ios" ? ToastOverlay : undefined}
      position="top-center"
      offset={insets.top + SPACING.xs}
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
}));
