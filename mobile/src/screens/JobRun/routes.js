import { lazy } from 'react';

export default [
  { name: 'JobRun', path: 'jobs/:bookingId', roles: ['mechanic'], screen: lazy(() => import('./JobRunScreen')) },
];

export const companions = [{ roles: ['mechanic'], component: lazy(() => import('./OfflineJobSheets')) }];
