import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./icon";
import { Row, SplitRow } from "./layout";
import { Text } from "./text";
import { SIZES, SPACING, type ColorName } from "./tokens";
import { Touchable } from "./touchable";

export interface FormRowProps {
  label: string;
  labelColor?: ColorName;
  leading?: ReactNode;
  error?: string;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondaryStrong"
      color="destructive"
      style={styles.error}
    >
      {message}
    </Text>
  );
}

/** A label with its control at the end of the row. */
export function FormRow({
  label,
  labelColor,
  leading,
  error,
  children,
}: PropsWithChildren<FormRowProps>): ReactElement {
  return (
    <View style={styles.container}>
      <Row gap="md" style={styles.row}>
        {leading}
        <SplitRow fill>
          <Text color={labelColor} style={styles.text}>
            {label}
          </Text>
          {children}
        </SplitRow>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

export function ValueRow({ value, ...props }: FormRowProps & { value?: string }): ReactElement {
  return (
    <FormRow {...props}>
      {value ? (
        <Text color="secondaryText" style={styles.text}>
          {value}
        </Text>
      ) : null}
    </FormRow>
  );
}

export function LinkRow({
  onPress,
  ...props
}: FormRowProps & { value?: string; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={[props.label, props.value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.link}
    >
      <View style={styles.linkContent}>
        <ValueRow {...props} />
      </View>
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gutter },
  row: { minHeight: SIZES.formRow, paddingVertical: 3 },
  text: { paddingVertical: SPACING.xs },
  error: { paddingBottom: SPACING.sm },
  link: { flexDirection: "row", alignItems: "center", paddingEnd: SPACING.sm },
  linkContent: { flex: 1, marginEnd: -SPACING.md },
});
