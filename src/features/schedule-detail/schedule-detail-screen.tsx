import type { ReactElement } from 'react';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { useScheduleWithPayments } from '../../queries/schedule-with-payments';
import { getScheduleNoun } from '../entries/entry-labels';
import { ScheduleContent } from './schedule-content';
import { ScheduleMenuButton } from './schedule-menu-button';
import { ScheduleNotFound } from './schedule-not-found';

/** A longer name does not fit between the header's buttons on the smallest phone. */
const MAX_HEADER_NAME_LENGTH = 20;

export function ScheduleDetailScreen({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement {
  const query = useScheduleWithPayments(scheduleId);
  const ledger = query.isError ? undefined : query.data?.ledger;
  const name = ledger?.schedule.name ?? '';
  const isNameLong = name.length > MAX_HEADER_NAME_LENGTH;

  return (
    <Screen
      title={
        ledger && isNameLong ? `Your ${getScheduleNoun(ledger.schedule)}` : name
      }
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
          data && (
            <ScheduleContent
              key={data.ledger.schedule.id}
              {...data}
              showsName={isNameLong}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
