import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import type { TransactionDetail } from '../../db/transactions';
import {
  type EntryEditorParameters,
  getPlanEditorRoute,
} from '../../lib/routes';
import { useScheduleWithPayments } from '../../queries/schedule-with-payments';
import { useTransactionDetail } from '../../queries/transaction-detail';
import { ScheduleNotFound } from '../schedule-detail/schedule-not-found';
import { TransactionNotFound } from '../transaction/transaction-not-found';
import { BillEditor } from './bill-editor';
import { ConversionEditor } from './conversion-editor';
import { NewEntryEditor } from './new-entry-editor';
import { RecordLoader } from './record-loader';
import { TransactionEditor } from './transaction-editor';

function BillLoader({ scheduleId }: { scheduleId: string }): ReactElement {
  return (
    <RecordLoader
      query={useScheduleWithPayments(scheduleId)}
      notFoundState={<ScheduleNotFound />}
    >
      {(bill) =>
        bill.ledger.schedule.type === 'installment' ? (
          <Redirect href={getPlanEditorRoute({ scheduleId })} />
        ) : (
          <BillEditor {...bill} />
        )
      }
    </RecordLoader>
  );
}

type TransactionLoaderProps = {
  id: string;
  Editor: (detail: TransactionDetail) => ReactElement;
};

function TransactionLoader({
  id,
  Editor,
}: TransactionLoaderProps): ReactElement {
  return (
    <RecordLoader
      query={useTransactionDetail(id)}
      notFoundState={<TransactionNotFound />}
    >
      {(detail) => <Editor {...detail} />}
    </RecordLoader>
  );
}

export function EntryEditorScreen({
  scheduleId,
  transactionId,
  convertedTransactionId,
  ...preselection
}: EntryEditorParameters): ReactElement {
  // A link can change the id of an open editor. The key keeps one record's form from saving into another.
  if (scheduleId)
    return <BillLoader key={scheduleId} scheduleId={scheduleId} />;
  const id = transactionId ?? convertedTransactionId;
  if (id) {
    const Editor = transactionId ? TransactionEditor : ConversionEditor;
    return <TransactionLoader key={id} id={id} Editor={Editor} />;
  }
  return <NewEntryEditor {...preselection} />;
}
