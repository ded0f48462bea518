import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { EntryRow } from '../../components/entry-row';
import { useFormatter } from '../../components/use-formatter';
import { getTransactionRoute } from '../../lib/routes';
import type { TransactionSummary } from '../../lib/transaction-summary';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { joinLabels, LABELS_BY_KIND } from './entry-labels';
import { SettleTransition } from './settle-transition';

type TransactionRowProps = {
  transaction: TransactionSummary;
  /** `grouped` is for a `ListGroup` or a `GroupedItem`. */
  variant?: 'paid' | 'grouped';
  /** Pass false under a day's header: "Paid" or "Received" then replaces the date. */
  showsDate?: boolean;
};

/** A recorded payment. It opens Transaction Detail. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  variant = 'paid',
  showsDate = true,
}: TransactionRowProps): ReactElement {
  const today = useToday();
  const { formatDayLabel } = useFormatter();
  const { id, name, kind, amountMinor, currency, date } = transaction;
  const { getCategory, getTopLevelCategory } = useCategoryIndex();
  const category = getCategory(transaction.categoryId);
  // The subtitle does not repeat the title: "Groceries" shows "Food".
  const categoryName = [category, getTopLevelCategory(category.id)].find(
    (candidate) => candidate.name !== name,
  )?.name;

  return (
    <SettleTransition recordId={id}>
      <EntryRow
        variant={variant}
        category={category}
        title={name}
        subtitle={joinLabels([
          showsDate ? formatDayLabel(date, today) : LABELS_BY_KIND[kind].paid,
          categoryName ?? null,
        ])}
        amount={{ amountMinor, currency, kind }}
        onPress={() => router.navigate(getTransactionRoute(id))}
      />
    </SettleTransition>
  );
});
