import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import type { ChartScale } from '../../lib/insights/chart-scale';
import { getFigureTotal } from '../../lib/insights/figures';
import type { TrendBar } from '../../lib/insights/trend';
import { radii, spacing } from '../../theme';
import { useDescribePeriod } from './figure-labels';

const LEGEND_ITEMS = [
  { label: 'Income', color: 'chartIncome', isSolid: true },
  { label: 'Expenses', color: 'chartExpense', isSolid: true },
  { label: 'Planned', color: 'outline', isSolid: false },
] as const;

export function ChartLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ label, color, isSolid }) => (
        <View key={label} style={styles.item}>
          <View
            style={[
              styles.dot,
              { borderColor: colors[color] },
              isSolid && { backgroundColor: colors[color] },
            ]}
          />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

type OutlierNoteProps = {
  bars: readonly TrendBar[];
  currency: CurrencyCode;
  scale: ChartScale;
};

/** Names the bar that is drawn cut short, if there is one. */
export function OutlierNote({
  bars,
  currency,
  scale: { outlierMinor },
}: OutlierNoteProps): ReactElement | null {
  const formatAmount = useFormatAmount();
  const describePeriod = useDescribePeriod();
  if (outlierMinor === null) return null;

  const { range } = bars.find(({ income, expense }) =>
    [income, expense].map(getFigureTotal).includes(outlierMinor),
  )!;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {`The bar for ${formatAmount(outlierMinor, currency)} ${describePeriod(range)} is cut short to keep the others readable.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  dot: { width: 10, height: 10, borderWidth: 1, borderRadius: radii.full },
});
