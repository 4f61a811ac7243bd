import { startSession } from '../services/session';
import { useAction } from './base';

/** `mutate({phone})` */
export function useRequestCode() {
  return useAction({ request: (data) => ({ method: 'post', url: '/auth/otp', data }) });
}

/** `mutate({phone, code, name?, referralCode?})`. Success starts the session, which swaps the navigator. */
export function useVerifyCode() {
  return useAction({ request: (data) => ({ method: 'post', url: '/auth/verify', data }), onSuccess: startSession });
}
