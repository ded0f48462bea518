import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { contentColumnStyle, useContentInsets } from './content-insets';
import { ErrorState } from './error-state';
import { LoadingState, type LoadingStateProps } from './loading-state';

/** The part of a TanStack Query result that selects a state. */
type QueryState<Data> = {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
};

type QueryContentProps<Data> = LoadingStateProps & {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  isEmpty?: (data: Data) => boolean;
  /** Rendered instead of `children` when `isEmpty` returns true. */
  emptyState?: ReactNode;
  /** Pass true in a screen with `isScrollable={false}`: the loading, error and empty states then get margins and scroll. */
  isFullScreen?: boolean;
};

export function QueryContent<Data>({
  query,
  children,
  isEmpty,
  emptyState,
  isFullScreen = false,
  ...loadingProps
}: QueryContentProps<Data>): ReactElement {
  const { paddingTop, paddingBottom } = useContentInsets('tab');

  function renderState(state: ReactNode): ReactElement {
    if (!isFullScreen) return <>{state}</>;
    return (
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentColumnStyle,
          styles.content,
          { paddingTop, paddingBottom },
        ]}
      >
        {state}
      </ScrollView>
    );
  }

  // An error takes precedence over cached data, which may show amounts that are out of date.
  if (query.isError) {
    return renderState(<ErrorState onRetry={() => query.refetch()} />);
  }
  if (query.data === undefined) {
    return renderState(<LoadingState {...loadingProps} />);
  }
  if (isEmpty?.(query.data)) return renderState(emptyState);
  return <>{children(query.data)}</>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
