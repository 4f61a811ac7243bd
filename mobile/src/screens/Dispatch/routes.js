import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  {
    name: 'DispatchBoard',
    path: 'admin/dispatch',
    roles: ['admin'],
    screen: lazyScreen(() => import('./DispatchBoardScreen')),
  },
];
