import { lazyScreen } from '../../navigation/lazy-screen';

export default [
  {
    name: 'JobReport',
    path: 'bookings/:bookingId/report',
    roles: ['customer'],
    screen: lazyScreen(() => import('./JobReportScreen')),
  },
];
