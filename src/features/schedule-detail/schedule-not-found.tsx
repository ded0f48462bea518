import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';

export function ScheduleNotFound(): ReactElement {
  return (
    <EmptyState
      icon={CalendarX}
      title="Bill or plan not found"
      message="It may have been deleted, here or on another device."
      action={{ label: 'Go back', onPress: closeScreen }}
    />
  );
}
