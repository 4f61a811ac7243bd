import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

/** The server's price for an order. It never refreshes by itself: a total must not change unseen under the thumb. */
export function useQuote(order) {
  return useQuery({
    queryKey: ['quotes', order],
    queryFn: () => api.post('/quotes', order),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** `mutate(code)` → `{discount}`, or the reason why the coupon is refused. */
export function useCouponCheck({ carId, serviceId, mode }) {
  return useMutation({ mutationFn: (code) => api.post('/coupons/validate', { code, carId, serviceId, mode }) });
}
