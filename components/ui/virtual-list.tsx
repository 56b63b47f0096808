import { FlashList } from "@shopify/flash-list";
import { Children, useMemo, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { CollapsibleRow, useExitingRows } from "./exiting-rows";
import { SPACING } from "./tokens";

export interface VirtualListProps extends PropsWithChildren {
  /** Stays mounted, so it can hold a text input or other state. */
  header?: ReactElement;
  paddingTop?: number;
  paddingBottom?: number;
  /** Collapses a row that leaves `children` before removing it. */
  animatesRemoval?: boolean;
  onScroll?: (offset: number) => void;
}

function getRowType({ type }: ReactElement): string {
  return typeof type === "function" ? type.name : "other";
}

/** The keyboard does not resize the window, so the last rows need this space to scroll above it. */
function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View style={{ height }} />;
}

/** A list that mounts only the visible ones of its children. Each child is one recycled row. */
export function VirtualList({
  header,
  paddingTop = 0,
  paddingBottom = SPACING.gutter,
  animatesRemoval = false,
  onScroll,
  children,
}: VirtualListProps): ReactElement {
  const currentRows = useMemo(() => Children.toArray(children) as ReactElement[], [children]);
  const { rows, exitingKeys } = useExitingRows(currentRows, animatesRemoval);
  return (
    <FlashList
      data={rows}
      renderItem={({ item: row }) =>
        animatesRemoval ? (
          <CollapsibleRow isCollapsed={exitingKeys.has(row.key)}>{row}</CollapsibleRow>
        ) : (
          row
        )
      }
      keyExtractor={(row) => String(row.key)}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListFooterComponent={KeyboardSpacer}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingTop, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
