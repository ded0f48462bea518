import type { ReactElement, ReactNode } from 'react';
import { EntryRow } from '../../components/entry-row';
import { QueryContent } from '../../components/query-content';
import { Sheet } from '../../components/sheet';
import type { Ledger } from '../../lib/schedules/ledger';
import { useCategoryIndex } from '../../queries/category-index';
import { useLedger } from '../../queries/ledger';
import { ScheduleNotFound } from './schedule-not-found';

type LedgerSheetProps = {
  title: string;
  scheduleId: string;
  children: (ledger: Ledger) => ReactNode;
};

/** A sheet that acts on one schedule, with its loading, error and not-found states. */
export function LedgerSheet({
  title,
  scheduleId,
  children,
}: LedgerSheetProps): ReactElement {
  const query = useLedger(scheduleId);
  const { getCategory } = useCategoryIndex();
  const schedule = query.data?.schedule;

  return (
    <Sheet
      header={
        schedule ? (
          <EntryRow
            variant="plain"
            category={getCategory(schedule.categoryId)}
            title={title}
            subtitle={schedule.name}
          />
        ) : (
          title
        )
      }
    >
      <QueryContent query={query} rowCount={2}>
        {(ledger) => (ledger ? children(ledger) : <ScheduleNotFound />)}
      </QueryContent>
    </Sheet>
  );
}
