import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { useFormatter } from '../../components/use-formatter';
import type { LocalDate } from '../../lib/local-date';
import { getEntryEditorRoute } from '../../lib/routes';
import { getProjectionLimitContent } from './projection-limit';

type TimelineEmptyStateProps = {
  periodName: string;
  projectionEndDate: LocalDate | null;
  /** The date of a new entry. */
  date: LocalDate;
  /** False under the calendar, which leaves no room for it. */
  hasIcon: boolean;
  onShowToday: () => void;
};

export function TimelineEmptyState({
  periodName,
  projectionEndDate,
  date,
  hasIcon,
  onShowToday,
}: TimelineEmptyStateProps): ReactElement {
  const formatter = useFormatter();
  const icon = hasIcon ? CalendarDays : undefined;
  if (projectionEndDate) {
    return (
      <EmptyState
        icon={icon}
        {...getProjectionLimitContent(
          projectionEndDate,
          formatter,
          onShowToday,
        )}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={`Nothing in ${periodName}`}
      message="Bills, payments and income appear here, day by day."
      secondaryAction={{
        label: 'Add entry',
        onPress: () => router.push(getEntryEditorRoute({ date })),
      }}
    />
  );
}
