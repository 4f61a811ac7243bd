import LiveTrackingScreen from './LiveTrackingScreen';

export default [{ name: 'LiveTracking', path: 'bookings/:bookingId', roles: ['customer'], screen: LiveTrackingScreen }];
