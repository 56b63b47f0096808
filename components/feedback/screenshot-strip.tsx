import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { createThemedStyles } from "@/components/ui/theme";
import { CORNERS, SIZES, SPACING } from "@/components/ui/tokens";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import { MAX_SCREENSHOT_COUNT } from "@/libs/feedback/contract";

interface ScreenshotStripProps {
  names: string[];
  onAdd: () => void;
  onChange: (names: string[]) => void;
}

export function ScreenshotStrip({ names, onAdd, onChange }: ScreenshotStripProps): ReactElement {
  const styles = useStyles();
  const { screenshotStore } = useServices();
  return (
    <Group
      title={`Screenshots · ${names.length} of ${MAX_SCREENSHOT_COUNT}`}
      footnote="Location data is removed. Anything visible in a screenshot is sent."
    >
      <Row style={styles.strip}>
        {names.map((name, index) => (
          <View key={name} style={styles.slot}>
            <Image
              accessibilityLabel={`Screenshot ${index + 1}`}
              source={{ uri: screenshotStore.getUri(name) }}
              style={styles.image}
            />
            <Touchable
              aria-label={`Remove screenshot ${index + 1}`}
              onPress={() => onChange(names.filter((otherName) => otherName !== name))}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onFill" />
              </View>
            </Touchable>
          </View>
        ))}
        {names.length < MAX_SCREENSHOT_COUNT && (
          <Touchable
            aria-label="Add screenshots"
            onPress={onAdd}
            style={[styles.slot, styles.addButton]}
          >
            <Icon name="image-plus" size={26} color="accent" />
            <Text variant="label" color="accent">
              Add
            </Text>
          </Touchable>
        )}
      </Row>
    </Group>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { padding: SPACING.sm },
  slot: {
    ...CORNERS.small,
    flex: 1,
    maxWidth: "32%",
    minHeight: 96,
    overflow: "hidden",
    backgroundColor: colors.fill,
  },
  image: StyleSheet.absoluteFill,
  removeButton: {
    alignSelf: "flex-end",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "flex-end",
    padding: SPACING.xs,
  },
  removeIcon: { ...CORNERS.full, padding: SPACING.xs, backgroundColor: colors.neutralFill },
  addButton: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    backgroundColor: colors.accentTint,
  },
}));
