import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PastPaymentsScreen } from '../../src/features/past-payments/past-payments-screen';

export default function PastPaymentsRoute(): ReactElement {
  const { scheduleId } = useLocalSearchParams();
  return <PastPaymentsScreen scheduleId={String(scheduleId)} />;
}
