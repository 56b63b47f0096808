import { Children, Fragment, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SecondaryText } from "./text";
import { createThemedStyles } from "./theme";
import { CORNERS, SPACING } from "./tokens";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[useStyles().separator, { marginStart: inset }]} />;
}

export function Footnote({ children }: PropsWithChildren): ReactElement {
  return <SecondaryText style={useStyles().caption}>{children}</SecondaryText>;
}

interface GroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string | null;
  separatorInset?: number;
}

/** Rows on one rounded surface, with a separator between each two children. */
export function Group({
  title,
  footnote,
  separatorInset = SPACING.gutter,
  children,
}: GroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.container}>
      {title ? (
        <SecondaryText role="heading" variant="label" style={[styles.caption, styles.title]}>
          {title}
        </SecondaryText>
      ) : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={separatorInset} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </View>
  );
}

export interface GroupPosition {
  index: number;
  rowCount: number;
}

interface GroupCellProps extends GroupPosition, PropsWithChildren {
  /** Null draws no separator. */
  separatorInset?: number | null;
}

/** One row of a group whose rows are separate cells of a virtualized list. */
export function GroupCell({
  index,
  rowCount,
  separatorInset = SPACING.gutter,
  children,
}: GroupCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
      ]}
    >
      {index > 0 && separatorInset !== null && <Separator inset={separatorInset} />}
      {children}
    </View>
  );
}

const { borderRadius, borderCurve } = CORNERS.row;

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...CORNERS.card,
    padding: SPACING.gutter,
    gap: SPACING.md,
    backgroundColor: colors.surface,
  },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
  caption: { paddingHorizontal: SPACING.gutter },
  title: { paddingTop: SPACING.xs },
  container: { gap: SPACING.sm },
  group: { ...CORNERS.row, overflow: "hidden", backgroundColor: colors.surface },
  cell: { borderCurve, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: borderRadius, borderTopRightRadius: borderRadius },
  lastCell: {
    borderBottomLeftRadius: borderRadius,
    borderBottomRightRadius: borderRadius,
    marginBottom: SPACING.sm,
  },
}));
