import { useState, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { closeScreen } from "@/hooks/navigation";

import type { Action } from "./button";
import { IconButton } from "./icon-button";
import { Row, SplitRow } from "./layout";
import { SecondaryText, Text } from "./text";
import { SIZES, SPACING, TYPOGRAPHY } from "./tokens";
import { Touchable } from "./touchable";

/** The mean advance of a title glyph, as a fraction of the font size. */
const TITLE_GLYPH_WIDTH_RATIO = 0.58;

/** The large title of a tab, sized to stay on one line. `children` are its buttons. */
export function ScreenTitle({
  title,
  suffix = "",
  children,
}: PropsWithChildren<{ title: string; suffix?: string }>): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fittedSize = width / ((title + suffix).length * TITLE_GLYPH_WIDTH_RATIO);
  const sizeStyle = { fontSize: Math.min(TYPOGRAPHY.title.fontSize, fittedSize) };
  return (
    <Row style={styles.screenTitle}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      >
        <Text role="heading" variant="title" allowFontScaling={false} style={sizeStyle}>
          {title}
          <Text
            variant="titleLight"
            color="secondaryText"
            allowFontScaling={false}
            style={sizeStyle}
          >
            {suffix}
          </Text>
        </Text>
      </View>
      {children}
    </Row>
  );
}

interface NavigationBarProps extends PropsWithChildren {
  title?: string;
  dismissLabel: "Back" | "Close";
}

/** The top bar of a sheet or a stack screen. `children` are its trailing buttons. */
export function NavigationBar({ title, dismissLabel, children }: NavigationBarProps): ReactElement {
  return (
    <Row style={styles.navigationBar}>
      <IconButton
        icon={dismissLabel === "Back" ? "chevron-left" : "close"}
        label={dismissLabel}
        onPress={closeScreen}
      />
      {title ? (
        <Text
          role="heading"
          variant="section"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.trailingButtons}>{children}</View>
    </Row>
  );
}

export function SectionHeader({
  title,
  detail,
  action,
}: {
  title: string;
  detail?: string;
  action?: Action;
}): ReactElement {
  return (
    <SplitRow style={styles.sectionHeader}>
      <Text role="heading" variant="section" style={action && styles.fill}>
        {title}
      </Text>
      {detail ? <SecondaryText>{detail}</SecondaryText> : null}
      {action && (
        <Touchable onPress={action.onPress} style={styles.sectionAction}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screenTitle: { minHeight: SIZES.touchTarget, marginBottom: SPACING.md },
  navigationBar: {
    justifyContent: "space-between",
    paddingHorizontal: SPACING.gutter,
    pointerEvents: "box-none",
  },
  trailingButtons: { flexDirection: "row", gap: SPACING.sm, minWidth: SIZES.touchTarget },
  sectionHeader: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
  sectionAction: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    marginVertical: -SPACING.md,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
