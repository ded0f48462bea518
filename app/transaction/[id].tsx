import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TransactionScreen } from '../../src/features/transaction/transaction-screen';

export default function TransactionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransactionScreen key={id} id={id} />;
}
