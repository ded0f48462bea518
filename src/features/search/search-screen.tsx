import { type ReactElement, useState } from 'react';
import { TabScreen } from '../../components/screen';
import { resolveDateFilter } from '../../lib/date-filter';
import {
  isQueryEmpty,
  parseSearchTerms,
  type SearchQuery,
} from '../../lib/search-query';
import { useLocale, useToday } from '../../stores/device-store';
import { DebouncedSearchField } from './debounced-search-field';
import { FilterChips, NO_FILTERS } from './filter-chips';
import { SearchIntro } from './search-intro';
import { SearchResultsView } from './search-results-view';

export function SearchScreen(): ReactElement {
  const today = useToday();
  const { decimalSeparator } = useLocale();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);

  const { kind, categoryId, dateFilter } = filters;
  const query: SearchQuery = {
    ...parseSearchTerms(text, decimalSeparator),
    kind,
    categoryId,
    range: dateFilter && resolveDateFilter(dateFilter, today),
  };
  const isEmpty = isQueryEmpty(query);
  const hasFilters = Boolean(kind ?? categoryId ?? dateFilter);

  return (
    <TabScreen
      title="Search"
      isScrollable={isEmpty}
      pinnedContent={
        <>
          <DebouncedSearchField onChangeText={setText} />
          <FilterChips filters={filters} onChange={setFilters} />
        </>
      }
    >
      {isEmpty ? (
        <SearchIntro />
      ) : (
        <SearchResultsView
          query={query}
          onClearFilters={hasFilters ? () => setFilters(NO_FILTERS) : undefined}
        />
      )}
    </TabScreen>
  );
}
