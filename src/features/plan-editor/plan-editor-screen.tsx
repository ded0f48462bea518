import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useFormatter } from '../../components/use-formatter';
import type { PlanEditorParameters } from '../../lib/routes';
import { useScheduleWithPayments } from '../../queries/schedule-with-payments';
import { useTransactionDetail } from '../../queries/transaction-detail';
import { RecordLoader } from '../entry-editor/record-loader';
import { ScheduleNotFound } from '../schedule-detail/schedule-not-found';
import { EditPlanForm } from './edit-plan-form';
import { NewPlanForm } from './new-plan-form';

function SavedPlanEditor({ scheduleId }: { scheduleId: string }): ReactElement {
  return (
    <RecordLoader
      query={useScheduleWithPayments(scheduleId)}
      notFoundState={<ScheduleNotFound />}
    >
      {(plan) =>
        plan.ledger.schedule.type === 'installment' ? (
          <EditPlanForm key={plan.ledger.schedule.id} {...plan} />
        ) : (
          <Screen title="">
            <ScheduleNotFound />
          </Screen>
        )
      }
    </RecordLoader>
  );
}

function NothingToConvert(): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing to convert"
      message="This payment was deleted, or it already belongs to a bill or plan."
      action={{ label: 'Go back', onPress: closeScreen }}
    />
  );
}

function ConversionEditor({
  transactionId,
}: {
  transactionId: string;
}): ReactElement {
  const { formatAmountInput } = useFormatter();
  return (
    <RecordLoader
      query={useTransactionDetail(transactionId)}
      notFoundState={<NothingToConvert />}
    >
      {({ transaction, schedule }) => {
        // Replacing a schedule's payment would make its occurrence unpaid again.
        if (schedule)
          return (
            <Screen title="">
              <NothingToConvert />
            </Screen>
          );
        const { id, amountMinor, currency } = transaction;
        const amountText = formatAmountInput(amountMinor, currency);
        return (
          <NewPlanForm
            key={id}
            prefill={{ ...transaction, amountText }}
            convertedTransactionId={id}
          />
        );
      }}
    </RecordLoader>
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
