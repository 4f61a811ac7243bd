import { useAction } from './base';
import { bookingsKey } from './bookings';

/** `mutate({slotId})` → the booking. */
export const useReschedule = ({ id }) =>
  useAction({
    request: (data) => ({ method: 'post', url: `/bookings/${id}/reschedule`, data }),
    invalidates: [bookingsKey, ['slots']],
  });
