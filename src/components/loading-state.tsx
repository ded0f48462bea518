import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { durations, radii, sizes, spacing } from '../theme';
import { useTheme } from './use-theme';

export type LoadingStateProps = {
  /** Adds a large block above the rows, for a screen that opens with a hero card or a chart. */
  hasHero?: boolean;
  rowCount?: number;
};

// Most reads finish within the delay, so the skeleton does not flash.
const delayedFadeIn = FadeIn.delay(durations.short).duration(durations.short);

export function LoadingState({
  hasHero = false,
  rowCount = 5,
}: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={delayedFadeIn}
      style={styles.container}
    >
      {hasHero && <View style={[styles.hero, fill]} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { backgroundColor: colors.surface }]}
        >
          <View style={[styles.badge, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine, fill]} />
            <View style={[styles.line, styles.subtitleLine, fill]} />
          </View>
          <View style={[styles.line, styles.amountLine, fill]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.row },
  hero: { height: 200, borderRadius: radii.hero, marginBottom: spacing.lg },
  row: {
    height: sizes.entryRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    borderRadius: radii.row,
  },
  badge: { width: 40, height: 40, borderRadius: radii.full },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 10, borderRadius: radii.full },
  titleLine: { width: '60%' },
  subtitleLine: { width: '35%' },
  amountLine: { width: 56 },
});
