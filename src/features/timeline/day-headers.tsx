import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { GroupCaption } from '../../components/list-group';
import { SectionHeader } from '../../components/section-header';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { LocalDate } from '../../lib/local-date';
import { sumPeriod } from '../../lib/period-totals';
import type { Kind } from '../../lib/records';
import { getEntryEditorRoute } from '../../lib/routes';
import { isUnpaid } from '../../lib/schedules/occurrences';
import type { TimelineDay } from '../../lib/timeline';
import { type Money, sumByCurrency } from '../../lib/totals';
import { useToday } from '../../stores/device-store';
import { useSettings } from '../../stores/settings-store';
import { joinLabels } from '../entries/entry-labels';

export const DayHeader = memo(function DayHeader({
  day,
}: {
  day: TimelineDay;
}): ReactElement {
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
});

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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyDay: { flexDirection: 'row', alignItems: 'center' },
});
