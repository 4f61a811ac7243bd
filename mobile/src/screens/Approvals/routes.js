import { lazy } from 'react';

export default [
  {
    name: 'ProposalRates',
    path: 'admin/proposal-rates',
    roles: ['admin'],
    screen: lazy(() => import('./ProposalRatesScreen')),
  },
];
