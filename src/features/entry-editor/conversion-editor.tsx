import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { GroupCaption } from '../../components/list-group';
import { Screen } from '../../components/screen';
import type { TransactionDetail } from '../../db/transactions';
import { findNewEntryIssue } from '../../lib/forms/entry-drafts';
import type { Transaction } from '../../lib/records';
import { getScheduleRoute } from '../../lib/routes';
import { useEditorSubmit } from '../schedule-fields/use-editor-submit';
import { AmountFields } from './detail-fields';
import { EntryFormScreen } from './entry-form-screen';
import { NewEntryFields } from './new-entry-fields';
import { useCreateEntry } from './use-create-entry';
import { useEntryForm } from './use-entry-form';
import { useTransactionValues } from './use-transaction-values';

const TITLE = 'Make it recurring';

function ConversionForm({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement {
  const form = useEntryForm({
    initialValues: { ...useTransactionValues(transaction), repeat: 'month' },
    findIssue: findNewEntryIssue,
  });
  const submission = useEditorSubmit(form, useCreateEntry(transaction.id));

  // The transaction becomes a payment of the bill, which fixes the kind and the currency.
  return (
    <EntryFormScreen
      form={form}
      submission={submission}
      title={TITLE}
      isKindLocked
    >
      <AmountFields isCurrencyLocked />
      <NewEntryFields offersOneOff={false} />
      <GroupCaption>
        The payment you already recorded is kept, and counts only once.
      </GroupCaption>
    </EntryFormScreen>
  );
}

/** Turns a saved transaction into a recurring bill. */
export function ConversionEditor({
  transaction,
  schedule,
}: TransactionDetail): ReactElement {
  // Saving links the transaction, which must not replace the form while it closes.
  const [linkedSchedule] = useState(schedule);
  if (!linkedSchedule) return <ConversionForm transaction={transaction} />;

  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={Repeat}
        title="Already on a schedule"
        message={`This payment belongs to ${linkedSchedule.name}.`}
        action={{
          label: 'View schedule',
          onPress: () => router.replace(getScheduleRoute(linkedSchedule.id)),
        }}
      />
    </Screen>
  );
}
