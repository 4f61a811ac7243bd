import { lazy } from 'react';
import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  {
    name: 'Availability',
    path: 'availability',
    roles: ['mechanic'],
    screen: lazyScreen(() => import('./AvailabilityScreen')),
  },
];

export const companions = [{ roles: ['mechanic'], component: lazy(() => import('./PositionSharing')) }];
