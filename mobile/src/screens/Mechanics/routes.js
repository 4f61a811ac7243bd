import { lazy } from 'react';

export default [
  {
    name: 'MechanicApplication',
    path: 'mechanic-application',
    roles: ['customer', 'mechanic'],
    screen: lazy(() => import('./ApplicationScreen')),
  },
  { name: 'Mechanics', path: 'admin/mechanics', roles: ['admin'], screen: lazy(() => import('./MechanicsScreen')) },
  {
    name: 'AdminMechanic',
    path: 'admin/mechanics/:userId',
    roles: ['admin'],
    screen: lazy(() => import('./VerificationScreen')),
  },
];
