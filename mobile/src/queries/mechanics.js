import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingsKey } from './bookings';
import { meKey } from './me';
import { waitingKey } from './waiting';

const LIST_POLL_MS = 30_000;
// A decision, a suspension or a job taken back comes as a notice, which refreshes it. This catches the rest.
const PROFILE_POLL_MS = 5 * 60_000;

// It names the job under way, so it sits with the jobs and is refreshed by whatever changes one.
const profileKey = ['jobs', 'profile'];
const mechanicsKey = ['mechanics'];

/** The user's own application and duty, or null if they have never applied. */
export function useMechanicProfile() {
  return useQuery({
    queryKey: profileKey,
    queryFn: () => api.get('/mechanic/profile').catch((error) => (error.status === 404 ? null : Promise.reject(error))),
    // Position sharing starts only on an answer that came after it was mounted.
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data) && PROFILE_POLL_MS,
    meta: { offline: true },
  });
}

function useProfileAction(method, url) {
  return useAction({
    request: (data) => ({ method, url, data }),
    onSuccess: (profile, input, result, { client }) => client.setQueryData(profileKey, profile),
    invalidates: [['jobs'], meKey],
  });
}

/** `mutate({cityId, skills, photoId, idDocumentId, licenceId})` */
export const useApply = () => useProfileAction('post', '/mechanic/application');

/** `mutate({onDuty})` */
export const useChangeDuty = () => useProfileAction('put', '/mechanic/duty');

/** For admins. `filter` is `{group, q}`. */
export function useMechanics(filter) {
  return usePagedQuery({
    queryKey: [...mechanicsKey, 'list', filter],
    url: '/admin/mechanics',
    params: filter,
    placeholderData: filter.q ? keepPreviousData : undefined,
    refetchInterval: LIST_POLL_MS,
  });
}

export function useMechanic(userId) {
  return useScreenQuery({
    queryKey: [...mechanicsKey, 'one', userId],
    queryFn: () => api.get(`/admin/mechanics/${encodeURIComponent(userId)}`),
  });
}

function useAdminAction(method, path) {
  return useAction({
    request: (data) => ({ method, url: `/admin/mechanics/${path}`, data }),
    invalidates: [mechanicsKey, bookingsKey, waitingKey],
  });
}

/** `mutate({verified, reason?, licenceExpiresAt?, appliedAt})` */
export const useDecide = (userId) => useAdminAction('post', `${userId}/decision`);

/** `mutate({suspended, reason})` */
export const useSuspend = (userId) => useAdminAction('post', `${userId}/suspension`);

/** `mutate({until, reason})` → `{returned}` */
export const useGiveDayOff = (userId) => useAdminAction('post', `${userId}/day-off`);

/** `mutate({cityId?, skills?})` */
export const useEditMechanic = (userId) => useAdminAction('patch', userId);
