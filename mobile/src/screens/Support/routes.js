import { lazy } from 'react';

const SIGNED_IN = ['customer', 'mechanic', 'admin'];

export default [
  { name: 'Help', path: 'help', roles: [...SIGNED_IN, 'visitor'], screen: lazy(() => import('./HelpScreen')) },
  {
    name: 'ReportProblem',
    path: 'bookings/:bookingId/problem',
    roles: ['customer', 'mechanic'],
    screen: lazy(() => import('./ReportProblemScreen')),
  },
];
