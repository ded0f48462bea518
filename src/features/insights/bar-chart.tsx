import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useContentInsets } from '../../components/content-insets';
import { Touchable } from '../../components/touchable';
import { useFormatAmount } from '../../components/use-format-amount';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import type { ChartScale } from '../../lib/insights/chart-scale';
import { getFigureTotal } from '../../lib/insights/figures';
import { isBarEmpty, type TrendBar } from '../../lib/insights/trend';
import { useServices } from '../../stores/services-context';
import { spacing } from '../../theme';
import { CHART_SIZES, getColumnIndex, listTouchAreas } from './bar-geometry';
import { BarShapes } from './bar-shapes';
import { AmountAxis, DateAxis } from './chart-axes';
import {
  FIGURE_LABELS,
  useDescribeRange,
  useDescribeSettlement,
} from './figure-labels';

const { axisWidth, topMargin, plotHeight, labelHeight } = CHART_SIZES;

/** A drag scrubs once it moves this far sideways, and scrolls the screen once it moves this far vertically. */
const DRAG_THRESHOLD = 8;

type BarChartProps = {
  bars: readonly TrendBar[];
  currency: CurrencyCode;
  scale: ChartScale;
  selectedIndex: number;
  onSelect: (index: number) => void;
  onOpen: (bar: TrendBar) => void;
};

/** "January 2027. Income $6,450.00, all expected. Expenses $2,282.85, $1,484.20 paid". */
function useDescribeBar(currency: CurrencyCode): (bar: TrendBar) => string {
  const formatAmount = useFormatAmount();
  const describeRange = useDescribeRange();
  const describeSettlement = useDescribeSettlement(currency);

  return (bar) => {
    const figures = (['income', 'expense'] as const)
      .filter((kind) => getFigureTotal(bar[kind]) > 0)
      .map((kind) => {
        const total = formatAmount(getFigureTotal(bar[kind]), currency);
        return `${FIGURE_LABELS[kind].total} ${total}, ${describeSettlement(bar[kind], kind)}`;
      });
    return [describeRange(bar.range), ...figures].join('. ');
  };
}

type BarButtonsProps = Pick<BarChartProps, 'bars' | 'currency'> & {
  columnWidth: number;
  onPressIn: () => void;
  onPress: (index: number) => void;
};

/** Invisible buttons over the bars. Their labels are the chart's spoken equivalent. */
function BarButtons({
  bars,
  currency,
  columnWidth,
  onPressIn,
  onPress,
}: BarButtonsProps): ReactElement[] {
  const describeBar = useDescribeBar(currency);
  const filledIndexes = bars.flatMap((bar, index) =>
    isBarEmpty(bar) ? [] : [index],
  );
  return listTouchAreas(filledIndexes, bars.length, columnWidth).map(
    ({ index, left, width }) => (
      <Touchable
        key={index}
        aria-label={describeBar(bars[index]!)}
        accessibilityHint="Opens the breakdown"
        onPressIn={onPressIn}
        onPress={() => onPress(index)}
        style={[styles.column, { left, width }]}
      />
    ),
  );
}

/** A tap opens a bar, and a sideways drag moves the selection. */
export function BarChart({
  bars,
  currency,
  scale,
  selectedIndex,
  onSelect,
  onOpen,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  // A drag starts on a bar's button, and its release must not open that bar.
  const [hasDragged, setHasDragged] = useState(false);
  // The width follows from the window, so the first frame needs no measurement.
  const margin = useContentInsets('tab').paddingHorizontal + spacing.card;
  const plotWidth = useWindowDimensions().width - 2 * margin - axisWidth;
  const columnWidth = plotWidth / bars.length;

  function scrubTo({ x }: { x: number }): void {
    setHasDragged(true);
    const index = getColumnIndex(x, bars.length, columnWidth);
    if (index === selectedIndex) return;
    haptics.playFeedback('selection');
    onSelect(index);
  }

  function openBar(index: number): void {
    if (hasDragged) return;
    onSelect(index);
    onOpen(bars[index]!);
  }

  const scrubGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(scrubTo)
    .withTestId('scrub');

  return (
    <View style={styles.chart}>
      <View
        style={[
          styles.column,
          styles.selection,
          {
            left: axisWidth + selectedIndex * columnWidth,
            width: columnWidth,
            backgroundColor: colors.primaryContainer,
          },
          // A day's column is narrower than its label.
          bars.length > 12 && { bottom: labelHeight },
        ]}
      />
      <AmountAxis scale={scale} currency={currency} />
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.plot}>
          <BarShapes
            bars={bars}
            columnWidth={columnWidth}
            maxMinor={scale.maxMinor}
          />
          <DateAxis bars={bars} columnWidth={columnWidth} />
          <BarButtons
            bars={bars}
            currency={currency}
            columnWidth={columnWidth}
            onPressIn={() => setHasDragged(false)}
            onPress={openBar}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: topMargin + plotHeight + labelHeight },
  plot: { flex: 1, marginLeft: axisWidth },
  column: { position: 'absolute', top: 0, bottom: 0 },
  selection: { borderRadius: spacing.sm },
});
