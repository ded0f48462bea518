import { type ReactElement, useState } from 'react';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import type { TransactionListParameters } from '../../lib/routes';
import { useFigureRows } from '../../queries/insights';
import { CategoryNotFound } from '../insights/category-not-found';
import { FigureRowList } from './figure-row-list';

const INITIAL_TRANSACTION_LIMIT = 100;

export function TransactionListScreen({
  parameters: { segment, ...filter },
}: {
  parameters: TransactionListParameters;
}): ReactElement {
  const [limit, setLimit] = useState(INITIAL_TRANSACTION_LIMIT);
  const query = useFigureRows(filter, limit);

  return (
    <Screen title="Transactions" isScrollable={false}>
      <QueryContent
        query={query}
        isFullScreen
        hasHero
        isEmpty={(rows) => rows === null}
        emptyState={<CategoryNotFound />}
      >
        {(rows) =>
          rows && (
            <FigureRowList
              filter={filter}
              rows={rows}
              initialSegment={segment}
              // Each read starts from the newest row, so doubling keeps the total work linear.
              onLoadMore={() => setLimit(rows.transactions.length * 2)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
