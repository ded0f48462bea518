import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { useFormatter } from '../../components/use-formatter';
import type { LocalDate } from '../../lib/local-date';
import { getEntryEditorRoute } from '../../lib/routes';
import { describeProjectionLimit } from './projection-limit';

type TimelineEmptyStateProps = {
  periodName: string;
  projectionEndDate: LocalDate | null;
  /** The date of a new entry. */
  date: LocalDate;
  /** False under the calendar, which leaves no room for it. */
  hasIcon: boolean;
};

export function TimelineEmptyState({
  periodName,
  projectionEndDate,
  date,
  hasIcon,
}: TimelineEmptyStateProps): ReactElement {
  const formatter = useFormatter();
  return (
    <EmptyState
      icon={hasIcon ? CalendarDays : undefined}
      title={projectionEndDate ? 'Too far ahead' : `Nothing in ${periodName}`}
      message={
        projectionEndDate
          ? describeProjectionLimit(projectionEndDate, formatter)
          : 'Bills, payments and income appear here, day by day.'
      }
      secondaryAction={{
        label: 'Add entry',
        onPress: () => router.push(getEntryEditorRoute({ date })),
      }}
    />
  );
}
