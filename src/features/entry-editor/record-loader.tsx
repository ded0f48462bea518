import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';

type RecordLoaderProps<Data> = {
  query: UseQueryResult<Data | null>;
  notFoundState: ReactNode;
  children: (data: Data) => ReactElement;
};

/** Once the record has loaded, its editor stays mounted: neither a failed refetch nor a deletion discards the draft. */
export function RecordLoader<Data>({
  query,
  notFoundState,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) setLastData(query.data);

  const data = query.data ?? lastData;
  if (data) return children(data);
  return (
    <Screen title="">
      <QueryContent query={query}>{() => notFoundState}</QueryContent>
    </Screen>
  );
}
