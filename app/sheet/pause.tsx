import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PauseSheet } from '../../src/features/schedule-detail/pause-sheet';

export default function PauseRoute(): ReactElement {
  const { scheduleId } = useLocalSearchParams();
  return <PauseSheet scheduleId={String(scheduleId)} />;
}
