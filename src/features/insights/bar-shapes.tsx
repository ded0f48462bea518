import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../components/use-theme';
import { type Figure, getFigureTotal } from '../../lib/insights/figures';
import type { TrendBar } from '../../lib/insights/trend';
import type { Kind } from '../../lib/records';
import { durations } from '../../theme';
import { CHART_SIZES, getBarHeight } from './bar-geometry';

const { plotHeight } = CHART_SIZES;
const KINDS = ['income', 'expense'] as const;
const COLOR_BY_KIND = {
  income: 'chartIncome',
  expense: 'chartExpense',
} as const;
const STROKE_WIDTH = 1;
const PROJECTED_FILL_OPACITY = 0.16;
const MAX_BAR_WIDTH = 14;
/** The share of a column that its bars fill. */
const COLUMN_FILL_RATIO = 0.8;
/** The share of its half of the column that one bar fills. */
const SLOT_FILL_RATIO = 0.88;
/** How far below its top a bar that is cut short has its gap. */
const GAP_OFFSET = 18;

type BarShapeProps = {
  figure: Figure;
  kind: Kind;
  x: number;
  width: number;
  maxMinor: number;
};

/** The outline is the whole figure, and the solid part is what is paid. */
function BarShape({
  figure,
  kind,
  x,
  width,
  maxMinor,
}: BarShapeProps): ReactElement | null {
  const { colors } = useTheme();
  const totalMinor = getFigureTotal(figure);
  if (totalMinor === 0) return null;

  const color = colors[COLOR_BY_KIND[kind]];
  const totalHeight = getBarHeight(totalMinor, maxMinor);
  const paidHeight = getBarHeight(figure.paidMinor, maxMinor);
  const getBounds = (height: number) => ({
    x: x + STROKE_WIDTH / 2,
    y: plotHeight - height + STROKE_WIDTH / 2,
    width: width - STROKE_WIDTH,
    height: height - STROKE_WIDTH,
    // A low bar keeps square corners, or it would read as a dot.
    rx: Math.min(width / 2, height / 6),
  });

  return (
    <G stroke={color} strokeWidth={STROKE_WIDTH} fill={color}>
      {figure.projectedMinor > 0 && (
        <Rect
          {...getBounds(totalHeight)}
          fillOpacity={PROJECTED_FILL_OPACITY}
        />
      )}
      {figure.paidMinor > 0 && <Rect {...getBounds(paidHeight)} />}
      {totalMinor > maxMinor && (
        <Line
          x1={x - 1}
          y1={GAP_OFFSET + width / 2}
          x2={x + width + 1}
          y2={GAP_OFFSET}
          stroke={colors.surface}
          strokeWidth={5}
        />
      )}
    </G>
  );
}

type BarShapesProps = {
  bars: readonly TrendBar[];
  columnWidth: number;
  maxMinor: number;
};

/** Memoised, so that scrubbing redraws no bar. */
export const BarShapes = memo(function BarShapes({
  bars,
  columnWidth,
  maxMinor,
}: BarShapesProps): ReactElement {
  const growth = useSharedValue(0);
  // `withTiming` completes at once when Reduce Motion is on.
  useEffect(() => {
    growth.set(withTiming(1, { duration: durations.long }));
  }, [growth]);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: growth.get() }],
  }));

  const hasIncome = bars.some(({ income }) => getFigureTotal(income) > 0);

  function renderColumn(bar: TrendBar, index: number): ReactElement[] {
    // A day's column is too narrow to keep an empty slot for the other kind.
    const isPaired = hasIncome && bar.range.from !== bar.range.to;
    const kinds = KINDS.filter(
      (kind) => isPaired || getFigureTotal(bar[kind]) > 0,
    );
    const slotWidth = Math.min(
      MAX_BAR_WIDTH,
      (columnWidth * COLUMN_FILL_RATIO) / kinds.length,
    );
    const width = slotWidth * SLOT_FILL_RATIO;
    const left = (index + 0.5) * columnWidth - (kinds.length * slotWidth) / 2;
    return kinds.map((kind, slot) => (
      <BarShape
        key={`${index}/${kind}`}
        figure={bar[kind]}
        kind={kind}
        x={left + (slot + 0.5) * slotWidth - width / 2}
        width={width}
        maxMinor={maxMinor}
      />
    ));
  }

  return (
    <Animated.View aria-hidden style={[styles.plot, growthStyle]}>
      <Svg width={columnWidth * bars.length} height={plotHeight}>
        {bars.flatMap(renderColumn)}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: CHART_SIZES.topMargin,
    transformOrigin: 'bottom',
  },
});
