import { usePrefetchInfiniteQuery, usePrefetchQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { pagedOptions, useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingsKey } from './bookings';

const live = { refetchInterval: 5000, staleTime: 0 };

// Under `bookingsKey`, so that whatever changes a booking refreshes the board too.
const boardKey = [...bookingsKey, 'dispatch'];

const jobsOf = (cityId, group) => ({
  queryKey: [...boardKey, group, cityId],
  url: '/admin/dispatch',
  params: { cityId, group },
});

const overviewOf = (cityId) => ({
  queryKey: [...boardKey, 'overview', cityId],
  queryFn: () => api.get('/admin/dispatch/overview', { cityId }),
});

/** `group` is 'unassigned' or 'assigned'. */
export const useBoardJobs = (cityId, group) => usePagedQuery({ ...jobsOf(cityId, group), ...live });

export const useBoardOverview = (cityId) => useScreenQuery({ ...overviewOf(cityId), ...live });

/** Fetches what the board opens on, once. */
export function useBoardAhead(cityId) {
  usePrefetchInfiniteQuery(pagedOptions(jobsOf(cityId, 'unassigned')));
  usePrefetchQuery(overviewOf(cityId));
}

export const useCandidates = (bookingId) =>
  useScreenQuery({
    queryKey: [...boardKey, 'candidates', bookingId],
    queryFn: () => api.get(`/admin/bookings/${bookingId}/candidates`),
    gcTime: 0,
    ...live,
  });

/** `mutate({action, ...body})`, where `action` is 'offer', 'withdraw-offer', 'take-back' or 'pass'. */
export const useDispatchAction = (bookingId) =>
  useAction({
    request: ({ action, ...data }) => ({ method: 'post', url: `/admin/bookings/${bookingId}/${action}`, data }),
    invalidates: [bookingsKey],
  });
