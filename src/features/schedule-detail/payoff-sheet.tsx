import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AmountInput } from '../../components/amount-input';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { closeScreen } from '../../components/close-screen';
import { DateField } from '../../components/date-field';
import { EmptyState } from '../../components/empty-state';
import { ListGroup } from '../../components/list-group';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { createPayoffTransaction } from '../../db/payments';
import { getEarlierDate, type LocalDate } from '../../lib/local-date';
import { parseAmount } from '../../lib/money';
import type { Ledger } from '../../lib/schedules/ledger';
import { getScheduleProgress } from '../../lib/schedules/schedule-progress';
import { useWrite } from '../../queries/use-write';
import { useLocale, useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { LedgerSheet } from './ledger-sheet';

function PayoffForm({ ledger }: { ledger: Ledger }): ReactElement {
  const today = useToday();
  const { decimalSeparator } = useLocale();
  const { describeAmountError, formatAmountInput, formatCount } =
    useFormatter();
  const formatAmount = useFormatAmount();
  const { write, isPending } = useWrite();
  const { id, name, type, currency } = ledger.schedule;
  const { remaining } = getScheduleProgress(ledger, today);
  const [amountText, setAmountText] = useState(() =>
    formatAmountInput(remaining?.amountMinor ?? 0, currency),
  );
  // Until a date is selected it follows `today`, which changes while the sheet is open.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const date = getEarlierDate(selectedDate ?? today, today);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amount = parseAmount(amountText, { currency, decimalSeparator });

  async function savePayoff(): Promise<void> {
    setIsSubmitted(true);
    if (!amount.ok) return;
    const payment = { amountMinor: amount.amountMinor, date };
    const { ok } = await write(
      (database) => createPayoffTransaction(database, id, payment),
      { successMessage: `${name} paid off` },
    );
    if (ok) closeScreen();
  }

  if (type !== 'installment' || !remaining?.count) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing to pay off"
        message="Only a plan with payments left can be paid off."
      />
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <Text variant="caption" color="textSecondary" align="center">
          Amount paid
        </Text>
        <AmountInput
          label="Amount paid"
          currency={currency}
          value={amountText}
          onChangeText={setAmountText}
          error={
            isSubmitted && !amount.ok
              ? describeAmountError(amount.reason, currency)
              : undefined
          }
        />
        <Text variant="caption" color="textSecondary" align="center">
          {`${formatCount(remaining.count, 'payment')} left, ${formatAmount(remaining.amountMinor, currency)} in all`}
        </Text>
      </Card>
      <ListGroup footer="This one payment ends the plan. If you were quoted a different amount, enter that.">
        <DateField
          label="Date"
          value={date}
          maxDate={today}
          onChange={setSelectedDate}
        />
      </ListGroup>
      <Button label="Pay off plan" isBusy={isPending} onPress={savePayoff} />
    </>
  );
}

export function PayoffSheet({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement {
  return (
    <LedgerSheet title="Pay off" scheduleId={scheduleId}>
      {(ledger) => <PayoffForm ledger={ledger} />}
    </LedgerSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});
