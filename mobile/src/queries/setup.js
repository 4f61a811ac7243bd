import { api } from '../services/api';
import { useAction, useScreenQuery } from './base';

const setupKey = ['setup'];

/** The set-up checklist, the business details and the SMS gateway's state. */
export const useSetup = () =>
  useScreenQuery({ queryKey: setupKey, queryFn: () => api.get('/admin/setup'), staleTime: 0, refetchInterval: 30_000 });

export const useSaveBusiness = () =>
  useAction({
    request: (data) => ({ method: 'put', url: '/admin/business', data }),
    invalidates: [setupKey, ['config']],
  });
