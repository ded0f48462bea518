import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/amount';
import { Card } from '../../components/card';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { useTheme } from '../../components/use-theme';
import type { ScheduleWithPayments } from '../../db/schedules';
import { sumNumbers } from '../../lib/arrays';
import { listRecentPayments } from '../../lib/schedules/price-history';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';

const CHART_HEIGHT = 72;
/** With more bars, only the first and the last date fit. */
const MAX_LABELED_BAR_COUNT = 4;

/** A bar for each recent payment. Absent until there are two to compare. */
export function PastAmountsChart({
  ledger,
  payments,
}: ScheduleWithPayments): ReactElement | null {
  const today = useToday();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const formatAmount = useFormatAmount();
  const { currency, kind } = ledger.schedule;
  const bars = listRecentPayments(ledger, payments).map((payment) => ({
    ...payment,
    dateLabel: formatDate(payment.occurrenceDate ?? payment.date, today),
  }));
  if (bars.length < 2) return null;

  const amounts = bars.map(({ amountMinor }) => amountMinor);
  const highestMinor = Math.max(...amounts);
  const lowestMinor = Math.min(...amounts);
  const averageMinor = Math.round(sumNumbers(amounts) / amounts.length);
  const range =
    lowestMinor === highestMinor
      ? 'The same each time'
      : `On average · lowest ${formatAmount(lowestMinor, currency)}, highest ${formatAmount(highestMinor, currency)}`;
  const backgroundColor =
    kind === 'income' ? colors.chartIncome : colors.chartExpense;
  const isEachLabeled = bars.length <= MAX_LABELED_BAR_COUNT;
  const labeledBars = isEachLabeled ? bars : [bars[0]!, bars[bars.length - 1]!];
  const spokenBars = bars.map(
    ({ dateLabel, amountMinor }) =>
      `${dateLabel}: ${formatAmount(amountMinor, currency)}`,
  );

  return (
    <View>
      <SectionHeader title="Past amounts" detail={`Last ${bars.length}`} />
      <Card>
        <View accessible>
          <Amount
            variant="section"
            amountMinor={averageMinor}
            currency={currency}
          />
          <Text variant="caption" color="textSecondary">
            {range}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={`Past amounts. ${spokenBars.join('. ')}`}
          style={styles.chart}
        >
          <View style={styles.bars}>
            {bars.map(({ id, amountMinor }) => (
              <View key={id} style={styles.column}>
                <View
                  style={[
                    styles.bar,
                    {
                      backgroundColor,
                      height: (amountMinor / highestMinor) * CHART_HEIGHT,
                    },
                  ]}
                />
              </View>
            ))}
          </View>
          <View style={styles.axis}>
            {labeledBars.map(({ id, dateLabel }) => (
              <Text
                key={id}
                variant="micro"
                color="textSecondary"
                align="center"
                style={isEachLabeled ? styles.column : styles.endLabel}
              >
                {dateLabel}
              </Text>
            ))}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.row, paddingTop: spacing.xs },
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '100%', maxWidth: 32, minHeight: 3, borderRadius: 6 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  endLabel: { flexShrink: 1 },
});
