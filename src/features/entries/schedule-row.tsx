import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryRow } from '../../components/entry-row';
import { useFormatter } from '../../components/use-formatter';
import { getScheduleRoute } from '../../lib/routes';
import type { Ledger } from '../../lib/schedules/ledger';
import { summarizeSchedule } from '../../lib/schedules/schedule-summary';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { getScheduleRowContent } from './schedule-row-content';

/** A bill or plan with its next payment. It opens Schedule Detail. */
export function ScheduleRow({ ledger }: { ledger: Ledger }): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const { getCategory } = useCategoryIndex();
  const summary = summarizeSchedule(ledger, today);
  const { schedule } = ledger;

  return (
    <EntryRow
      {...getScheduleRowContent(summary, today, formatter)}
      category={getCategory(schedule.categoryId)}
      title={schedule.name}
      onPress={() => router.navigate(getScheduleRoute(schedule.id))}
    />
  );
}
