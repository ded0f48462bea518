import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '../src/features/app-shell/not-found-screen';
import { TransactionListScreen } from '../src/features/transaction-list/transaction-list-screen';
import { parseFilterParameters } from '../src/lib/insights/filter';

export default function TransactionListRoute(): ReactElement {
  const parameters = parseFilterParameters(useLocalSearchParams());
  if (!parameters) return <NotFoundScreen />;
  // A link can change the parameters of the open route, which must then start afresh.
  return (
    <TransactionListScreen
      key={JSON.stringify(parameters)}
      parameters={parameters}
    />
  );
}
