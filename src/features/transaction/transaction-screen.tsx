import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import type { TransactionView } from '../../db/transaction-view';
import { getEntryEditorRoute, getScheduleRoute } from '../../lib/routes';
import { useTransactionView } from '../../queries/transaction-view';
import { TransactionActions } from './transaction-actions';
import { TransactionFields } from './transaction-fields';
import { TransactionNotFound } from './transaction-not-found';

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
      return <TransactionNotFound />;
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
