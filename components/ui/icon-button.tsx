import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";

import { useServices } from "@/hooks/use-services";
import type { MenuOption } from "@/libs/services/controls";

import type { Action } from "./button";
import { Icon, type IconName } from "./icon";
import { createThemedStyles } from "./theme";
import { SHADOWS, SIZES } from "./tokens";
import { Touchable } from "./touchable";

function RoundIcon({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <GlassView style={[styles.circle, !isLiquidGlassAvailable() && styles.opaque]}>
      <Icon name={icon} size={24} />
    </GlassView>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
}: Action & { icon: IconName; isDisabled?: boolean }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled}>
      <RoundIcon icon={icon} />
    </Touchable>
  );
}

export function IconMenu({
  icon,
  label,
  options,
}: {
  icon: IconName;
  label: string;
  options: MenuOption[];
}): ReactElement {
  const { Menu } = useServices().controls;
  return (
    <Menu label={label} options={options}>
      <RoundIcon icon={icon} />
    </Menu>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  opaque: { ...SHADOWS.raised, backgroundColor: colors.raisedSurface },
}));
