import { lazy } from 'react';

const roles = ['admin'];

export default [
  { name: 'Operations', path: 'admin/operations', roles, screen: lazy(() => import('./OperationsScreen')) },
  { name: 'FindBooking', path: 'admin/bookings', roles, screen: lazy(() => import('./FindBookingScreen')) },
  {
    name: 'AdminBooking',
    path: 'admin/bookings/:bookingId',
    roles,
    screen: lazy(() => import('./AdminBookingScreen')),
  },
  { name: 'Requests', path: 'admin/requests', roles, screen: lazy(() => import('./RequestsScreen')) },
  { name: 'AuditLog', path: 'admin/audit', roles, screen: lazy(() => import('./AuditLogScreen')) },
  { name: 'Admins', path: 'admin/admins', roles, screen: lazy(() => import('./AdminsScreen')) },
];
