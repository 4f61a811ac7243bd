import { isUnderWay } from '@doorstep/core/booking-status';
import { useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';

const POLL_MS = 5000;

/** Invalidating `bookingsKey` refreshes every list and every booking. */
export const bookingsKey = ['bookings'];
export const bookingKey = (id) => [...bookingsKey, 'one', id];

const canStillChange = (booking) =>
  !['paid', 'cancelled'].includes(booking.status) || booking.due > 0 || isUnderWay(booking);

/** One booking, as its owner, its mechanic or an admin may see it. It is polled while it can still change. */
export function useBooking(id) {
  return useScreenQuery({
    queryKey: bookingKey(id),
    queryFn: () => api.get(`/bookings/${encodeURIComponent(id)}`),
    refetchInterval: ({ state }) => Boolean(state.data && canStillChange(state.data)) && POLL_MS,
    meta: { offline: true },
  });
}

/** For a write that answers with the booking: the screen shows the result at once, ahead of the next poll. */
export function useKeepBooking() {
  const queryClient = useQueryClient();
  return (booking) => queryClient.setQueryData(bookingKey(booking.id), booking);
}

/** The customer's bookings, newest first. `filter` becomes the query string. */
export function useBookings(filter = {}) {
  return usePagedQuery({
    queryKey: [...bookingsKey, 'list', filter],
    url: '/bookings',
    params: filter,
    meta: { offline: true },
  });
}

/** `mutate(newBooking)` → the booking. */
export function useCreateBooking() {
  return useAction({
    request: (data) => ({ method: 'post', url: '/bookings', data }),
    invalidates: [bookingsKey, ['slots'], ['rewards'], ['me']],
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
