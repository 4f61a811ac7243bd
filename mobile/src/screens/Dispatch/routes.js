import { lazy } from 'react';

export default [
  {
    name: 'DispatchBoard',
    path: 'admin/dispatch',
    roles: ['admin'],
    screen: lazy(() => import('./DispatchBoardScreen')),
  },
];
