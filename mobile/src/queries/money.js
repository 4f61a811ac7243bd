// The admin's side of payments.
import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingsKey } from './bookings';
import { waitingKey } from './waiting';

const moneyKey = ['money'];
const LIVE = { staleTime: 0, refetchInterval: 30_000 };

/** `{matches, disputes, refunds}` */
export const useQueueSizes = () =>
  useScreenQuery({ queryKey: moneyKey, queryFn: () => api.get('/admin/money'), ...LIVE });

/** `name` is `matches`, `disputes`, `refunds` or `collections`. */
export const useMoneyList = (name, params) =>
  usePagedQuery({ queryKey: [...moneyKey, name, params], url: `/admin/money/${name}`, params, ...LIVE });

const usePost = (url) =>
  useAction({ request: (data) => ({ method: 'post', url, data }), invalidates: [moneyKey, bookingsKey, waitingKey] });

/** `mutate({bankReference, amount})` */
export const useMatchPayment = ({ id }) => usePost(`/admin/payments/${id}/match`);
/** `mutate({received, reason})` */
export const useDecideCash = ({ id }) => usePost(`/admin/payments/${id}/decision`);
/** `mutate({reference})` */
export const useRecordTransfer = ({ id }) => usePost(`/admin/refunds/${id}/transfer`);
/** `kind` is `refund`, `waive`, `receipt` or `close`. `mutate({amount, reason})` */
export const useAdjustBooking = ({ id }, kind) => usePost(`/admin/bookings/${id}/${kind}`);
