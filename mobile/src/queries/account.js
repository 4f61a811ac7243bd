import { forgetLocation } from '../services/host';
import { endSession } from '../services/session';
import { useAction } from './base';

export function useDeleteAccount(onDeleted) {
  return useAction({
    request: () => ({ method: 'delete', url: '/me' }),
    onSuccess() {
      forgetLocation();
      endSession();
      onDeleted();
    },
  });
}
