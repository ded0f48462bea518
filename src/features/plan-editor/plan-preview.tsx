import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/amount';
import { Card } from '../../components/card';
import { SectionHeader } from '../../components/section-header';
import { Stat, StatRow } from '../../components/stat';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { MIN_DATE } from '../../lib/local-date';
import type { Transaction } from '../../lib/records';
import { describeRate } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import {
  findNextUnpaidOccurrence,
  getScheduleProgress,
} from '../../lib/schedules/schedule-progress';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { PlanEffectNote } from '../insights/plan-effect-note';
import { PreviewRows } from './preview-rows';

type PlanPreviewProps = {
  /** The plan as it will be once saved. */
  ledger: Ledger;
  /** The transactions of a saved plan. */
  payments?: readonly Transaction[];
  interestMinor?: number;
  /** For a form whose large amount is not the total. */
  showsTotal?: boolean;
  showsForecast?: boolean;
};

export const PlanPreview = memo(function PlanPreview({
  ledger,
  payments = [],
  interestMinor = 0,
  showsTotal = false,
  showsForecast = true,
}: PlanPreviewProps): ReactElement {
  const today = useToday();
  const { formatMonthYear } = useFormatter();
  const formatAmount = useFormatAmount();
  const { schedule } = ledger;
  const { currency } = schedule;
  const { paidMinor, remaining, lastDueDate } = getScheduleProgress(
    ledger,
    today,
  );
  const next =
    findNextUnpaidOccurrence(ledger, today, today) ??
    findNextUnpaidOccurrence(ledger, MIN_DATE, today);
  // The next payment can be the last, which also holds the rounding remainder.
  const paymentMinor =
    payments.length > 0 && next ? next.amountMinor : schedule.amountMinor;
  const figures = Object.entries({
    'Payments total': showsTotal ? (schedule.totalMinor ?? 0) : 0,
    'Total interest': interestMinor,
    Paid: paidMinor,
    Remaining: paidMinor > 0 ? (remaining?.amountMinor ?? 0) : 0,
  }).filter(([, amountMinor]) => amountMinor > 0);

  return (
    <View>
      <SectionHeader
        title={`${formatAmount(paymentMinor, currency)} ${describeRate(schedule)}`}
        detail={lastDueDate && `Done by ${formatMonthYear(lastDueDate)}`}
      />
      {figures.length > 0 && (
        <Card style={styles.figures}>
          <StatRow>
            {figures.map(([label, amountMinor]) => (
              <Stat key={label} label={label}>
                <Amount amountMinor={amountMinor} currency={currency} />
              </Stat>
            ))}
          </StatRow>
        </Card>
      )}
      <PreviewRows ledger={ledger} payments={payments} />
      {showsForecast && <PlanEffectNote ledger={ledger} />}
    </View>
  );
});

/** Stands in for the preview until the terms are valid. */
export function PreviewHint({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Card>
      <View accessible style={styles.hint}>
        <Text variant="label" align="center">
          Your payments will appear here
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { marginBottom: spacing.sm },
  hint: { gap: spacing.xxs, paddingVertical: spacing.sm },
});
