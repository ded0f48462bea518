import type { ReactElement } from 'react';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { useScheduleWithPayments } from '../../queries/schedule-with-payments';
import { ScheduleContent } from './schedule-content';
import { ScheduleMenuButton } from './schedule-menu-button';
import { ScheduleNotFound } from './schedule-not-found';

export function ScheduleDetailScreen({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement {
  const query = useScheduleWithPayments(scheduleId);
  const ledger = query.isError ? undefined : query.data?.ledger;

  return (
    <Screen
      title={ledger?.schedule.name ?? ''}
      headerRight={ledger && <ScheduleMenuButton ledger={ledger} />}
      isScrollable={false}
    >
      <QueryContent
        query={query}
        isFullScreen
        hasHero
        isEmpty={(data) => data === null}
        emptyState={<ScheduleNotFound />}
      >
        {(data) =>
          data && <ScheduleContent key={data.ledger.schedule.id} {...data} />
        }
      </QueryContent>
    </Screen>
  );
}
