import { lazyScreen } from '../../navigation/lazy-screen';
import { BoardAhead } from './BoardAhead';

export default [
  {
    name: 'DispatchBoard',
    path: 'admin/dispatch',
    roles: ['admin'],
    screen: lazyScreen(() => import('./DispatchBoardScreen')),
  },
];

export const companions = [{ roles: ['admin'], component: BoardAhead }];
