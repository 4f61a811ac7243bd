import InvoiceScreen from './InvoiceScreen';

export default [{ name: 'Invoice', path: 'bookings/:bookingId/invoice', roles: ['customer'], screen: InvoiceScreen }];
