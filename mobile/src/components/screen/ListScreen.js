import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { space } from '../../theme';
import { Stack } from '../basics/layout';
import { ErrorBanner } from '../feedback/Banner';
import { EmptyState, Loading, QueryState } from '../feedback/states';
import { column } from './column';
import { Frame, useBottomClearance, usePullToRefresh } from './Frame';

/** A query's `{ items }`, or all the pages of an infinite one, fetching the next as the end comes near. */
export function PagedList({
  query,
  items,
  renderItem,
  keyOf = (item) => item.id,
  top,
  empty,
  gap = 'md',
  wide,
  style,
}) {
  const { data, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const fetched = useMemo(() => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [], [data]);
  const clearance = useBottomClearance();
  return (
    <FlatList
      data={items ?? fetched}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={top ? <Stack gap="md">{top}</Stack> : null}
      ListEmptyComponent={<QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>}
      ListFooterComponent={
        isFetchingNextPage ? (
          <Loading compact />
        ) : (
          <ErrorBanner error={isFetchNextPageError && query.error} onRetry={fetchNextPage} />
        )
      }
      onEndReached={() => hasNextPage && !isFetching && !isFetchNextPageError && fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        column(wide),
        { gap: space[gap], paddingTop: space.xs, paddingBottom: space.lg + clearance },
        style,
      ]}
    />
  );
}

/** A screen that is one long list. `top` scrolls with it; `children` is the place for sheets. */
export function ListScreen({ query, items, renderItem, keyOf, top, empty, gap, children, ...frame }) {
  const list = { query, items, renderItem, keyOf, top, empty, gap };
  return (
    <Frame {...frame}>
      <PagedList {...list} wide={frame.wide} style={frame.header && { paddingTop: space.lg }} />
      {children}
    </Frame>
  );
}
