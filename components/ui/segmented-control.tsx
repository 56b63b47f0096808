import type { ReactElement } from "react";
import { View } from "react-native";

import { Option, type ChoiceGroupProps } from "./option";
import { Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SIZES, SPACING } from "./tokens";

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Option
            key={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant={choices.length > 3 ? "labelSmall" : "label"}>{choice.label}</Text>
            </View>
          </Option>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: SIZES.touchTarget / 2,
    paddingHorizontal: 3,
    backgroundColor: colors.track,
  },
  touchTarget: { flexGrow: 1, minHeight: SIZES.touchTarget, paddingVertical: 3 },
  segment: {
    ...CORNERS.full,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xxs,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
