import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  {
    name: 'MechanicApplication',
    path: 'mechanic-application',
    roles: ['customer', 'mechanic'],
    screen: lazyScreen(() => import('./ApplicationScreen')),
  },
  {
    name: 'Mechanics',
    path: 'admin/mechanics',
    roles: ['admin'],
    screen: lazyScreen(() => import('./MechanicsScreen')),
  },
  {
    name: 'AdminMechanic',
    path: 'admin/mechanics/:userId',
    roles: ['admin'],
    screen: lazyScreen(() => import('./VerificationScreen')),
  },
];
