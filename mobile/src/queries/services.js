import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../services/api';
import { useScreenQuery } from './base';

export const servicesKey = ['services'];

/** The services offered for a car, each with its `price`. Without a car: all of them, with no `price`. */
export function useServices(carId, { q = '', enabled = true } = {}) {
  return useScreenQuery({
    queryKey: [...servicesKey, 'list', carId, q],
    queryFn: () => api.get('/services', { carId, q }),
    // Another search may stand in while this one loads, but never another car's prices.
    placeholderData: (data, query) => (query?.queryKey[2] === carId ? data : undefined),
    enabled,
    meta: { offline: !q },
  });
}

/** One service, with its `price` and `estimatedParts` for a car. While `isPlaceholderData`, those are the last car's. */
export function useService(serviceId, carId, { enabled = true } = {}) {
  return useScreenQuery({
    queryKey: [...servicesKey, 'one', serviceId, carId],
    queryFn: () => api.get(`/services/${encodeURIComponent(serviceId)}`, { carId }),
    placeholderData: keepPreviousData,
    enabled,
  });
}
