import type { ReactElement } from "react";

import { Icon } from "./icon";
import { Row } from "./layout";
import { TextInput } from "./text-input";
import { createThemedStyles } from "./theme";
import { CORNERS, SIZES, SPACING } from "./tokens";
import { Touchable } from "./touchable";

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="magnify" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        label={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== "" && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange("")}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="secondaryText" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { ...CORNERS.full, paddingStart: SPACING.md, backgroundColor: colors.track },
  input: { flex: 1 },
  clearButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
