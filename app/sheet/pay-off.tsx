import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PayoffSheet } from '../../src/features/schedule-detail/payoff-sheet';

export default function PayoffRoute(): ReactElement {
  const { scheduleId } = useLocalSearchParams();
  return <PayoffSheet scheduleId={String(scheduleId)} />;
}
