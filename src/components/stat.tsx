import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

/** Spreads `Stat` columns across a card, and wraps those that do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

type StatProps = {
  label: string;
  /** A string, or an `Amount` or `CurrencyTotals` (with `color="onHero"` on a hero card). */
  children: ReactNode;
  isOnHero?: boolean;
  align?: 'left' | 'right';
  onPress?: () => void;
};

/** A caption above a value. */
export function Stat({
  label,
  children,
  isOnHero = false,
  align = 'left',
  onPress,
}: StatProps): ReactElement {
  // With large text the columns wrap, and a right-aligned one would break the left edge.
  const isRightAligned = !useIsLargeText() && align === 'right';
  const style = [styles.stat, isRightAligned && styles.alignRight];
  const content = (
    <>
      <Text
        variant="caption"
        color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
      >
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="rowTitle" color={isOnHero ? 'onHero' : 'text'}>
          {children}
        </Text>
      ) : (
        children
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={[style, styles.touchTarget]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  stat: { maxWidth: '100%', gap: 1 },
  alignRight: { alignItems: 'flex-end', marginLeft: 'auto' },
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
