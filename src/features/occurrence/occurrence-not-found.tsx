import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';

export function OccurrenceNotFound(): ReactElement {
  return (
    <EmptyState
      icon={CalendarX}
      title="No longer due"
      message="This bill has been paid, changed or deleted since. Overview shows what’s due now."
      action={{ label: 'Done', onPress: closeScreen }}
    />
  );
}
