import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { Text } from './text';
import { useTheme } from './use-theme';

const SEPARATOR_HEIGHT = 1;

export type GroupPosition = 'first' | 'middle' | 'last' | 'only';

export function getGroupPosition(index: number, count: number): GroupPosition {
  if (count === 1) return 'only';
  if (index === 0) return 'first';
  return index === count - 1 ? 'last' : 'middle';
}

/** The line at the top of a grouped row. Every row draws one, and the group clips the first. */
export function RowSeparator(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.separator, { backgroundColor: colors.border }]} />
  );
}

type GroupedItemProps = { position: GroupPosition; children: ReactNode };

/** One row's slice of a group's surface, for rows that a FlashList renders separately. */
export function GroupedItem({
  position,
  children,
}: GroupedItemProps): ReactElement {
  const { colors } = useTheme();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface },
        isFirst && styles.roundTop,
        isLast && styles.roundBottom,
      ]}
    >
      <View style={isFirst && styles.clipFirstSeparator}>{children}</View>
    </View>
  );
}

/** A small grey line above or below a group or a control. */
export function GroupCaption({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {children}
    </Text>
  );
}

type ListGroupProps = { title?: string; footer?: string; children: ReactNode };

/** Rows on one rounded surface. */
export function ListGroup({
  title,
  footer,
  children,
}: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          variant="caption"
          color="textSecondary"
          style={[styles.caption, styles.title]}
        >
          {title}
        </Text>
      ) : null}
      <GroupedItem position="only">{children}</GroupedItem>
      {footer ? <GroupCaption>{footer}</GroupCaption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.row },
  caption: { paddingHorizontal: spacing.xs },
  title: { marginTop: spacing.xs },
  surface: { overflow: 'hidden' },
  roundTop: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  roundBottom: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  clipFirstSeparator: { marginTop: -SEPARATOR_HEIGHT },
  separator: { height: SEPARATOR_HEIGHT, marginHorizontal: spacing.card },
});
