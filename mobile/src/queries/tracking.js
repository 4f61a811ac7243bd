import { isUnderWay } from '@doorstep/core/booking-status';
import { toMillis } from '@doorstep/core/city-time';
import { steadyMarker, TRACK_POLL } from '@doorstep/core/positions';
import { api } from '../services/api';
import { useScreenQuery } from './base';
import { bookingKey, useBooking } from './bookings';

const SLOW_POLL = 6 * TRACK_POLL;

// On the road only the position changes, and at the car only the booking does. The other is read slowly, to save data.
const isOnTheRoad = ({ status, returnPending }) => ['en_route', 'picked_up'].includes(status) || returnPending;
const isAtTheDoor = ({ status, mode }) =>
  ['arrived', 'dropped'].includes(status) || (status === 'in_progress' && mode === 'doorstep');

export const useTrackedBooking = (id) =>
  useBooking(id, { pollMs: (booking) => (isOnTheRoad(booking) ? SLOW_POLL : TRACK_POLL) });

/** The mechanic's `{lat, lng, at}`, without GPS jumps, or undefined. When a poll fails, the last one stays. */
export function useMechanicPosition(booking) {
  const isTracked = isUnderWay(booking);
  const { data } = useScreenQuery({
    queryKey: ['track', booking.id, booking.mechanicId],
    async queryFn({ client, queryKey }) {
      const { lat, lng, at, status } = await api.get(`/bookings/${booking.id}/track`);
      if (status !== booking.status) client.invalidateQueries({ queryKey: bookingKey(booking.id) });
      return at ? steadyMarker(client.getQueryData(queryKey), { lat, lng, at: toMillis(at) }) : {};
    },
    enabled: isTracked,
    refetchInterval: ({ state }) =>
      isAtTheDoor(booking) && state.data?.shown && !state.data.doubted ? SLOW_POLL : TRACK_POLL,
    meta: { offline: true },
  });
  return isTracked ? data?.shown : undefined;
}
