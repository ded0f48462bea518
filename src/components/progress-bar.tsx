import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations, radii } from '../theme';
import { useTheme } from './use-theme';

const BAR_HEIGHT = 10;
const SEGMENT_GAP = 3;
const MAX_SEGMENT_COUNT = 12;

type JobProgressBarProps = {
  /** 0 to 1. */
  progress: number;
  /** Read by VoiceOver, before the percentage. */
  label: string;
};

type ProgressBarProps = JobProgressBarProps & {
  /** With a `total` of at most 12, the bar has one segment per payment. */
  segments?: { paid: number; total: number };
  isOnHero?: boolean;
};

// 0 / 0, the progress of a month with no bills, is NaN.
function clampProgress(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0));
}

function getProgressProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  };
}

type FillProps = { progress: number; color: string };

// `withTiming` completes at once when Reduce Motion is on.
function Fill({ progress, color }: FillProps): ReactElement {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, { duration: durations.long }));
  }, [animatedProgress, progress]);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedProgress.get() * 100}%`,
  }));

  return (
    <Animated.View
      style={[
        styles.fill,
        { backgroundColor: color, minWidth: progress > 0 ? BAR_HEIGHT : 0 },
        widthStyle,
      ]}
    />
  );
}

/** Solid for what is paid and outlined for what is to come. */
export function ProgressBar({
  progress,
  label,
  segments,
  isOnHero = false,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const ratio = clampProgress(progress);
  const fillColor = isOnHero ? colors.heroAccent : colors.primary;
  const outlineStyle = [
    styles.outline,
    { borderColor: isOnHero ? colors.heroOutline : colors.outline },
  ];

  if (segments && segments.total > 0 && segments.total <= MAX_SEGMENT_COUNT) {
    return (
      <View
        {...getProgressProps(label, ratio)}
        style={[styles.bar, styles.gap]}
      >
        {Array.from({ length: segments.total }, (_, index) => (
          <View key={index} style={styles.segment}>
            <View style={[StyleSheet.absoluteFill, outlineStyle]} />
            <Fill progress={index < segments.paid ? 1 : 0} color={fillColor} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      {...getProgressProps(label, ratio)}
      style={[styles.bar, ratio > 0 && styles.gap]}
    >
      <Fill progress={ratio} color={fillColor} />
      {ratio < 1 && <View style={[styles.remainder, outlineStyle]} />}
    </View>
  );
}

/** The progress of an import, a restore or a sync. */
export function JobProgressBar({
  progress,
  label,
}: JobProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const ratio = clampProgress(progress);
  return (
    <View
      {...getProgressProps(label, ratio)}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <Fill progress={ratio} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.full,
  },
  gap: { gap: SEGMENT_GAP },
  segment: { flex: 1 },
  fill: { height: BAR_HEIGHT, flexShrink: 1, borderRadius: radii.full },
  remainder: { flexGrow: 1, minWidth: BAR_HEIGHT },
  outline: { borderWidth: 1, borderRadius: radii.full },
});
