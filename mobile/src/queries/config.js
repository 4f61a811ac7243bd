import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

/** The operator's settings: `{demo, onlinePayments, mapTileUrl, support}`. */
export function useConfig() {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => api.get('/config'),
    staleTime: 60_000,
    meta: { offline: true },
  });
}
