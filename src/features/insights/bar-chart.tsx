import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useContentInsets } from '../../components/content-insets';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import type { ChartScale } from '../../lib/insights/chart-scale';
import { isBarEmpty, type TrendBar } from '../../lib/insights/trend';
import { useServices } from '../../stores/services-context';
import { spacing } from '../../theme';
import { DaySlider, MonthButtons } from './bar-controls';
import { CHART_SIZES, getColumnIndex, listTouchAreas } from './bar-geometry';
import { BarShapes } from './bar-shapes';
import { AmountAxis, DateAxis } from './chart-axes';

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
  const hasDayBars = bars.every(({ range }) => range.from === range.to);
  const touchAreas = listTouchAreas(
    bars.flatMap((bar, index) => (isBarEmpty(bar) ? [] : [index])),
    bars.length,
    columnWidth,
  );
  const controlProps = { bars, currency, touchAreas };

  function selectBarAt({ x }: { x: number }): void {
    setHasDragged(true);
    const index = getColumnIndex(x, bars.length, columnWidth);
    if (index === selectedIndex) return;
    haptics.playFeedback('selection');
    onSelect(index);
  }

  function openBar(index: number): void {
    onSelect(index);
    onOpen(bars[index]!);
  }

  function openBarAt({ x }: { x: number }): void {
    const area = touchAreas.find(
      ({ left, width }) => x >= left && x < left + width,
    );
    if (area) openBar(area.index);
  }

  const dayTapGesture = Gesture.Tap()
    .enabled(hasDayBars)
    .maxDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onStart(openBarAt)
    .withTestId('dayTap');
  const scrubGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(selectBarAt)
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
          hasDayBars && { bottom: labelHeight },
        ]}
      />
      <AmountAxis scale={scale} currency={currency} />
      <GestureDetector
        gesture={Gesture.Race(scrubGesture, dayTapGesture)}
        touchAction="pan-y"
      >
        <View collapsable={false} style={styles.plot}>
          <BarShapes
            bars={bars}
            columnWidth={columnWidth}
            maxMinor={scale.maxMinor}
          />
          <DateAxis bars={bars} columnWidth={columnWidth} />
          {hasDayBars ? (
            <DaySlider
              {...controlProps}
              selectedIndex={selectedIndex}
              onSelect={onSelect}
              onOpen={openBar}
            />
          ) : (
            <MonthButtons
              {...controlProps}
              onPressIn={() => setHasDragged(false)}
              onOpen={(index) => {
                if (!hasDragged) openBar(index);
              }}
            />
          )}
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
