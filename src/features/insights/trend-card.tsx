import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedItem } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import type { CurrencyCode } from '../../lib/currencies';
import { getChartScale } from '../../lib/insights/chart-scale';
import { getFigureTotal } from '../../lib/insights/figures';
import {
  getDefaultBarIndex,
  mergeBars,
  type TrendBar,
} from '../../lib/insights/trend';
import type { DateRange } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { BarChart } from './bar-chart';
import { BarReadout } from './bar-readout';
import { ChartLegend, OutlierNote } from './chart-legend';
import { useDescribeRange } from './figure-labels';
import { getBreakdownRoute } from './routes';
import { TrendTotals } from './trend-totals';

type TrendCardProps = {
  range: DateRange;
  bars: readonly TrendBar[];
  currency: CurrencyCode;
};

export const TrendCard = memo(function TrendCard({
  range,
  bars,
  currency,
}: TrendCardProps): ReactElement {
  const today = useToday();
  const describeRange = useDescribeRange();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex = chosenIndex ?? getDefaultBarIndex(bars, today);
  const total = mergeBars(bars, range);
  const scale = getChartScale(
    bars.flatMap(({ income, expense }) =>
      [income, expense].map(getFigureTotal),
    ),
  );

  function openBreakdown(bar: TrendBar): void {
    const hasOnlyIncome =
      getFigureTotal(bar.expense) === 0 && getFigureTotal(bar.income) > 0;
    const kind = hasOnlyIncome ? 'income' : 'expense';
    router.push(getBreakdownRoute({ ...bar.range, currency, kind }));
  }

  return (
    <GroupedItem position="only">
      <View style={styles.content}>
        <TrendTotals total={total} currency={currency} />
        <BarReadout
          bar={bars[selectedIndex]!}
          currency={currency}
          onPress={openBreakdown}
        />
        <BarChart
          bars={bars}
          currency={currency}
          scale={scale}
          selectedIndex={selectedIndex}
          onSelect={setChosenIndex}
          onOpen={openBreakdown}
        />
        <ChartLegend />
        <OutlierNote bars={bars} currency={currency} scale={scale} />
      </View>
      <ListRow
        icon={ChartPie}
        label={`${describeRange(range)} by category`}
        onPress={() => openBreakdown(total)}
      />
    </GroupedItem>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.card },
});
