import BookingSetupScreen from './BookingSetupScreen';
import ConfirmationScreen from './ConfirmationScreen';

export default [
  { name: 'BookingSetup', path: 'book/:serviceId', roles: ['customer'], screen: BookingSetupScreen },
  { name: 'Confirmation', path: 'booked/:bookingId', roles: ['customer'], screen: ConfirmationScreen },
];
