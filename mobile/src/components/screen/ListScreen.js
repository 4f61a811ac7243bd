import { memo, useDeferredValue, useMemo } from 'react';
import { FlatList, Platform } from 'react-native';
import { space } from '../../theme';
import { Stack } from '../basics/layout';
import { ErrorBanner } from '../feedback/Banner';
import { EmptyState, Loading, QueryState } from '../feedback/states';
import { column } from './column';
import { Frame, useBottomClearance, usePullToRefresh } from './Frame';

// About a phone's screen of rows is drawn at first. The rest follow a few at a time, so that no tap waits long.
const BATCHES = { initialNumToRender: 6, maxToRenderPerBatch: 3, windowSize: 7 };

// Rows stay once drawn, up to three screens ahead: with spacers in their place, a fast scroll could end on a blank.
// The tab stop lets a keyboard scroll a list that has nothing in it to focus.
const IN_A_BROWSER = { disableVirtualization: true, onEndReachedThreshold: 3, tabIndex: 0 };

/**
 * Without the memo, each batch on the web renders all the rows before it again. A row that is already there is
 * brought up to date in slices that a tap can interrupt, so the state of its inputs must be its own.
 */
const Item = memo(function Item({ render, item, index }) {
  return useDeferredValue(render(item, index));
});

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
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const fetched = useMemo(() => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [], [data]);
  const clearance = useBottomClearance();
  return (
    <FlatList
      {...BATCHES}
      data={items ?? fetched}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <Item render={renderItem} item={item} index={index} />}
      ListHeaderComponent={top ? <Stack gap="md">{top}</Stack> : null}
      ListEmptyComponent={<QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>}
      ListFooterComponent={
        isFetchingNextPage ? (
          <Loading compact />
        ) : (
          <ErrorBanner error={isFetchNextPageError && query.error} onRetry={fetchNextPage} />
        )
      }
      onEndReached={() => hasNextPage && !isFetchNextPageError && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      {...Platform.select({ web: IN_A_BROWSER })}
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
