import { useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, useScreenQuery } from './base';
import { bookingKey, bookingsKey } from './bookings';

const POLL_MS = 3000;

// A settled payment can make a job paid, and that can earn a referral reward.
const CHANGED_BY_PAYING = [bookingsKey, ['jobs'], ['rewards'], ['me']];

const usePost = (url) =>
  useAction({ request: (data = {}) => ({ method: 'post', url, data }), invalidates: CHANGED_BY_PAYING });

/** `mutate({bookingId, retry?})` */
export const useStartPayment = () => usePost('/payments');
/** `mutate({bookingId, method})` */
export const useRecordCash = () => usePost('/payments/cash');
export const useConfirmCash = (payment) => usePost(`/payments/${payment.id}/confirm`);
/** `mutate({reason})` */
export const useDisputeCash = (payment) => usePost(`/payments/${payment.id}/dispute`);
/** `mutate({rating, comment?})` */
export const useRate = (booking) => usePost(`/bookings/${booking.id}/rating`);
/** In the demo only. `mutate({outcome})` */
export const useSimulatedBank = (payment) => usePost(`/demo/bank/${payment.orderRef}`);

/** Asks after a pending order, and refreshes its booking once the server says that it has settled or failed. */
export function useWatchOrder({ id, bookingId }) {
  const queryClient = useQueryClient();
  useScreenQuery({
    queryKey: ['payments', id],
    async queryFn() {
      const payment = await api.get(`/payments/${id}`);
      if (payment.status !== 'created') {
        [bookingKey(bookingId), ['rewards'], ['me']].forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
      }
      return payment;
    },
    refetchInterval: POLL_MS,
  });
}
