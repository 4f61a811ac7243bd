import { useBookingsKeptOffline } from '../../queries/bookings';
import BookingsScreen from './BookingsScreen';

function OfflineCopy() {
  useBookingsKeptOffline({ group: 'upcoming' });
  useBookingsKeptOffline({ group: 'past' });
  return null;
}

export default [{ name: 'Bookings', path: 'bookings', roles: ['customer'], screen: BookingsScreen }];

export const companions = [{ roles: ['customer'], component: OfflineCopy }];
