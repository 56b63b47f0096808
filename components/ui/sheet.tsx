import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NavigationBar } from "./headers";
import { createThemedStyles } from "./theme";
import { SPACING } from "./tokens";
import { VirtualList } from "./virtual-list";

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays at the bottom of the sheet, above the keyboard. */
  footer?: ReactNode;
}

function SheetLayout({
  title,
  footer,
  onFooterHeightChange,
  children,
}: SheetProps & { onFooterHeightChange?: (height: number) => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View collapsable={false} style={styles.sheet}>
      <View style={styles.header}>
        <NavigationBar title={title} dismissLabel="Close" />
      </View>
      {/* A form sheet on iOS resizes a scroll view among its direct children to the whole sheet. */}
      <View collapsable={false} style={styles.body}>
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ marginBottom: insets.bottom }}
        >
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => onFooterHeightChange?.(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function useContentPaddingBottom(footer: ReactNode): number {
  const insets = useSafeAreaInsets();
  return SPACING.gutter + (footer ? 0 : insets.bottom);
}

/** A sheet whose content scrolls, and keeps the focused field above the keyboard and the footer. */
export function Sheet({ children, ...props }: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useContentPaddingBottom(props.footer);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SheetLayout {...props} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </SheetLayout>
  );
}

/** A sheet whose children are the rows of a virtualized list. */
export function ListSheet({
  header,
  children,
  ...props
}: SheetProps & { header?: ReactElement }): ReactElement {
  return (
    <SheetLayout {...props}>
      <VirtualList header={header} paddingBottom={useContentPaddingBottom(props.footer)}>
        {children}
      </VirtualList>
    </SheetLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.sheetBackground },
  header: { paddingTop: SPACING.gutter, paddingBottom: SPACING.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.sheetBackground,
  },
}));
