import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { useEnvironment } from "@/hooks/use-environment";
import { useServices } from "@/hooks/use-services";
import type { LocalDate } from "@/libs/ledger/local-date";
import type { LocalTime } from "@/libs/ledger/time-zone";

import { FormRow, type FormRowProps } from "./form-row";
import { Icon } from "./icon";
import { Row } from "./layout";
import type { Choice } from "./option";
import { Text } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SIZES, SPACING } from "./tokens";

interface ControlRowProps<Value> extends FormRowProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** The current value of a picker, centred in a full-height touch target. */
export function ValuePill({ text, children }: PropsWithChildren<{ text: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.touchTarget}>
      <Row gap="xs" style={styles.pill}>
        <Text variant="value">{text}</Text>
        {children}
      </Row>
    </View>
  );
}

export function SwitchRow({ value, onChange, ...props }: ControlRowProps<boolean>): ReactElement {
  const { Switch } = useServices().controls;
  return (
    <FormRow {...props}>
      <Switch label={props.label} value={value} onChange={onChange} />
    </FormRow>
  );
}

export function DateRow({ value, onChange, ...props }: ControlRowProps<LocalDate>): ReactElement {
  const { controls, device } = useServices();
  const { formatter } = useEnvironment();
  const selectDate = (date: LocalDate): void => {
    device.playHaptic("selection");
    onChange(date);
  };
  return (
    <FormRow {...props}>
      <controls.DatePicker label={props.label} value={value} onChange={selectDate}>
        <ValuePill text={formatter.formatDate(value, "withYear")} />
      </controls.DatePicker>
    </FormRow>
  );
}

export function TimeRow({ value, onChange, ...props }: ControlRowProps<LocalTime>): ReactElement {
  const { TimePicker } = useServices().controls;
  const { formatter } = useEnvironment();
  return (
    <FormRow {...props}>
      <TimePicker label={props.label} value={value} onChange={onChange}>
        <ValuePill text={formatter.formatTime(value)} />
      </TimePicker>
    </FormRow>
  );
}

export function MenuRow<Value>({
  choices,
  value,
  onChange,
  ...props
}: ControlRowProps<Value> & { choices: readonly Choice<Value>[] }): ReactElement {
  const styles = useStyles();
  const { Menu } = useServices().controls;
  const valueLabel = choices.find((choice) => choice.value === value)?.label;
  const options = choices.map((choice) => ({
    label: choice.label,
    isSelected: choice.value === value,
    onSelect: () => onChange(choice.value),
  }));
  return (
    <FormRow {...props}>
      <Menu label={`${props.label}, ${valueLabel}`} options={options}>
        <Row gap="xs" style={styles.menuTrigger}>
          <Text color="secondaryText">{valueLabel}</Text>
          <Icon name="unfold-more-horizontal" size={16} color="secondaryText" />
        </Row>
      </Menu>
    </FormRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  pill: {
    ...CORNERS.full,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.fill,
  },
  menuTrigger: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: "flex-end",
  },
}));
