import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useMe } from './me';

export const waitingKey = ['waiting'];

/** `{applications, money, requests}`: how many wait for an admin. Anyone else gets nothing. */
export function useWaiting() {
  const enabled = useMe()?.role === 'admin';
  const query = { queryKey: waitingKey, queryFn: () => api.get('/admin/waiting'), refetchInterval: 30_000, enabled };
  return useQuery(query).data ?? {};
}
