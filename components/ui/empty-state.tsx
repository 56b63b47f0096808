import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppMark } from "./app-mark";
import { ScreenTitle } from "./headers";
import { Icon, type IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SPACING, type ColorName } from "./tokens";

export interface EmptyStateProps extends PropsWithChildren {
  /** The app's mark is shown when this is absent. */
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

/** Explains why there is nothing else to show. `children` are the buttons for what to do next. */
export function EmptyState({
  icon,
  iconColor = "accent",
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column centered gap="sm" style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={38} color={iconColor} />
        </View>
      ) : (
        <AppMark />
      )}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="paragraph" color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </Column>
  );
}

/** An empty state in the centre of a whole screen. */
export function EmptyScreen({
  screenTitle,
  ...props
}: EmptyStateProps & { screenTitle?: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.screenContent,
        { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom },
      ]}
    >
      {screenTitle ? <ScreenTitle title={screenTitle} /> : null}
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
  },
  iconCircle: {
    ...CORNERS.full,
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
  },
  title: { marginTop: SPACING.md },
  message: { maxWidth: "100%" },
  buttons: { width: 220, maxWidth: "100%", marginTop: SPACING.gutter, gap: SPACING.xxs },
  screen: { flex: 1, backgroundColor: colors.background },
  screenContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
}));
