import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsInFront } from '../navigation/useIsInFront';
import { api, newIdempotencyKey } from '../services/api';
import { saveFile } from '../services/files';

/** `useQuery` for a screen. While the screen is covered it stops polling, and it refreshes on coming back. */
export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsInFront() });
}

/** `useInfiniteQuery`'s options for a list that the server pages as `{items, next}`. */
export const pagedOptions = ({ url, params, ...options }) => ({
  ...options,
  queryFn: ({ pageParam }) => api.get(url, { ...params, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

// Spreading a result counts as reading all of it, so without this list a poll that changes nothing would render twice.
const SHOWN = ['data', 'error', 'isFetchingNextPage', 'isPlaceholderData'];

/** A paged list for a screen. Adds `items`, from every page loaded so far, and `loadMore`. */
export function usePagedQuery(options) {
  const query = useInfiniteQuery({ ...pagedOptions(options), subscribed: useIsInFront(), notifyOnChangeProps: SHOWN });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const loadMore = () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();
  return { ...query, items, loadMore };
}

// The keys of writes that got no answer. They live outside the screens, so that leaving one and coming back is still
// a retry. Any write that succeeds shows that the user has moved on, and the same request is then a new one.
const unansweredKeys = new Map();

async function sendOnce(config) {
  if (config.data instanceof FormData) return api.request(config);
  const signature = JSON.stringify(config);
  if (!unansweredKeys.has(signature)) unansweredKeys.set(signature, newIdempotencyKey());
  try {
    const answer = await api.request({ ...config, idempotencyKey: unansweredKeys.get(signature) });
    unansweredKeys.clear();
    return answer;
  } catch (error) {
    if (!error.unanswered) unansweredKeys.delete(signature);
    throw error;
  }
}

/**
 * `useMutation` for a write. `request(input)` returns `{method, url, data}`. The query keys in `invalidates` are
 * refreshed after it succeeds, and after a 409, which says that what is on screen is out of date.
 */
export function useAction({ request, invalidates = [], ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: (input) => sendOnce(request(input)),
    onSettled: (answer, error) => {
      if (error && error.status !== 409) return;
      invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });
}

/** Fetches a protected file and hands it to the user: `mutate({url, params, name, type})`. */
export function useDownload() {
  return useMutation({
    mutationFn: async ({ url, params, name, type }) => {
      const bytes = await api.request({ url, params, responseType: 'arraybuffer' });
      await saveFile({ bytes, name, type });
    },
  });
}
