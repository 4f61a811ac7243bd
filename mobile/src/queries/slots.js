import { api } from '../services/api';
import { useScreenQuery } from './base';

// Seats and mechanics come and go while someone is choosing.
const live = (cityId) => ({ enabled: Boolean(cityId), staleTime: 0, refetchInterval: 30_000 });

export function useSlots(cityId) {
  return useScreenQuery({ queryKey: ['slots', cityId], queryFn: () => api.get('/slots', { cityId }), ...live(cityId) });
}

/** `{available, reason, allBusy}` */
export function useInstant(cityId) {
  return useScreenQuery({
    queryKey: ['slots', cityId, 'instant'],
    queryFn: () => api.get('/instant', { cityId }),
    ...live(cityId),
  });
}
