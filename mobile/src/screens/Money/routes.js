import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  { name: 'Money', path: 'admin/money', roles: ['admin'], screen: lazyScreen(() => import('./MoneyScreen')) },
  { name: 'Coupons', path: 'admin/coupons', roles: ['admin'], screen: lazyScreen(() => import('./CouponsScreen')) },
];
