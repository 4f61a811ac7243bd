import { isUnderWay } from '@doorstep/core/booking-status';
import { MINUTE, toMillis } from '@doorstep/core/city-time';
import { steadyMarker, TRACK_POLL } from '@doorstep/core/positions';
import { api } from '../services/api';
import { pushChannel } from '../services/push-channel';
import { useScreenQuery } from './base';
import { bookingKey, useBooking } from './bookings';

// The track says when a booking under way was changed. This catches what time alone changes, such as a waived fee.
export const useTrackedBooking = (id) => useBooking(id, { underWayPollMs: 5 * MINUTE });

/** The mechanic's `{lat, lng, at}`, without GPS jumps, or undefined. When a poll fails, the last one stays. */
export function useMechanicPosition(booking) {
  const isTracked = isUnderWay(booking);
  const { data } = useScreenQuery({
    queryKey: ['track', booking.id, booking.mechanicId],
    async queryFn({ client, queryKey }) {
      const { lat, lng, at, status, revision } = await api.get(`/bookings/${booking.id}/track`);
      const isUnchanged = status === booking.status && revision === booking.revision;
      pushChannel.hint(isUnchanged);
      // A read that is already on its way is left to finish, or on a slow network none ever would.
      if (!isUnchanged) client.invalidateQueries({ queryKey: bookingKey(booking.id) }, { cancelRefetch: false });
      return at ? steadyMarker(client.getQueryData(queryKey), { lat, lng, at: toMillis(at) }) : {};
    },
    enabled: isTracked,
    refetchInterval: TRACK_POLL,
    meta: { offline: true },
  });
  return isTracked ? data?.shown : undefined;
}
