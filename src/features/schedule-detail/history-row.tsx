import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckCircle } from '../../components/checkbox';
import { EntryRow } from '../../components/entry-row';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { countDaysBetween } from '../../lib/local-date';
import type { Transaction } from '../../lib/records';
import { getOccurrenceRoute, getTransactionRoute } from '../../lib/routes';
import { isOpenEnded, type Occurrence } from '../../lib/schedules/occurrences';
import type { HistoryEntry } from '../../lib/schedules/payment-history';
import { useToday } from '../../stores/device-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';

const COUNTDOWN_DAY_COUNT = 30;
const ROLE_LABELS = { downPayment: 'Down payment', payoff: 'Paid off' };
const VARIANT_BY_STATE = {
  due: 'projected',
  overdue: 'overdue',
  paid: 'paid',
  skipped: 'skipped',
} as const;

type PaymentRowProps = { payment: Transaction; occurrence: Occurrence | null };

function PaymentRow({ payment, occurrence }: PaymentRowProps): ReactElement {
  const today = useToday();
  const { formatDate, formatDateWithYear } = useFormatter();
  const paidLabel = LABELS_BY_KIND[payment.kind].paid;
  const date = occurrence?.date ?? payment.date;

  function getSubtitle(): string | undefined {
    if (payment.role) return ROLE_LABELS[payment.role];
    if (!occurrence) return 'Extra payment';
    if (payment.date === date) return undefined;
    return `${paidLabel} ${formatDate(payment.date, today)}`;
  }

  const subtitle = getSubtitle();
  return (
    <EntryRow
      variant="paid"
      leading={<CheckCircle isChecked />}
      title={formatDateWithYear(date)}
      subtitle={subtitle}
      amountCaption={subtitle ? undefined : paidLabel}
      amount={payment}
      onPress={() => router.navigate(getTransactionRoute(payment.id))}
    />
  );
}

function PlannedRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const today = useToday();
  const { formatDueStatus, formatWeekdayDate } = useFormatter();
  const formatAmount = useFormatAmount();
  const { schedule, state, date, occurrenceDate } = occurrence;
  const isSoon =
    state === 'due' && countDaysBetween(today, date) <= COUNTDOWN_DAY_COUNT;

  function getSubtitle(): string | undefined {
    if (state === 'skipped') return 'Skipped';
    if (state !== 'overdue') return undefined;
    return schedule.kind === 'income'
      ? 'Not received yet'
      : formatDueStatus(date, today);
  }

  const paymentNumber = isOpenEnded(schedule)
    ? ''
    : String(occurrence.index + 1);
  const title = formatWeekdayDate(date, today);
  const subtitle = getSubtitle();
  const amountCaption = isSoon ? formatDueStatus(date, today) : undefined;
  const amount = {
    amountMinor: occurrence.amountMinor,
    currency: schedule.currency,
    kind: schedule.kind,
    isEstimate: occurrence.isEstimated,
  };
  const labelParts = [
    paymentNumber && `Payment ${paymentNumber}`,
    title,
    subtitle,
    amountCaption,
    formatAmount(amount.amountMinor, amount.currency, amount),
  ];
  const isLateIncome = state === 'overdue' && schedule.kind === 'income';
  return (
    <EntryRow
      variant={isLateIncome ? 'projected' : VARIANT_BY_STATE[state]}
      leading={<CheckCircle isChecked={false} text={paymentNumber} />}
      title={title}
      subtitle={subtitle}
      amountCaption={amountCaption}
      amount={amount}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        router.navigate(
          getOccurrenceRoute({ scheduleId: schedule.id, occurrenceDate }),
        )
      }
    />
  );
}

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  if (!entry.occurrence) {
    return <PaymentRow payment={entry.payment} occurrence={null} />;
  }
  return entry.payment ? (
    <PaymentRow payment={entry.payment} occurrence={entry.occurrence} />
  ) : (
    <PlannedRow occurrence={entry.occurrence} />
  );
}
