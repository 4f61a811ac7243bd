import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  { name: 'Setup', path: 'admin/setup', roles: ['admin'], screen: lazyScreen(() => import('./SetupScreen')) },
];
