import { useAction, usePagedQuery } from './base';
import { waitingKey } from './waiting';

const POLL_MS = 15_000;
const supportKey = ['support'];

/** `mutate()` → `{bridgeNumber, pin}`, both null when a call-back was filed instead. */
export const useStartCall = (bookingId) =>
  useAction({ request: () => ({ method: 'post', url: `/bookings/${bookingId}/call`, data: {} }) });

export const useMyReports = (bookingId) =>
  usePagedQuery({
    queryKey: [...supportKey, 'mine', bookingId],
    url: `/bookings/${encodeURIComponent(bookingId)}/reports`,
  });

export const useReportProblem = (bookingId) =>
  useAction({
    request: (data) => ({ method: 'post', url: `/bookings/${encodeURIComponent(bookingId)}/reports`, data }),
    invalidates: [supportKey],
  });

/** Problem reports and call-backs, for admins. `filter` is `{state, kind?, cityId?}`. */
export const useSupportRequests = (filter) =>
  usePagedQuery({
    queryKey: [...supportKey, 'all', filter],
    url: '/admin/support',
    params: filter,
    refetchInterval: POLL_MS,
  });

export const useResolveRequest = (id) =>
  useAction({
    request: (reason) => ({ method: 'post', url: `/admin/support/${id}/resolve`, data: { reason } }),
    invalidates: [supportKey, waitingKey, ['bookings']],
  });
