import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import {
  useFormatAmount,
  useIsAmountMasked,
} from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import type { ChartScale } from '../../lib/insights/chart-scale';
import type { TrendBar } from '../../lib/insights/trend';
import { getDayOfMonth } from '../../lib/local-date';
import { spacing, typography } from '../../theme';
import { CHART_SIZES } from './bar-geometry';

const { axisWidth, topMargin, plotHeight } = CHART_SIZES;
const DAY_LABEL_INTERVAL = 5;
const COLUMN_LABEL_WIDTH = 36;
/** A narrower column fits only a month's initial. */
const MIN_MONTH_NAME_WIDTH = 34;

type AmountAxisProps = { scale: ChartScale; currency: CurrencyCode };

export function AmountAxis({ scale, currency }: AmountAxisProps): ReactElement {
  const { colors } = useTheme();
  const formatAmount = useFormatAmount();
  const isMasked = useIsAmountMasked();
  // Grid lines at round amounts would give the scale away, so masking leaves only the baseline.
  const ticksMinor = isMasked ? [0] : scale.ticksMinor;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {ticksMinor.map((tickMinor) => (
        <View
          key={tickMinor}
          style={[
            styles.tick,
            { top: topMargin + plotHeight * (1 - tickMinor / scale.maxMinor) },
          ]}
        >
          <Text variant="micro" color="textSecondary" style={styles.tickLabel}>
            {!isMasked &&
              formatAmount(tickMinor, currency, { precision: 'compact' })}
          </Text>
          <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
        </View>
      ))}
    </View>
  );
}

type DateAxisProps = { bars: readonly TrendBar[]; columnWidth: number };

export const DateAxis = memo(function DateAxis({
  bars,
  columnWidth,
}: DateAxisProps): ReactElement {
  const { formatShortMonth } = useFormatter();

  function getLabel({ range: { from, to } }: TrendBar): string | null {
    if (from === to) {
      const day = getDayOfMonth(from);
      return day === 1 || day % DAY_LABEL_INTERVAL === 0 ? String(day) : null;
    }
    const name = formatShortMonth(from);
    return columnWidth < MIN_MONTH_NAME_WIDTH ? name.charAt(0) : name;
  }

  return (
    <View aria-hidden style={styles.dateAxis}>
      {bars.map(getLabel).map(
        (label, index) =>
          label && (
            <Text
              key={index}
              variant="micro"
              color="textSecondary"
              align="center"
              style={[
                styles.columnLabel,
                { left: (index + 0.5) * columnWidth },
              ]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
});

const TICK_HEIGHT = typography.micro.lineHeight + spacing.xs;

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TICK_HEIGHT,
    marginTop: -TICK_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tickLabel: { minWidth: axisWidth },
  gridLine: { flex: 1, height: 1 },
  dateAxis: { position: 'absolute', top: topMargin + plotHeight + spacing.xs },
  columnLabel: {
    position: 'absolute',
    width: COLUMN_LABEL_WIDTH,
    marginLeft: -COLUMN_LABEL_WIDTH / 2,
  },
});
