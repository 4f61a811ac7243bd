import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  {
    name: 'ProposalRates',
    path: 'admin/proposal-rates',
    roles: ['admin'],
    screen: lazyScreen(() => import('./ProposalRatesScreen')),
  },
];
