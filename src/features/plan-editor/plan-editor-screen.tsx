import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { useFormatter } from '../../components/use-formatter';
import { readTransactionDetail } from '../../db/transactions';
import type { PlanEditorParameters } from '../../lib/routes';
import { useScheduleWithPayments } from '../../queries/schedule-with-payments';
import { useDatabaseQuery } from '../../queries/use-database-query';
import { ScheduleNotFound } from '../schedule-detail/schedule-not-found';
import { EditPlanForm } from './edit-plan-form';
import { NewPlanForm } from './new-plan-form';

function SavedPlanEditor({ scheduleId }: { scheduleId: string }): ReactElement {
  const query = useScheduleWithPayments(scheduleId);
  if (query.data?.ledger.schedule.type === 'installment') {
    return <EditPlanForm key={query.data.ledger.schedule.id} {...query.data} />;
  }
  return (
    <Screen title="Edit plan">
      <QueryContent query={query}>{() => <ScheduleNotFound />}</QueryContent>
    </Screen>
  );
}

function ConversionEditor({
  transactionId,
}: {
  transactionId: string;
}): ReactElement {
  const { formatAmountInput } = useFormatter();
  const query = useDatabaseQuery(['transaction', transactionId], (database) =>
    readTransactionDetail(database, transactionId),
  );

  // Replacing a schedule's payment would make its occurrence unpaid again.
  if (query.data && !query.data.schedule) {
    const { transaction } = query.data;
    const { amountMinor, currency } = transaction;
    const amountText = formatAmountInput(amountMinor, currency);
    return (
      <NewPlanForm
        key={transaction.id}
        prefill={{ ...transaction, amountText }}
        convertedTransactionId={transaction.id}
      />
    );
  }
  return (
    <Screen title="Installment plan">
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="Nothing to convert"
            message="This payment was deleted, or it already belongs to a bill or plan."
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

export function PlanEditorScreen({
  scheduleId,
  convertedTransactionId,
  draftId,
  ...prefill
}: PlanEditorParameters): ReactElement {
  if (scheduleId) return <SavedPlanEditor scheduleId={scheduleId} />;
  if (convertedTransactionId) {
    return <ConversionEditor transactionId={convertedTransactionId} />;
  }
  return <NewPlanForm prefill={prefill} draftId={draftId} />;
}
