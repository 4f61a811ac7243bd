import { MAX_PRICE_FILE_BYTES } from '@doorstep/core/inputs/catalogue';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, useDownload, usePagedQuery, useScreenQuery } from './base';
import { carModelsKey } from './cars';
import { fileRequest } from './uploads';

const catalogueKey = ['catalogue'];
const unlistedKey = [...catalogueKey, 'unlisted'];

/** `mutate({id?, ...fields})` adds a record, or edits the one with that id. */
function useSave(url, invalidates = [catalogueKey]) {
  return useAction({
    request: ({ id, ...data }) => (id ? { method: 'patch', url: `${url}/${id}`, data } : { method: 'post', url, data }),
    invalidates,
  });
}

export const useSaveService = () => useSave('/admin/services');
export const useSavePart = () => useSave('/admin/parts');
export const useSaveModel = () => useSave('/admin/car-models', [carModelsKey]);

const searchable = (queryKey, url, q) => ({
  queryKey: [...queryKey, q],
  url,
  params: { q },
  placeholderData: keepPreviousData,
});

export const useAdminServices = (q) => usePagedQuery(searchable([...catalogueKey, 'services'], '/admin/services', q));
export const useAdminParts = (q) => usePagedQuery(searchable([...catalogueKey, 'parts'], '/admin/parts', q));
export const useModelList = (q) => usePagedQuery(searchable([...carModelsKey, 'list'], '/car-models', q));

/** Never from the cache: an editor must start from the prices as they are now. */
export function useAdminService(id) {
  return useScreenQuery({
    queryKey: [...catalogueKey, 'service', id],
    queryFn: () => api.get(`/admin/services/${encodeURIComponent(id)}`),
    enabled: Boolean(id),
    gcTime: 0,
  });
}

export const usePriceHistory = () =>
  usePagedQuery({ queryKey: [...catalogueKey, 'history'], url: '/admin/prices/history' });

export const useUnlistedCars = () => usePagedQuery({ queryKey: unlistedKey, url: '/admin/unlisted-cars' });

/** `mutate({id, carModelId?})`. Without a model, the owner's class stands. */
export function useReviewCar() {
  return useAction({
    request: ({ id, ...data }) => ({ method: 'post', url: `/admin/unlisted-cars/${id}/review`, data }),
    invalidates: [unlistedKey],
  });
}

export function useLoadSamples() {
  return useAction({
    request: () => ({ method: 'post', url: '/admin/catalogue/samples', data: {} }),
    invalidates: [catalogueKey],
  });
}

export function useExportPrices() {
  const download = useDownload();
  return {
    ...download,
    start: () => download.mutate({ url: '/admin/prices.csv', name: 'prices.csv', type: 'text/csv' }),
  };
}

/** `mutate({file, dryRun: true})` previews. `mutate({file, expected: preview.digest})` applies just what it showed. */
export function useImportPrices() {
  return useAction({
    request: ({ file, ...params }) => ({ ...fileRequest('/admin/prices/import', file, MAX_PRICE_FILE_BYTES), params }),
    invalidates: [catalogueKey],
  });
}
