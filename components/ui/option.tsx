import type { ReactElement } from "react";

import { useServices } from "@/hooks/use-services";

import { Touchable, type TouchableProps } from "./touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  /** Undefined selects no choice. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One selectable option of a group. */
export function Option({
  isSelected,
  onPress,
  ...props
}: TouchableProps & { isSelected: boolean }): ReactElement {
  const { device } = useServices();
  const selectOption = (): void => {
    device.playHaptic("selection");
    onPress();
  };
  return <Touchable role="radio" {...props} aria-checked={isSelected} onPress={selectOption} />;
}
