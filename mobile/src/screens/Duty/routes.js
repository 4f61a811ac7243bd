import { lazyScreen } from '../../navigation/lazy-screen';
import PositionSharing from './PositionSharing';

export default [
  {
    name: 'Availability',
    path: 'availability',
    roles: ['mechanic'],
    screen: lazyScreen(() => import('./AvailabilityScreen')),
  },
];

export const companions = [{ roles: ['mechanic'], component: PositionSharing }];
