import { lazyScreen } from '../../navigation/lazy-screen';
import { OfferHaptics } from './OfferHaptics';

export default [
  { name: 'JobQueue', path: 'jobs', roles: ['mechanic'], screen: lazyScreen(() => import('./JobQueueScreen')) },
  { name: 'PastJobs', path: 'past-jobs', roles: ['mechanic'], screen: lazyScreen(() => import('./PastJobsScreen')) },
];

export const companions = [{ roles: ['mechanic'], component: OfferHaptics }];
