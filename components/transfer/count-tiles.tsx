import type { ReactElement } from "react";

import { Column, Row } from "@/components/ui/layout";
import { SecondaryText, Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";

export function CountTiles({
  countsByLabel,
}: {
  countsByLabel: Record<string, number>;
}): ReactElement {
  const styles = useStyles();
  const { formatter } = useEnvironment();
  return (
    <Row wrap style={styles.tiles}>
      {Object.entries(countsByLabel).map(([label, count]) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${count} ${label}`}
          centered
          gap="xxs"
          style={styles.tile}
        >
          <Text variant="figureSmall">{formatter.formatNumber(count)}</Text>
          <SecondaryText align="center">{label}</SecondaryText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { alignItems: "stretch", rowGap: SPACING.sm, marginBottom: SPACING.xs },
  tile: {
    ...CORNERS.row,
    flexGrow: 1,
    flexBasis: 80,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
