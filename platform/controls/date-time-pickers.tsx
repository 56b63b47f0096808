import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { useColors, useThemeName } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/touchable";
import { useEnvironment } from "@/hooks/use-environment";
import { MAX_DATE, MIN_DATE, type LocalDate } from "@/libs/ledger/local-date";
import {
  toInstant,
  toLocalDateTime,
  type LocalDateTime,
  type LocalTime,
} from "@/libs/ledger/time-zone";
import type { PickerProps } from "@/libs/services/controls";

/** No change of daylight saving time skips or repeats noon. */
const NOON: LocalTime = "12:00";

function NativePicker({
  mode,
  label,
  value,
  onChange,
  children,
}: PickerProps<LocalDateTime> & { mode: "date" | "time" }): ReactElement {
  const { timeZone, locale } = useEnvironment();
  const themeName = useThemeName();
  const colors = useColors();
  const options = {
    mode,
    value: toInstant(value, timeZone),
    minimumDate: toInstant({ date: MIN_DATE, time: NOON }, timeZone),
    maximumDate: toInstant({ date: MAX_DATE, time: NOON }, timeZone),
    onValueChange: (_: unknown, instant: Date) => onChange(toLocalDateTime(instant, timeZone)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={label}
        themeVariant={themeName}
        accentColor={colors.accent}
      />
    );
  }
  return (
    <Touchable
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: locale.uses24HourClock })}
    >
      {children}
    </Touchable>
  );
}

export function DatePicker({ value, onChange, ...props }: PickerProps<LocalDate>): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="date"
      value={{ date: value, time: NOON }}
      onChange={({ date }) => onChange(date)}
    />
  );
}

export function TimePicker({ value, onChange, ...props }: PickerProps<LocalTime>): ReactElement {
  const { today } = useEnvironment();
  return (
    <NativePicker
      {...props}
      mode="time"
      value={{ date: today, time: value }}
      onChange={({ time }) => onChange(time)}
    />
  );
}
