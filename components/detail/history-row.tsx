import type { ReactElement } from "react";
import { View } from "react-native";

import { GroupCell, type GroupPosition } from "@/components/ui/group";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { SecondaryText, Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SPACING } from "@/components/ui/tokens";
import { useEnvironment } from "@/hooks/use-environment";
import { describeHistoryEvent } from "@/libs/display/history";
import type { HistoryEvent } from "@/libs/ledger/records";

const EVENT_ICONS: Record<HistoryEvent["type"], IconName> = {
  created: "plus",
  edited: "pencil",
  paused: "pause",
  resumed: "play",
  cancelled: "cancel",
  price_changed: "tag",
  confirmed: "check",
  reversed: "undo-variant",
};

export function HistoryRow({
  event,
  index,
  rowCount,
}: GroupPosition & { event: HistoryEvent }): ReactElement {
  const styles = useStyles();
  const { formatter } = useEnvironment();
  return (
    <GroupCell index={index} rowCount={rowCount} separatorInset={null}>
      <View accessible style={styles.row}>
        <Column centered>
          <View style={[styles.lineAbove, index > 0 && styles.visibleLine]} />
          <View style={styles.marker}>
            <Icon name={EVENT_ICONS[event.type]} size={15} color="accent" />
          </View>
          <View style={[styles.lineBelow, index < rowCount - 1 && styles.visibleLine]} />
        </Column>
        <Column fill style={styles.texts}>
          {describeHistoryEvent(event, formatter).map((sentence) => (
            <Text key={sentence} variant="paragraph">
              {sentence}
            </Text>
          ))}
          <SecondaryText>{formatter.formatTimestamp(event.at, "withYear")}</SecondaryText>
        </Column>
      </View>
    </GroupCell>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.gutter,
  },
  marker: {
    ...CORNERS.full,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentTint,
  },
  lineAbove: { width: 2, height: 10 },
  lineBelow: { width: 2, flex: 1 },
  visibleLine: { backgroundColor: colors.fill },
  texts: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
}));
