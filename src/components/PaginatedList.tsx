import type {Page} from '@gallihaat/models/pagination';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, View, type FlatListProps} from 'react-native';
import {usePalette} from '../context/colorSchemeContext';
import {useIsOnline} from '../context/networkStatusContext';
import {usePageItems} from '../hooks/usePageItems';
import {useRefreshControl} from '../hooks/useRefreshControl';
import type {QueryResult} from '../services/queryResult';
import {ErrorBanner} from './ErrorBanner';
import {QueryFallback} from './QueryFallback';

export interface PaginatedQuery<Item> extends QueryResult<{pages: Page<Item>[]}> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export interface PaginatedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PaginatedQuery<Item>;
  emptyState: ReactElement;
  /** Leaves room under the last row for a floating button or bar. */
  hasFloatingControl?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list of an infinite query, with its loading, empty, error and refresh states. */
export function PaginatedList<Item>({
  query,
  emptyState,
  hasFloatingControl = false,
  ...listProps
}: PaginatedListProps<Item>): React.JSX.Element {
  const {t} = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const items = usePageItems(query);
  const refreshControl = useRefreshControl(query.refetch);
  const hasFailed = Boolean(items && query.error && !query.isFetching && isOnline);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetching && query.hasNextPage) {
      return <ActivityIndicator aria-label={t('loading')} color={palette.accent} />;
    }
    if (hasFailed && query.isFetchNextPageError) {
      return <ErrorBanner error={query.error} onRetry={loadNextPage} />;
    }
    return null;
  }

  return (
    <>
      {/* Outside the list, because the rows are outdated wherever it is scrolled to. */}
      {hasFailed && !query.isFetchNextPageError && (
        <View className="px-4 py-2">
          <ErrorBanner error={query.error} onRetry={query.refetch} />
        </View>
      )}
      <FlatList
        data={items}
        contentContainerClassName={`grow gap-3 px-4 pt-3 ${hasFloatingControl ? 'pb-28' : 'pb-4'}`}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        refreshControl={refreshControl}
        // A failure resizes the footer, which fires onEndReached again and would loop without end.
        onEndReached={query.error ? undefined : loadNextPage}
        onEndReachedThreshold={1}
        ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={renderFooter()}
        {...listProps}
      />
    </>
  );
}
