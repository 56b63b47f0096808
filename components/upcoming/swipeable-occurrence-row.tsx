import { useEffect, useRef, type ReactElement } from "react";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { OccurrenceCard } from "@/components/occurrences/occurrence-row";
import { useConfirmOccurrences } from "@/components/occurrences/use-confirm-occurrences";
import { Icon } from "@/components/ui/icon";
import { RowSpacing } from "@/components/ui/item-row";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SPACING } from "@/components/ui/tokens";
import { openOccurrence } from "@/hooks/navigation";
import { capitalizeText, OUTCOME_LABELS } from "@/libs/display/labels";
import { buildProjectedConfirmation } from "@/libs/ledger/confirmations";
import type { Occurrence } from "@/libs/ledger/occurrences";
import { OUTCOMES, type Outcome } from "@/libs/ledger/records";

const SWIPE_THRESHOLD = 110;

const ACCESSIBILITY_ACTIONS = OUTCOMES.map((outcome) => ({
  name: outcome,
  label: `Confirm as ${OUTCOME_LABELS[outcome]}`,
}));

function SwipeBackground({ outcome }: { outcome: Outcome }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden fill style={[styles.background, styles[outcome]]}>
      <Icon name={outcome === "charged" ? "check-circle" : "minus-circle"} color="onFill" />
      <Text variant="row" color="onFill">
        {capitalizeText(OUTCOME_LABELS[outcome])}
      </Text>
    </Row>
  );
}

/** A swipe to the right records the projected amount as charged, and to the left as not charged. */
export function SwipeableOccurrenceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const styles = useStyles();
  const confirmOccurrences = useConfirmOccurrences();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const isConfirmedRef = useRef(false);

  // The list recycles this row for other occurrences, and for the same one after Undo.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
    isConfirmedRef.current = false;
  }, [occurrence]);

  const confirmOutcome = async (outcome: Outcome): Promise<void> => {
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    const message = `${occurrence.item.name} confirmed as ${OUTCOME_LABELS[outcome]}`;
    if (await confirmOccurrences([buildProjectedConfirmation(occurrence, outcome)], message)) {
      return;
    }
    isConfirmedRef.current = false;
    swipeableRef.current?.close();
  };

  const openUnlessSwiping = (): void => {
    if (!isSwipingRef.current) openOccurrence(occurrence);
  };

  return (
    <RowSpacing>
      <Swipeable
        ref={swipeableRef}
        containerStyle={CORNERS.row}
        childrenContainerStyle={styles.foreground}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        renderLeftActions={() => <SwipeBackground outcome="charged" />}
        renderRightActions={() => <SwipeBackground outcome="not_charged" />}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableWillOpen={(direction) =>
          confirmOutcome(direction === SwipeDirection.RIGHT ? "charged" : "not_charged")
        }
      >
        <OccurrenceCard
          occurrence={occurrence}
          onPress={openUnlessSwiping}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            confirmOutcome(nativeEvent.actionName as Outcome)
          }
        />
      </Swipeable>
    </RowSpacing>
  );
}

const useStyles = createThemedStyles((colors) => ({
  foreground: { ...CORNERS.row, backgroundColor: colors.background },
  background: { paddingHorizontal: SPACING.lg },
  charged: { backgroundColor: colors.accentFill },
  not_charged: { justifyContent: "flex-end", backgroundColor: colors.neutralFill },
}));
