import type { PropsWithChildren, ReactElement } from "react";

import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { SecondaryText, Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SPACING, type ColorName } from "./tokens";

const TONES = {
  success: { name: "check-decagram", color: "success" },
  information: { name: "information", color: "accent" },
  warning: { name: "alert", color: "overdue" },
  error: { name: "alert-circle", color: "destructive" },
  empty: { name: "calendar-blank", color: "secondaryText" },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof TONES;
  title: string;
  message: string;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap="md"
      role={tone === "error" ? "alert" : undefined}
      style={[styles.card, tone === "error" && styles.errorCard]}
    >
      <Icon {...TONES[tone]} size={32} />
      <Column fill gap="xxs">
        <Text variant="row">{title}</Text>
        <SecondaryText>{message}</SecondaryText>
        {children ? (
          <Row wrap gap="lg" style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...CORNERS.row, padding: SPACING.md, backgroundColor: colors.surface },
  errorCard: { backgroundColor: colors.destructiveTint },
  actions: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
}));
