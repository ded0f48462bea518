import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import type { SearchQuery } from '../../lib/search-query';
import { useSearchResults } from '../../queries/search';
import { ResultList } from './result-list';

type SearchResultsViewProps = {
  query: SearchQuery;
  /** Absent while no filter is on. */
  onClearFilters?: () => void;
};

export function SearchResultsView({
  query,
  onClearFilters,
}: SearchResultsViewProps): ReactElement {
  const resultsQuery = useSearchResults(query);
  const { hasNextPage, fetchNextPage } = resultsQuery;

  function readNextPage(): void {
    // A refetch that follows a commit must finish, or the earlier pages would stay out of date.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryContent
      query={resultsQuery}
      isFullScreen
      isEmpty={({ schedules, transactions }) =>
        schedules.length === 0 && transactions.length === 0
      }
      emptyState={
        // The wrapper keeps it at the top: centred, it would be under the keyboard.
        <View>
          <EmptyState
            icon={SearchX}
            title="No matches"
            message={
              onClearFilters
                ? 'Nothing fits these filters. Remove them to search everything.'
                : 'Try part of a name, a note, a category or an amount.'
            }
            secondaryAction={
              onClearFilters && {
                label: 'Clear filters',
                onPress: onClearFilters,
              }
            }
          />
        </View>
      }
    >
      {(results) => (
        // The key returns the list to the top for another query's results.
        <ResultList
          key={JSON.stringify(results.query)}
          results={results}
          onEndReached={readNextPage}
        />
      )}
    </QueryContent>
  );
}
