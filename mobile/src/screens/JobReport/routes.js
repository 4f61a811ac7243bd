import { lazy } from 'react';

export default [
  {
    name: 'JobReport',
    path: 'bookings/:bookingId/report',
    roles: ['customer'],
    screen: lazy(() => import('./JobReportScreen')),
  },
];
