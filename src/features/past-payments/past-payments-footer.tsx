import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Amount } from '../../components/amount';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useFormatter } from '../../components/use-formatter';
import { addPastPayments } from '../../db/payments';
import { sumNumbers } from '../../lib/arrays';
import type { Schedule } from '../../lib/records';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useWrite } from '../../queries/use-write';
import { useLocale, useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { type SelectionStore, summarizeSelection } from './selection-store';

type PastPaymentsFooterProps = {
  schedule: Schedule;
  occurrences: readonly Occurrence[];
  store: SelectionStore;
  /** Called instead of saving, with the index of the first row whose amount is invalid. */
  onInvalidRow: (index: number) => void;
};

export function PastPaymentsFooter({
  schedule,
  occurrences,
  store,
  onInvalidRow,
}: PastPaymentsFooterProps): ReactElement {
  const today = useToday();
  const { decimalSeparator } = useLocale();
  const { formatCount } = useFormatter();
  const { write, isPending } = useWrite();
  const selection = useStore(store);
  const { leaveScreen } = useDiscardGuard(
    selection.amountTextByDate.size + selection.uncheckedDates.size > 0,
  );
  const { checkedCount, payments, firstInvalidIndex } = summarizeSelection(
    occurrences,
    selection,
    decimalSeparator,
  );
  const countLabel = formatCount(checkedCount, 'payment');

  async function savePayments(): Promise<void> {
    selection.endEditing();
    if (firstInvalidIndex !== null) {
      onInvalidRow(firstInvalidIndex);
      return;
    }
    const { ok } = await write(
      (database) => addPastPayments(database, schedule.id, payments, today),
      { successMessage: `${countLabel} added` },
    );
    if (ok) leaveScreen();
  }

  return (
    <>
      <View accessible style={styles.total}>
        <Text variant="caption" color="textSecondary">
          Total
        </Text>
        <Amount
          amountMinor={sumNumbers(payments.map((item) => item.amountMinor))}
          currency={schedule.currency}
        />
      </View>
      <Button
        label={`Add ${countLabel}`}
        isBusy={isPending}
        isDisabled={checkedCount === 0}
        onPress={savePayments}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
