import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingsKey } from './bookings';

const live = { refetchInterval: 5000, staleTime: 0 };

// Under `bookingsKey`, so that whatever changes a booking refreshes the board too.
const boardKey = [...bookingsKey, 'dispatch'];

/** `group` is 'unassigned' or 'assigned'. */
export const useBoardJobs = (cityId, group) =>
  usePagedQuery({ queryKey: [...boardKey, group, cityId], url: '/admin/dispatch', params: { cityId, group }, ...live });

export const useBoardOverview = (cityId) =>
  useScreenQuery({
    queryKey: [...boardKey, 'overview', cityId],
    queryFn: () => api.get('/admin/dispatch/overview', { cityId }),
    ...live,
  });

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
