import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryRow } from '../../components/entry-row';
import { useFormatter } from '../../components/use-formatter';
import { getTransactionRoute } from '../../lib/routes';
import type { TransactionSummary } from '../../lib/transaction-summary';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { joinLabels, LABELS_BY_KIND } from './entry-labels';

type TransactionRowProps = {
  transaction: TransactionSummary;
  /** `grouped` is for a `ListGroup` or a `GroupedItem`. */
  variant?: 'paid' | 'grouped';
  /** Pass false under a day's header: "Paid" or "Received" then replaces the date. */
  showsDate?: boolean;
};

/** A recorded payment. It opens Transaction Detail. */
export function TransactionRow({
  transaction,
  variant = 'paid',
  showsDate = true,
}: TransactionRowProps): ReactElement {
  const today = useToday();
  const { formatDayLabel } = useFormatter();
  const { id, name, kind, amountMinor, currency, date } = transaction;
  const category = useCategoryIndex().getCategory(transaction.categoryId);

  return (
    <EntryRow
      variant={variant}
      category={category}
      title={name}
      subtitle={joinLabels([
        showsDate ? formatDayLabel(date, today) : LABELS_BY_KIND[kind].paid,
        category.name !== name && category.name,
      ])}
      amount={{ amountMinor, currency, kind }}
      onPress={() => router.push(getTransactionRoute(id))}
    />
  );
}
