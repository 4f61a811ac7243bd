import { lazy } from 'react';
import { OfferHaptics } from './OfferHaptics';

export default [
  { name: 'JobQueue', path: 'jobs', roles: ['mechanic'], screen: lazy(() => import('./JobQueueScreen')) },
  { name: 'PastJobs', path: 'past-jobs', roles: ['mechanic'], screen: lazy(() => import('./PastJobsScreen')) },
];

export const companions = [{ roles: ['mechanic'], component: OfferHaptics }];
