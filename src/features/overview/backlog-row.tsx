import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryRow } from '../../components/entry-row';
import { useFormatter } from '../../components/use-formatter';
import { getPastPaymentsRoute } from '../../lib/routes';
import type { Occurrence } from '../../lib/schedules/occurrences';
import type { UnpaidTotal } from '../../lib/schedules/unpaid-totals';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';

type BacklogRowProps = { oldest: Occurrence; backlog: UnpaidTotal };

/** Every late occurrence of one schedule. It opens the screen that records them together. */
export function BacklogRow({ oldest, backlog }: BacklogRowProps): ReactElement {
  const today = useToday();
  const { formatDate, formatNumber } = useFormatter();
  const { getCategory } = useCategoryIndex();
  const { id, name, kind, currency, categoryId, isAmountEstimated } =
    oldest.schedule;
  const isExpense = kind === 'expense';
  const status = isExpense ? 'overdue' : 'expected';

  return (
    <EntryRow
      variant={isExpense ? 'overdue' : 'projected'}
      category={getCategory(categoryId)}
      title={name}
      subtitle={`${formatNumber(backlog.count)} ${status} since ${formatDate(oldest.date, today)}`}
      amount={{
        amountMinor: backlog.amountMinor,
        currency,
        kind,
        isEstimate: isAmountEstimated,
      }}
      onPress={() => router.navigate(getPastPaymentsRoute(id))}
    />
  );
}
