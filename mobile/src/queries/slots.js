import { useQueries } from '@tanstack/react-query';
import { api } from '../services/api';
import { useScreenQuery } from './base';

// Seats and mechanics come and go while someone is choosing.
const live = (cityId) => ({ enabled: Boolean(cityId), staleTime: 0, refetchInterval: 30_000 });

const slotsIn = (cityId) => ({ queryKey: ['slots', cityId], queryFn: () => api.get('/slots', { cityId }) });
const instantIn = (cityId) => ({
  queryKey: ['slots', cityId, 'instant'],
  queryFn: () => api.get('/instant', { cityId }),
});

export const useSlots = (cityId) => useScreenQuery({ ...slotsIn(cityId), ...live(cityId) });

/** `{available, reason, allBusy}` */
export const useInstant = (cityId) => useScreenQuery({ ...instantIn(cityId), ...live(cityId) });

/** For the screen before Booking setup, which then opens with its times already there. */
export function useTimesAhead(cityId) {
  useQueries({ queries: cityId ? [slotsIn(cityId), instantIn(cityId)] : [] });
}
