import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { citiesKey } from './cities';
import { UPLOAD_TIMEOUT_MS } from './uploads';

const useCityAction = (request) => useAction({ request, invalidates: [citiesKey, ['slots'], ['operations']] });

export const useAdminCities = () => usePagedQuery({ queryKey: [...citiesKey, 'admin'], url: '/admin/cities' });

const readCity = (id) => () => api.get(`/admin/cities/${encodeURIComponent(id)}`);

/** Never from the cache: a form must start from the city as it is now. */
export const useAdminCity = (id) =>
  useScreenQuery({ queryKey: [...citiesKey, 'admin', id], queryFn: readCity(id), enabled: Boolean(id), gcTime: 0 });

/** The same city, for its weekly template and closed days, which show from the cache while they are refreshed. */
export const useCitySchedule = (id) =>
  useScreenQuery({ queryKey: [...citiesKey, 'schedule', id], queryFn: readCity(id) });

export const useWaitlist = () => usePagedQuery({ queryKey: [...citiesKey, 'waitlist'], url: '/admin/waitlist' });

/** Without an id it adds a city. */
export const useSaveCity = (id) =>
  useCityAction((data) =>
    id ? { method: 'patch', url: `/admin/cities/${id}`, data } : { method: 'post', url: '/admin/cities', data },
  );

/** `mutate(file)` uploads a backdrop, and `mutate(null)` removes it. */
export const useSetBackdrop = (id) =>
  useCityAction((file) => {
    const url = `/admin/cities/${id}/backdrop`;
    if (!file) return { method: 'delete', url };
    const data = new FormData();
    data.append('file', file);
    return { method: 'post', url, data, timeout: UPLOAD_TIMEOUT_MS };
  });

export const useSetCapacity = (slotId) =>
  useCityAction((capacity) => ({ method: 'patch', url: `/admin/slots/${slotId}`, data: { capacity } }));

export const useSaveTemplate = (id) =>
  useCityAction((weeklyCapacity) => ({ method: 'put', url: `/admin/cities/${id}/week`, data: { weeklyCapacity } }));

/** `mutate({date, reason})` */
export const useCloseDay = (id) =>
  useCityAction((data) => ({ method: 'post', url: `/admin/cities/${id}/close-day`, data }));

export const useReopenDay = (id) =>
  useCityAction((date) => ({ method: 'post', url: `/admin/cities/${id}/reopen-day`, data: { date } }));
