import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Amount } from '../../components/amount';
import { Button } from '../../components/button';
import { closeScreen } from '../../components/close-screen';
import { useFormatter } from '../../components/use-formatter';
import { deleteTransaction } from '../../db/transactions';
import type { Transaction } from '../../lib/records';
import { getTransactionRoute } from '../../lib/routes';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { useOccurrenceActions } from '../entries/use-occurrence-actions';
import { AmountCard } from './amount-card';
import { ButtonRow } from './button-row';

export function PaidSummary({
  payment,
}: {
  payment: Transaction;
}): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useFormatter();
  const { write } = useWrite();
  const { id, name, kind, amountMinor, currency, date } = payment;
  const labels = LABELS_BY_KIND[kind];

  async function markUnpaid(): Promise<void> {
    const result = await write((database) => deleteTransaction(database, id), {
      successMessage: `${name} ${labels.markedUnpaid}`,
    });
    if (result.ok) closeScreen();
  }

  return (
    <>
      <AmountCard
        title={`Already ${labels.paid.toLowerCase()}`}
        caption={`On ${formatWeekdayDate(date, today)}`}
      >
        <Amount
          variant="hero"
          align="center"
          amountMinor={amountMinor}
          currency={currency}
        />
      </AmountCard>
      <ButtonRow
        actions={[
          {
            label: 'View payment',
            onPress: () => router.replace(getTransactionRoute(id)),
          },
          { label: labels.markUnpaid, onPress: markUnpaid },
        ]}
      />
    </>
  );
}

export function SkippedSummary({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactElement {
  const { undoSkip, isPending } = useOccurrenceActions(occurrence);

  async function submitUndo(): Promise<void> {
    if ((await undoSkip()).ok) closeScreen();
  }

  return (
    <>
      <AmountCard title="Skipped" caption="Not counted in any total">
        <Amount
          variant="hero"
          align="center"
          color="textSecondary"
          amountMinor={occurrence.amountMinor}
          currency={occurrence.schedule.currency}
        />
      </AmountCard>
      <Button
        icon={Undo2}
        label="Undo skip"
        isBusy={isPending}
        onPress={submitUndo}
      />
    </>
  );
}
