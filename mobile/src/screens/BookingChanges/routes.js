import CancelBookingScreen from './CancelBookingScreen';
import RescheduleScreen from './RescheduleScreen';

export default [
  { name: 'CancelBooking', path: 'bookings/:bookingId/cancel', roles: ['customer'], screen: CancelBookingScreen },
  { name: 'Reschedule', path: 'bookings/:bookingId/reschedule', roles: ['customer'], screen: RescheduleScreen },
];
