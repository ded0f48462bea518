import { type ReactElement, useState } from 'react';
import { ListGroup } from '../../components/list-group';
import { useFormatter } from '../../components/use-formatter';
import { type ScheduleWithPayments, updateSchedule } from '../../db/schedules';
import {
  buildBillRevision,
  getBillEntry,
  getRevisionIssue,
  isEmptyRevision,
  toEntryValues,
} from '../../lib/forms/bill-edit';
import { reviseSchedule } from '../../lib/schedules/revision';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { useEditorSubmit } from '../schedule-fields/use-editor-submit';
import {
  AmountFields,
  EntryCategoryField,
  NameField,
  NoteField,
} from './detail-fields';
import { DueDateField } from './due-date-field';
import { EntryFormScreen } from './entry-form-screen';
import { EstimateNotice } from './estimate-notice';
import { LaterAmountNotice } from './later-amount-notice';
import { RevisionFields } from './revision-fields';
import { ScheduleOptionFields } from './schedule-option-fields';
import { useEntryForm } from './use-entry-form';

/** The form keeps the values that it opened with. Its preview and its checks follow the stored bill. */
export function BillEditor({
  ledger,
  payments,
}: ScheduleWithPayments): ReactElement {
  const today = useToday();
  const { formatAmountInput } = useFormatter();
  const { write } = useWrite();
  const [original] = useState(() => getBillEntry(ledger, today));

  const form = useEntryForm({
    initialValues: toEntryValues(original, formatAmountInput),
    validatesAtOnce: true,
    findIssue: (entry) => {
      const revision = buildBillRevision(ledger, original, entry, today);
      const result = reviseSchedule(ledger, payments, revision, today);
      return result.ok ? null : getRevisionIssue(result.reason, entry);
    },
  });
  const submission = useEditorSubmit(form, async (entry) => {
    const revision = buildBillRevision(ledger, original, entry, today);
    if (isEmptyRevision(revision)) return { ok: true };
    return write(
      (database) =>
        updateSchedule(database, ledger.schedule.id, revision, today),
      { successMessage: `${entry.name} updated` },
    );
  });

  const edit = { ledger, payments, original };
  const hasPayments = payments.length > 0;
  const isClosedOneOff =
    original.repeat === 'none' && ledger.unpaidIndexes.length === 0;

  return (
    <EntryFormScreen
      form={form}
      submission={submission}
      title={original.kind === 'income' ? 'Edit income' : 'Edit bill'}
      isKindLocked={hasPayments}
    >
      {isClosedOneOff ? (
        <ListGroup
          footer={
            hasPayments
              ? 'This is no longer due. To change the amount or the date, edit its payment.'
              : 'This is no longer due, so its amount and date stay as they are.'
          }
        >
          <NameField />
          <EntryCategoryField />
          <NoteField />
        </ListGroup>
      ) : (
        <>
          <AmountFields isCurrencyLocked={hasPayments} />
          <EstimateNotice ledger={ledger} />
          <LaterAmountNotice {...edit} />
          <ListGroup>
            <NameField />
            <EntryCategoryField />
            <DueDateField wasOneOff={original.repeat === 'none'} />
          </ListGroup>
          <RevisionFields {...edit} />
          <ListGroup>
            <ScheduleOptionFields />
            <NoteField />
          </ListGroup>
        </>
      )}
    </EntryFormScreen>
  );
}
