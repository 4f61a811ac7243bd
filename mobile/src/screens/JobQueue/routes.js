import { lazyScreen } from '../../navigation/lazy-screen';
import { useJobs } from '../../queries/jobs';
import { OfferHaptics } from './OfferHaptics';

/** Fetches what the queue shows beside its code, instead of after it. */
function QueueAhead() {
  useJobs();
  return null;
}

export default [
  { name: 'JobQueue', path: 'jobs', roles: ['mechanic'], screen: lazyScreen(() => import('./JobQueueScreen')) },
  { name: 'PastJobs', path: 'past-jobs', roles: ['mechanic'], screen: lazyScreen(() => import('./PastJobsScreen')) },
];

export const companions = [OfferHaptics, QueueAhead].map((component) => ({ roles: ['mechanic'], component }));
