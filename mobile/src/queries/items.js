import { useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingsKey } from './bookings';

/** Stays busy until the booking has been read again, so that an item never shows beside a stale total. */
function useItemAction(request) {
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: bookingsKey });
  return useAction({ request, onSuccess: refresh, onError: (error) => error.status === 409 && refresh() });
}

export const useProposeItem = (bookingId) =>
  useItemAction((data) => ({ method: 'post', url: `/bookings/${bookingId}/items`, data }));

/** `mutate({item, ...change})`. It names the version of the `item` that was on screen. */
export const useChangeItem = () =>
  useItemAction(({ item, ...change }) => ({
    method: 'patch',
    url: `/items/${item.id}`,
    data: { ...change, version: item.version },
  }));

export const useMarkNotFitted = () =>
  useItemAction(({ item, reason }) => ({ method: 'post', url: `/items/${item.id}/not-fitted`, data: { reason } }));

export const usePriceBook = (bookingId) =>
  useScreenQuery({
    queryKey: ['parts', 'booking', bookingId],
    queryFn: () => api.get('/parts', { bookingId }),
    meta: { offline: true },
  });

export const useItemHistory = (item) =>
  useScreenQuery({
    queryKey: [...bookingsKey, 'item-history', item.id],
    queryFn: () => api.get(`/items/${item.id}/history`),
  });

const adviceKey = ['cars', 'advice'];

export const useCarAdvice = (carId) =>
  usePagedQuery({
    queryKey: [...adviceKey, carId],
    url: `/cars/${encodeURIComponent(carId)}/advice`,
    meta: { offline: true },
  });

export const useDismissAdvice = () =>
  useAction({
    request: (item) => ({ method: 'post', url: `/items/${item.id}/dismiss-advice` }),
    invalidates: [adviceKey],
  });

/** Every mechanic's, or with `userId` that one's. Each page also has `latest` and the totals of `everyone`. */
export const useProposalRates = (userId) =>
  usePagedQuery({ queryKey: ['proposal-rates', userId], url: '/admin/proposal-rates', params: { userId } });
