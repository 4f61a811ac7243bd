import { useListKeptOffline } from '../../queries/bookings';
import BookingsScreen from './BookingsScreen';

function OfflineCopy() {
  useListKeptOffline({ group: 'upcoming' });
  useListKeptOffline({ group: 'past' });
  return null;
}

export default [{ name: 'Bookings', path: 'bookings', roles: ['customer'], screen: BookingsScreen }];

export const companions = [{ roles: ['customer'], component: OfflineCopy }];
