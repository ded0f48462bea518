import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useFittedFontSize } from '../../components/use-fitted-font-size';
import { useTheme } from '../../components/use-theme';
import type { BreakdownRow } from '../../lib/insights/breakdown';
import { radii, typography } from '../../theme';
import { findSliceAt, type Slice } from './donut-slices';

const SIZE = 200;
const CENTER = SIZE / 2;
const THICKNESS = 22;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const HOLE_SIZE = SIZE - 2 * THICKNESS - 12;
const SLICE_GAP = 3;
const MIN_SLICE_LENGTH = 1;

type DonutChartProps = {
  slices: readonly Slice[];
  label: string;
  /** The formatted total. */
  total: string;
  onOpenTotal: () => void;
  onOpenRow: (row: BreakdownRow) => void;
};

/** The list below it is its spoken equivalent, so VoiceOver reads only the total. */
export function DonutChart({
  slices,
  label,
  total,
  onOpenTotal,
  onOpenRow,
}: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, onLayout } = useFittedFontSize(
    total.length,
    typography.headline.fontSize,
  );
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  const ringProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: THICKNESS,
  };

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const row = findSliceAt(slices, x - CENTER, y - CENTER)?.row;
      if (row) onOpenRow(row);
    })
    .withTestId('donut');

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          <Svg width={SIZE} height={SIZE} style={styles.ring}>
            {slices.length === 0 && (
              <Circle {...ringProps} stroke={colors.surfaceMuted} />
            )}
            {slices.map(({ start, end, color }) => (
              <Circle
                key={start}
                {...ringProps}
                stroke={color}
                strokeDasharray={[
                  Math.max(
                    MIN_SLICE_LENGTH,
                    (end - start) * CIRCUMFERENCE - gap,
                  ),
                  CIRCUMFERENCE,
                ]}
                strokeDashoffset={-start * CIRCUMFERENCE}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <Touchable
        aria-label={`${label}, ${total}`}
        accessibilityHint="Opens the transactions"
        onLayout={onLayout}
        onPress={() => onOpenTotal()}
        style={styles.hole}
      >
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
        <Text
          variant="headline"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize }}
        >
          {total}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A circle's stroke starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  hole: {
    width: HOLE_SIZE,
    height: HOLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
