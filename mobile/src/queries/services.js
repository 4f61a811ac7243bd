import { useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { useScreenQuery } from './base';

const servicesKey = ['services'];
const listKey = (carId, q) => [...servicesKey, 'list', carId, q];

/** The services offered for a car, each with its `price`. Without a car: all of them, with no `price`. */
export function useServices(carId, { q = '', enabled = true } = {}) {
  return useScreenQuery({
    queryKey: listKey(carId, q),
    queryFn: () => api.get('/services', { carId, q }),
    // Another search may stand in while this one loads, but never another car's prices.
    placeholderData: (data, query) => (query?.queryKey[2] === carId ? data : undefined),
    enabled,
    meta: { offline: !q },
  });
}

/**
 * One service, with its `price` and `estimatedParts` for a car. It opens from the list, so while
 * `isPlaceholderData` its parts are missing, or they and the price are the last car's.
 */
export function useService(serviceId, carId, { enabled = true } = {}) {
  const queryClient = useQueryClient();
  const listed = () => queryClient.getQueryData(listKey(carId, ''))?.items.find(({ id }) => id === serviceId);
  return useScreenQuery({
    queryKey: [...servicesKey, 'one', serviceId, carId],
    queryFn: () => api.get(`/services/${encodeURIComponent(serviceId)}`, { carId }),
    placeholderData: (previous) => previous ?? listed(),
    enabled,
  });
}
