import { isUnderWay } from '@doorstep/core/booking-status';
import { useInfiniteQuery, useQueries, useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { pagedOptions, useAction, usePagedQuery, useScreenQuery } from './base';

const POLL_MS = 5000;
const LIST_POLL_MS = 30_000;

/** Invalidating `bookingsKey` refreshes every list and every booking. */
export const bookingsKey = ['bookings'];
export const bookingKey = (id) => [...bookingsKey, 'one', id];

const canStillChange = (booking) =>
  !['paid', 'cancelled'].includes(booking.status) || booking.due > 0 || isUnderWay(booking);

/** A list holds whole bookings, so one that was never opened still opens at once, and offline. */
function listed(queryClient, id) {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: [...bookingsKey, 'list'] })) {
    const booking = state.data?.pages?.flatMap((page) => page.items).find((item) => item.id === id);
    if (booking) return booking;
  }
  return undefined;
}

const oneOf = (id) => ({
  queryKey: bookingKey(id),
  queryFn: () => api.get(`/bookings/${encodeURIComponent(id)}`),
  meta: { offline: true },
});

/** One booking, as its owner, its mechanic or an admin may see it. It is polled while it can still change. */
export function useBooking(id, { underWayPollMs = POLL_MS } = {}) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    ...oneOf(id),
    initialData: () => listed(queryClient, id),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data } }) =>
      Boolean(data && canStillChange(data)) && (isUnderWay(data) ? underWayPollMs : POLL_MS),
  });
}

/** Keeps these bookings in the cache, so that they open offline even if they were never looked at. */
export function useEachKeptOffline(ids) {
  useQueries({ queries: ids.map(oneOf) });
}

/** For a write that answers with the booking: the screen shows the result at once, ahead of the next poll. */
export function useKeepBooking() {
  const queryClient = useQueryClient();
  return (booking) => queryClient.setQueryData(bookingKey(booking.id), booking);
}

const listOf = (filter) => ({
  queryKey: [...bookingsKey, 'list', filter],
  url: '/bookings',
  params: filter,
  meta: { offline: true },
});

/** The customer's bookings, newest first. `filter` is `{group?: 'upcoming' | 'past' | 'active', carId?}`. */
export function useBookings(filter = {}) {
  return usePagedQuery({
    ...listOf(filter),
    // Notices refresh the lists as things happen. This catches whatever has no notice.
    refetchInterval: ({ state }) => Boolean(state.data?.pages[0].items.some(canStillChange)) && LIST_POLL_MS,
  });
}

/** Keeps a list in the cache, so that it opens offline even if it was never looked at. */
export function useListKeptOffline(filter) {
  useInfiniteQuery(pagedOptions(listOf(filter)));
}

/** `mutate(newBooking)` → the booking. */
export function useCreateBooking() {
  return useAction({
    request: (data) => ({ method: 'post', url: '/bookings', data }),
    onSuccess: useKeepBooking(),
    invalidates: [bookingsKey, ['slots'], ['addresses'], ['rewards'], ['me']],
  });
}

/** `mutate({status, handoverCode?, odometerKm?, expectedFee?, reason?})` → the booking. */
export function useChangeStatus(id) {
  return useAction({
    onSuccess: useKeepBooking(),
    request: (data) => ({ method: 'patch', url: `/bookings/${id}/status`, data }),
    invalidates: [bookingsKey, ['jobs'], ['slots'], ['rewards'], ['me']],
  });
}
