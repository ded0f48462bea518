import { type ReactElement, useState } from 'react';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import type { FigureFilter } from '../../lib/insights/filter';
import { useCategoryIndex } from '../../queries/category-index';
import { useBreakdown } from '../../queries/insights';
import { BreakdownList } from './breakdown-list';
import { CategoryNotFound } from './category-not-found';
import { useDescribeRange } from './figure-labels';

export function BreakdownScreen({
  initialFilter,
}: {
  initialFilter: FigureFilter;
}): ReactElement {
  const describeRange = useDescribeRange();
  const { getCategory } = useCategoryIndex();
  const [kind, setKind] = useState(initialFilter.kind);
  const query = useBreakdown({ ...initialFilter, kind });
  const { categoryId } = initialFilter;
  const category = categoryId ? getCategory(categoryId) : null;
  const title =
    category && category.id === categoryId
      ? category.name
      : describeRange(initialFilter);

  return (
    <Screen title={title} isScrollable={false}>
      <QueryContent
        query={query}
        isFullScreen
        hasHero
        isEmpty={(breakdown) => breakdown === null}
        emptyState={<CategoryNotFound />}
      >
        {(breakdown) =>
          breakdown && (
            <BreakdownList breakdown={breakdown} onChangeKind={setKind} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
