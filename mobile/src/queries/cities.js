import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction } from './base';

export const citiesKey = ['cities'];

/** Every city, served or not, as `{items}`. */
export function useCities() {
  return useQuery({
    queryKey: citiesKey,
    queryFn: () => api.get('/cities'),
    staleTime: 60_000,
    meta: { offline: true },
  });
}

/** "Notify me": `mutate({cityName})` */
export function useJoinWaitlist() {
  return useAction({ request: (data) => ({ method: 'post', url: '/waitlist', data }) });
}
