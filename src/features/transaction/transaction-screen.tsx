import { Redirect, router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import type { TransactionView } from '../../db/transaction-view';
import { getEntryEditorRoute, getScheduleRoute } from '../../lib/routes';
import { useTransactionView } from '../../queries/transaction-view';
import { TransactionActions } from './transaction-actions';
import { TransactionFields } from './transaction-fields';

function renderView(view: TransactionView): ReactElement {
  switch (view.status) {
    case 'found':
      return (
        <>
          <TransactionFields detail={view} />
          <TransactionActions detail={view} />
        </>
      );
    case 'converted':
      // The redirect waits until this screen has focus again, after the editor closes.
      return <Redirect href={getScheduleRoute(view.scheduleId)} />;
    case 'missing':
      return (
        <EmptyState
          icon={ReceiptText}
          title="Payment not found"
          message="It has been deleted, or the link is out of date."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      );
  }
}

export function TransactionScreen({ id }: { id: string }): ReactElement {
  const query = useTransactionView(id);
  const transaction =
    query.data?.status === 'found' ? query.data.transaction : undefined;

  return (
    <Screen
      title={transaction?.kind === 'income' ? 'Income' : 'Payment'}
      headerRight={
        transaction && (
          <Button
            variant="text"
            label="Edit"
            onPress={() =>
              router.push(getEntryEditorRoute({ transactionId: id }))
            }
          />
        )
      }
    >
      <QueryContent query={query} hasHero rowCount={3}>
        {renderView}
      </QueryContent>
    </Screen>
  );
}
