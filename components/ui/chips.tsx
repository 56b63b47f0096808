import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, View, type LayoutRectangle } from "react-native";

import { Option, type ChoiceGroupProps } from "./option";
import { Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SIZES, SPACING } from "./tokens";

/** A scrolling row of chips that extends through its parent's gutters. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  isOnSurface,
}: ChoiceGroupProps<Value> & { isOnSurface?: boolean }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipEnds, setChipEnds] = useState<Record<string, number | undefined>>({});

  // Scrolls a selected chip that ends beyond the first screen into view.
  const overflowWidth = (chipEnds[String(value)] ?? 0) + SPACING.gutter - viewportWidth;
  useEffect(() => {
    if (viewportWidth > 0 && overflowWidth > 0) {
      scrollViewRef.current?.scrollTo({ x: overflowWidth });
    }
  }, [viewportWidth, overflowWidth]);

  const recordChipEnd = (key: string, { x, width }: LayoutRectangle): void =>
    setChipEnds((ends) => ({ ...ends, [key]: x + width }));

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Option
              key={String(choice.value)}
              isSelected={isSelected}
              onPress={() => onChange(choice.value)}
              onLayout={({ nativeEvent }) =>
                recordChipEnd(String(choice.value), nativeEvent.layout)
              }
              style={styles.touchTarget}
            >
              <View
                style={[
                  styles.chip,
                  isOnSurface && styles.chipOnSurface,
                  isSelected && styles.selectedChip,
                ]}
              >
                <Text variant="label" color={isSelected ? "onFill" : "secondaryText"}>
                  {choice.label}
                </Text>
              </View>
            </Option>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  group: { flexDirection: "row", gap: 6, paddingHorizontal: SPACING.gutter },
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  chip: {
    ...CORNERS.full,
    minHeight: 34,
    justifyContent: "center",
    paddingHorizontal: 11,
    backgroundColor: colors.surface,
  },
  chipOnSurface: { backgroundColor: colors.fill },
  selectedChip: { backgroundColor: colors.accentFill },
}));
