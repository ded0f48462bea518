import { useFormatter } from '../../components/use-formatter';
import { pickEntryDetails } from '../../lib/forms/entry-drafts';
import {
  createEntryValues,
  type EntryFormValues,
} from '../../lib/forms/entry-form';
import type { Transaction } from '../../lib/records';
import { useSettings } from '../../stores/settings-store';

export function useTransactionValues(
  transaction: Transaction,
): EntryFormValues {
  const { formatAmountInput } = useFormatter();
  const reminderDays = useSettings((settings) => settings.reminderDefaultDays);
  return createEntryValues(
    {
      ...pickEntryDetails(transaction),
      amount: formatAmountInput(transaction.amountMinor, transaction.currency),
      date: transaction.date,
      isCategoryChosen: true,
    },
    reminderDays,
  );
}
