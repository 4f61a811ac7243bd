import { lazyScreen } from '../../navigation/lazy-screen';
import { useCities } from '../../queries/cities';

/** The board can ask for nothing until it has its city, so the cities are fetched beside its code. */
function CitiesAhead() {
  useCities();
  return null;
}

export default [
  {
    name: 'DispatchBoard',
    path: 'admin/dispatch',
    roles: ['admin'],
    screen: lazyScreen(() => import('./DispatchBoardScreen')),
  },
];

export const companions = [{ roles: ['admin'], component: CitiesAhead }];
