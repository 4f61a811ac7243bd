import { api } from '../services/api';
import { useAction, useScreenQuery } from './base';

const addressesKey = ['addresses'];

export function useAddresses() {
  return useScreenQuery({ queryKey: addressesKey, queryFn: () => api.get('/addresses'), meta: { offline: true } });
}

/** Adds an address or, given its id, changes one. */
export function useSaveAddress(id) {
  return useAction({
    request: (data) =>
      id ? { method: 'put', url: `/addresses/${id}`, data } : { method: 'post', url: '/addresses', data },
    invalidates: [addressesKey],
  });
}

/** `mutate(addressId)` */
export function useDeleteAddress() {
  return useAction({ request: (id) => ({ method: 'delete', url: `/addresses/${id}` }), invalidates: [addressesKey] });
}
