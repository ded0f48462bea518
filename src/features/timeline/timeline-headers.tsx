import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencyTotals } from '../../components/amount';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { GroupCaption } from '../../components/list-group';
import { SectionHeader } from '../../components/section-header';
import { Stat, StatRow } from '../../components/stat';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { useTheme } from '../../components/use-theme';
import type { LocalDate } from '../../lib/local-date';
import { type PeriodTotals, sumPeriod } from '../../lib/period-totals';
import type { Kind } from '../../lib/records';
import { getEntryEditorRoute } from '../../lib/routes';
import { isUnpaid } from '../../lib/schedules/occurrences';
import type { TimelineDay } from '../../lib/timeline';
import { type Money, sumByCurrency } from '../../lib/totals';
import { useToday } from '../../stores/device-store';
import { useSettings } from '../../stores/settings-store';
import { radii, spacing } from '../../theme';
import { joinLabels } from '../entries/entry-labels';

export function DayHeader({ day }: { day: TimelineDay }): ReactElement {
  const today = useToday();
  const { formatDayLabel } = useFormatter();
  const formatAmount = useFormatAmount();
  const preferredCurrency = useSettings((settings) => settings.currency);
  const { paid, due, income } = sumPeriod(
    day.transactions,
    day.occurrences,
    preferredCurrency,
  );

  const expenses = sumByCurrency([...paid, ...due], preferredCurrency);

  function formatTotal({ amountMinor, currency }: Money, kind: Kind): string {
    const isEstimate = day.occurrences
      .filter(isUnpaid)
      .some(
        ({ isEstimated, schedule }) =>
          isEstimated &&
          schedule.kind === kind &&
          schedule.currency === currency,
      );
    return formatAmount(amountMinor, currency, { kind, isEstimate });
  }

  // Income is never subtracted from expenses, so each has its own total.
  const detail = joinLabels([
    ...income.map((total) => formatTotal(total, 'income')),
    ...expenses.map((total) => formatTotal(total, 'expense')),
  ]);
  return (
    <SectionHeader
      variant="caption"
      title={formatDayLabel(day.date, today)}
      detail={detail}
    />
  );
}

export function EmptyDayHeader({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const { formatDayLabel, formatLongDate } = useFormatter();
  return (
    <View style={styles.emptyDay}>
      <View style={styles.fill}>
        <GroupCaption>
          {joinLabels([formatDayLabel(date, today), 'Nothing due'])}
        </GroupCaption>
      </View>
      <Button
        variant="text"
        label="Add"
        accessibilityLabel={`Add on ${formatLongDate(date)}`}
        onPress={() => router.push(getEntryEditorRoute({ date }))}
      />
    </View>
  );
}

function useDayTotals(days: readonly TimelineDay[]): PeriodTotals {
  const currency = useSettings((settings) => settings.currency);
  return useMemo(
    () =>
      sumPeriod(
        days.flatMap(({ transactions }) => transactions),
        days.flatMap(({ occurrences }) => occurrences),
        currency,
      ),
    [days, currency],
  );
}

type TotalsPanelProps = {
  title: string;
  days: readonly TimelineDay[];
  onPress?: () => void;
};

/** The totals of a month or a year. */
export function TotalsPanel({
  title,
  days,
  onPress,
}: TotalsPanelProps): ReactElement {
  const { colors } = useTheme();
  const { paid, due, income } = useDayTotals(days);
  const defaultCurrency = useSettings((settings) => settings.currency);
  const currency =
    (due[0] ?? paid[0] ?? income[0])?.currency ?? defaultCurrency;
  const panelStyle = [
    styles.panel,
    { backgroundColor: colors.primaryContainer },
  ];

  const content = (
    <>
      <View style={styles.titleRow}>
        <Text variant="section" role="heading" style={styles.fill}>
          {title}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="primary" size={18} />}
      </View>
      <StatRow>
        <Stat label="Paid">
          <CurrencyTotals totals={paid} fallbackCurrency={currency} />
        </Stat>
        <Stat label="Still due">
          <CurrencyTotals totals={due} fallbackCurrency={currency} />
        </Stat>
        <Stat label="Income">
          <CurrencyTotals totals={income} fallbackCurrency={currency} />
        </Stat>
      </StatRow>
    </>
  );
  if (!onPress) return <View style={panelStyle}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Opens this month"
      onPress={() => onPress()}
      style={panelStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyDay: { flexDirection: 'row', alignItems: 'center' },
  panel: {
    gap: spacing.row,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
});
