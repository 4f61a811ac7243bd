import HelpScreen from './HelpScreen';
import ReportProblemScreen from './ReportProblemScreen';

const SIGNED_IN = ['customer', 'mechanic', 'admin'];

export default [
  { name: 'Help', path: 'help', roles: [...SIGNED_IN, 'visitor'], screen: HelpScreen },
  {
    name: 'ReportProblem',
    path: 'bookings/:bookingId/problem',
    roles: ['customer', 'mechanic'],
    screen: ReportProblemScreen,
  },
];
