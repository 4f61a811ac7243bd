import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { forgetLocation } from '../services/host';
import { endSession, updateSessionUser, useSession } from '../services/session';
import { useAction } from './base';

export const meKey = ['me'];

/** The signed-in user. It is stored with the session, so it is there at once, also offline. */
export const useMe = () => useSession((session) => session.user);

/** Keeps `useMe` current. A change of role swaps the navigator. Invalidate `meKey` to refresh at once. */
export function useMeRefresh() {
  useQuery({
    queryKey: meKey,
    queryFn: async () => {
      const user = await api.get('/me');
      updateSessionUser(user);
      return user;
    },
    // Notices refresh it as things happen. This catches a change that has none.
    refetchInterval: 5 * 60_000,
  });
}

/** `mutate({name?, cityId?, defaultCarId?, language?})` */
export function useUpdateMe() {
  return useAction({
    request: (data) => ({ method: 'patch', url: '/me', data }),
    onSuccess: updateSessionUser,
    invalidates: [meKey],
  });
}

/** Revokes the token if the server can be reached, and leaves nothing on this device either way. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => api.request({ method: 'post', url: '/auth/sign-out', data: {}, timeout: 3000 }),
    onSettled: () => {
      forgetLocation();
      endSession();
    },
  });
}
