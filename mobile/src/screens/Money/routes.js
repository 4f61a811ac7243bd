import { lazy } from 'react';

export default [
  { name: 'Money', path: 'admin/money', roles: ['admin'], screen: lazy(() => import('./MoneyScreen')) },
  { name: 'Coupons', path: 'admin/coupons', roles: ['admin'], screen: lazy(() => import('./CouponsScreen')) },
];
