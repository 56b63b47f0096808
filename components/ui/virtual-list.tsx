import { FlashList } from "@shopify/flash-list";
import { Children, useMemo, type PropsWithChildren, type ReactElement } from "react";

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
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingTop, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
