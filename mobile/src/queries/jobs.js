import { api } from '../services/api';
import { useAction, usePagedQuery, useScreenQuery } from './base';
import { bookingsKey } from './bookings';
import { unreadKey } from './notices';

// A new offer comes through the PushChannel. Nothing announces one that is withdrawn, so a live offer is watched.
const OFFER_POLL_MS = 5000;
const QUIET_POLL_MS = 5 * 60_000;

export const jobsKey = ['jobs'];

/** The mechanic's offers and unfinished jobs, as `{items}`, in the order to deal with them. */
export const useJobs = () =>
  useScreenQuery({
    queryKey: [...jobsKey, 'current'],
    queryFn: () => api.get('/jobs'),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.items.some((job) => job.offer) ? OFFER_POLL_MS : QUIET_POLL_MS),
    meta: { offline: true },
  });

export const usePastJobs = () =>
  usePagedQuery({ queryKey: [...jobsKey, 'past'], url: '/jobs', params: { group: 'past' } });

/** `mutate('accept')` or `mutate('decline')` */
export const useAnswerOffer = (id) =>
  useAction({
    request: (answer) => ({ method: 'post', url: `/jobs/${id}/${answer}`, data: {} }),
    invalidates: [jobsKey, bookingsKey, unreadKey],
  });

export const useGiveBack = (id) =>
  useAction({
    request: (reason) => ({ method: 'post', url: `/jobs/${id}/give-back`, data: { reason } }),
    invalidates: [jobsKey],
  });
