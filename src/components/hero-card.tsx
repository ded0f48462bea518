import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

type HeroCardProps = {
  label: string;
  /** An `Amount` or `CurrencyTotals` with `variant="hero"` and `color="onHero"`. */
  amount: ReactNode;
  /** A progress bar, a `StatRow` and a `HeroPill`, 14 points apart. */
  children?: ReactNode;
};

export function HeroCard({
  label,
  amount,
  children,
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <View style={styles.heading}>
        <Text variant="label" color="onHeroSecondary">
          {label}
        </Text>
        {amount}
      </View>
      {children}
    </View>
  );
}

type HeroPillProps = {
  icon: IconComponent;
  label: string;
  onPress?: () => void;
};

/** A one-sentence remark at the bottom of a `HeroCard`. */
export function HeroPill({
  icon,
  label,
  onPress,
}: HeroPillProps): ReactElement {
  const { colors } = useTheme();
  const pillStyle = [styles.pill, { backgroundColor: colors.heroHighlight }];
  const content = (
    <>
      <Icon icon={icon} color="onHero" size={16} />
      <Text variant="caption" color="onHero" style={styles.pillLabel}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={pillStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      hitSlop={spacing.row}
      onPress={() => onPress()}
      style={pillStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.card,
    paddingHorizontal: 22,
    paddingVertical: spacing.xl,
    borderRadius: radii.hero,
  },
  // The hero font's descender space already separates the amount from what follows.
  heading: { marginBottom: -spacing.xs },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  pillLabel: { flexShrink: 1 },
});
