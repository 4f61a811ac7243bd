import { lazyScreen } from '../../navigation/lazy-screen';

const roles = ['admin'];

export default [
  { name: 'Operations', path: 'admin/operations', roles, screen: lazyScreen(() => import('./OperationsScreen')) },
  { name: 'FindBooking', path: 'admin/bookings', roles, screen: lazyScreen(() => import('./FindBookingScreen')) },
  {
    name: 'AdminBooking',
    path: 'admin/bookings/:bookingId',
    roles,
    screen: lazyScreen(() => import('./AdminBookingScreen')),
  },
  { name: 'Requests', path: 'admin/requests', roles, screen: lazyScreen(() => import('./RequestsScreen')) },
  { name: 'AuditLog', path: 'admin/audit', roles, screen: lazyScreen(() => import('./AuditLogScreen')) },
  { name: 'Admins', path: 'admin/admins', roles, screen: lazyScreen(() => import('./AdminsScreen')) },
];
