import type { ReactElement } from "react";

import { FormRow, type FormRowProps } from "./form-row";
import { Icon } from "./icon";
import { Option } from "./option";

export function OptionRow({
  isSelected,
  onPress,
  ...props
}: FormRowProps & { isSelected: boolean; onPress: () => void }): ReactElement {
  return (
    <Option isSelected={isSelected} onPress={onPress}>
      <FormRow {...props}>{isSelected && <Icon name="check" color="accent" />}</FormRow>
    </Option>
  );
}
