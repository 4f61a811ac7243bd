import BookingsScreen from './BookingsScreen';

export default [{ name: 'Bookings', path: 'bookings', roles: ['customer'], screen: BookingsScreen }];
