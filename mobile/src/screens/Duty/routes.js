import { lazy } from 'react';

export default [
  {
    name: 'Availability',
    path: 'availability',
    roles: ['mechanic'],
    screen: lazy(() => import('./AvailabilityScreen')),
  },
];

export const companions = [{ roles: ['mechanic'], component: lazy(() => import('./PositionSharing')) }];
