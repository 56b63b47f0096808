import type { ReactElement } from "react";

import { Figure } from "@/components/ui/amount";
import type { Action } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { ItemHeading } from "@/components/ui/item-heading";
import { Row } from "@/components/ui/layout";
import { SecondaryText, Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SPACING } from "@/components/ui/tokens";
import { Touchable } from "@/components/ui/touchable";
import { openItemEditor, openItemSheet } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useSettings } from "@/hooks/use-settings";
import {
  describeCycle,
  describeDaysBefore,
  describeStatus,
  joinParts,
  KIND_LABELS,
} from "@/libs/display/labels";
import type { ItemSummary } from "@/libs/ledger/item-list";
import type { Item } from "@/libs/ledger/records";

function listActions({ id, status }: Item): (Action & { icon: IconName })[] {
  if (status === "cancelled") {
    return [
      { icon: "content-copy", label: "Duplicate", onPress: () => openItemEditor(id, "duplicate") },
      { icon: "delete", label: "Delete", onPress: () => openItemSheet("/delete-item", id) },
    ];
  }
  return [
    status === "paused"
      ? { icon: "play", label: "Resume", onPress: () => openItemSheet("/resume", id) }
      : { icon: "pause", label: "Pause", onPress: () => openItemSheet("/pause", id) },
    { icon: "tag", label: "Change price", onPress: () => openItemSheet("/change-price", id) },
    { icon: "cancel", label: "Cancel", onPress: () => openItemSheet("/cancel", id) },
  ];
}

export function DetailHeader({ summary }: { summary: ItemSummary }): ReactElement {
  const styles = useStyles();
  const { formatter } = useEnvironment();
  const { remindersMaster } = useSettings();
  const { item, price, nextDueDate } = summary;
  const hasReminder = remindersMaster && item.reminderEnabled && nextDueDate !== null;

  return (
    <>
      <ItemHeading item={item}>
        <Row wrap gap="xs" style={styles.price}>
          <Figure money={price} />
          <SecondaryText variant="paragraph">{describeCycle(item)}</SecondaryText>
        </Row>
        <SecondaryText align="center">
          {joinParts([
            KIND_LABELS[item.kind],
            describeStatus(summary, formatter),
            hasReminder && `Reminder ${describeDaysBefore(item.reminderDaysBefore, formatter)}`,
          ])}
        </SecondaryText>
      </ItemHeading>
      <Row style={styles.actions}>
        {listActions(item).map(({ icon, label, onPress }) => (
          <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
            <Icon name={icon} color="accent" />
            <Text variant="label" color="accent" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  price: { alignItems: "baseline", justifyContent: "center" },
  actions: { alignItems: "stretch", marginTop: SPACING.md, marginBottom: SPACING.sm },
  action: {
    ...CORNERS.row,
    flex: 1,
    alignItems: "center",
    gap: SPACING.xxs,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
}));
