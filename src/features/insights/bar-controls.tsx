import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/touchable';
import { useFormatAmount } from '../../components/use-format-amount';
import type { CurrencyCode } from '../../lib/currencies';
import { getFigureTotal } from '../../lib/insights/figures';
import type { TrendBar } from '../../lib/insights/trend';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import type { TouchArea } from './bar-geometry';
import { useDescribeRange, useDescribeSettlement } from './figure-labels';

const SLIDER_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'activate' },
];

type BarControlProps = {
  bars: readonly TrendBar[];
  currency: CurrencyCode;
  /** One per bar that is not empty, in order. */
  touchAreas: readonly TouchArea[];
  onOpen: (index: number) => void;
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
        return `${LABELS_BY_KIND[kind].total} ${total}, ${describeSettlement(bar[kind], kind)}`;
      });
    return [describeRange(bar.range), ...figures].join('. ');
  };
}

/** Invisible buttons over the month bars. Their labels are the chart's spoken equivalent. */
export function MonthButtons({
  bars,
  currency,
  touchAreas,
  onPressIn,
  onOpen,
}: BarControlProps & { onPressIn: () => void }): ReactElement[] {
  const describeBar = useDescribeBar(currency);
  return touchAreas.map(({ index, left, width }) => (
    <Touchable
      key={index}
      aria-label={describeBar(bars[index]!)}
      accessibilityHint="Opens the breakdown"
      onPressIn={onPressIn}
      onPress={() => onOpen(index)}
      style={[styles.button, { left, width }]}
    />
  ));
}

type DaySliderProps = BarControlProps & {
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** Day bars are too narrow to be buttons, so VoiceOver gets one adjustable control that skips empty days. */
export function DaySlider({
  bars,
  currency,
  touchAreas,
  selectedIndex,
  onSelect,
  onOpen,
}: DaySliderProps): ReactElement {
  const describeBar = useDescribeBar(currency);

  function handleAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') return onOpen(selectedIndex);
    const area =
      actionName === 'increment'
        ? touchAreas.find(({ index }) => index > selectedIndex)
        : touchAreas.filter(({ index }) => index < selectedIndex).at(-1);
    if (area) onSelect(area.index);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Day"
      aria-valuemin={1}
      aria-valuemax={bars.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={describeBar(bars[selectedIndex]!)}
      accessibilityHint="Opens the breakdown"
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, bottom: 0 },
});
