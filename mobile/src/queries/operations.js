import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingKey, bookingsKey } from './bookings';
import { meKey } from './me';

const POLL_MS = 15_000;
const adminsKey = ['operations', 'admins'];

export const useToday = () =>
  useScreenQuery({
    queryKey: ['operations', 'today'],
    queryFn: () => api.get('/admin/today'),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });

/** `filter` is `{q}`, or `{cityId, date}` for that day's open bookings. */
export const useBookingSearch = (filter) =>
  usePagedQuery({
    queryKey: [...bookingsKey, 'search', filter],
    url: '/admin/bookings',
    params: filter,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });

export const useBookingStory = (id) =>
  useScreenQuery({
    queryKey: [...bookingKey(id), 'story'],
    queryFn: () => api.get(`/admin/bookings/${encodeURIComponent(id)}/story`),
    refetchInterval: POLL_MS,
  });

/** `mutate({slotId, reason})` */
export const useMoveBooking = (id) =>
  useAction({
    request: (data) => ({ method: 'post', url: `/admin/bookings/${id}/reschedule`, data }),
    invalidates: [bookingsKey, ['slots']],
  });

export const useAuditLog = () =>
  usePagedQuery({ queryKey: ['operations', 'audit'], url: '/admin/audit', staleTime: 0 });

export const useAdmins = () => usePagedQuery({ queryKey: adminsKey, url: '/admin/admins' });

export const useAddAdmin = () =>
  useAction({ request: (data) => ({ method: 'post', url: '/admin/admins', data }), invalidates: [adminsKey] });

/** `mutate({id, reason})`. An admin who removes themselves leaves the admin's screens at once. */
export const useRemoveAdmin = () =>
  useAction({
    request: ({ id, reason }) => ({ method: 'post', url: `/admin/admins/${id}/remove`, data: { reason } }),
    invalidates: [adminsKey, meKey],
  });
