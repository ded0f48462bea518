import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScheduleDetailScreen } from '../../src/features/schedule-detail/schedule-detail-screen';

export default function ScheduleRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  return <ScheduleDetailScreen scheduleId={String(id)} />;
}
