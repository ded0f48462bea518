import { type ReactElement, useState } from 'react';
import { ListGroup } from '../../components/list-group';
import {
  type TransactionDetail,
  updateTransaction,
} from '../../db/transactions';
import { hasFields, pickChangedFields } from '../../lib/forms/changed-fields';
import { pickTransactionFields } from '../../lib/forms/entry-drafts';
import { useWrite } from '../../queries/use-write';
import { useEditorSubmit } from '../schedule-fields/use-editor-submit';
import {
  AmountFields,
  EntryCategoryField,
  EntryDateField,
  NameField,
  NoteField,
} from './detail-fields';
import { EntryFormScreen } from './entry-form-screen';
import { useEntryForm } from './use-entry-form';
import { useTransactionValues } from './use-transaction-values';

export function TransactionEditor({
  transaction,
  schedule,
}: TransactionDetail): ReactElement {
  const { write } = useWrite();
  const [original] = useState(transaction);
  const form = useEntryForm({ initialValues: useTransactionValues(original) });
  const submission = useEditorSubmit(form, async (entry) => {
    const edit = pickChangedFields(original, pickTransactionFields(entry));
    if (!hasFields(edit)) return { ok: true };
    // An amount has no meaning without its currency, which another device may have changed.
    const { amountMinor, currency } = entry;
    const money =
      (edit.amountMinor ?? edit.currency) ? { amountMinor, currency } : {};
    return write(
      (database) =>
        updateTransaction(database, original.id, { ...edit, ...money }),
      { successMessage: `${entry.name} updated` },
    );
  });

  return (
    <EntryFormScreen
      form={form}
      submission={submission}
      title="Edit payment"
      isKindLocked={schedule !== null}
    >
      <AmountFields isCurrencyLocked={schedule !== null} />
      <ListGroup
        footer={
          schedule
            ? `This changes only this payment. ${schedule.name} keeps its schedule.`
            : undefined
        }
      >
        <NameField />
        <EntryCategoryField />
        <EntryDateField label="Date" />
        <NoteField />
      </ListGroup>
    </EntryFormScreen>
  );
}
