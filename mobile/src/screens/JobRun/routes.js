import { lazy } from 'react';
import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  { name: 'JobRun', path: 'jobs/:bookingId', roles: ['mechanic'], screen: lazyScreen(() => import('./JobRunScreen')) },
];

export const companions = [{ roles: ['mechanic'], component: lazy(() => import('./OfflineJobSheets')) }];
