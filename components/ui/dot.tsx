import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import type { OccurrenceState } from "@/libs/ledger/occurrences";

import { Row } from "./layout";
import { SecondaryText, Text } from "./text";
import { createThemedStyles, useColors } from "./theme";
import { CORNERS, SPACING, type ColorName } from "./tokens";

export interface DotProps {
  /** Solid means confirmed, and hollow means projected. */
  isSolid: boolean;
  color?: ColorName;
  size?: number;
}

export const STATE_DOTS: Record<OccurrenceState, DotProps> = {
  projected: { isSolid: false },
  overdue: { isSolid: false, color: "overdue" },
  charged: { isSolid: true },
  not_charged: { isSolid: true, color: "secondaryText" },
};

export function Dot({ isSolid, color = "accent", size = 8 }: DotProps): ReactElement {
  const dotColor = useColors()[color];
  const backgroundColor = isSolid ? dotColor : "transparent";
  return (
    <View
      style={[
        useStyles().dot,
        { width: size, height: size, borderColor: dotColor, backgroundColor },
      ]}
    />
  );
}

export function LegendLabel({ children, ...dotProps }: PropsWithChildren<DotProps>): ReactElement {
  return (
    <Row gap="xs">
      <Dot {...dotProps} />
      <SecondaryText>{children}</SecondaryText>
    </Row>
  );
}

export function Badge({
  label,
  color = "secondaryText",
  dot,
}: {
  label: string;
  color?: ColorName;
  dot?: "solid" | "hollow";
}): ReactElement {
  return (
    <Row gap="xs" style={useStyles().badge}>
      {dot && <Dot isSolid={dot === "solid"} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { ...CORNERS.full, borderWidth: 1.5 },
  badge: {
    ...CORNERS.full,
    paddingHorizontal: 7,
    paddingVertical: SPACING.xxs,
    minHeight: 18,
    backgroundColor: colors.fill,
  },
}));
