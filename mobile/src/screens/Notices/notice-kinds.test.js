import { isShownBy, noticeOpener } from './notice-kinds';

test.each([
  ['LiveTracking', 'item_proposed', true],
  ['LiveTracking', 'arrived', true],
  ['LiveTracking', 'item_withdrawn', false],
  ['LiveTracking', 'report_answered', false],
  ['Invoice', 'payment_received', true],
  ['Invoice', 'arrived', false],
  ['Invoice', 'item_proposed', false],
  ['Confirmation', 'assigned', false],
  ['CancelBooking', 'refund_owed', true],
  ['CancelBooking', 'en_route', false],
  ['JobRun', 'item_declined', false],
  ['JobRun', 'offer', true],
  ['JobRun', 'taken_back', false],
  ['MechanicApplication', 'application_rejected', true],
  ['Notices', 'arrived', true],
])('a booking’s %s screen shows %s: %s', (name, kind, isShown) => {
  expect(isShownBy({ name, params: { bookingId: 'a' } }, { kind, bookingId: 'a' })).toBe(isShown);
});

test('no screen shows the news of another booking', () => {
  expect(isShownBy({ name: 'LiveTracking', params: { bookingId: 'a' } }, { kind: 'arrived', bookingId: 'b' })).toBe(
    false,
  );
});

test.each([
  ['customer', 'cash_recorded', 'Invoice'],
  ['customer', 'refund_sent', 'Invoice'],
  ['customer', 'item_proposed', 'LiveTracking'],
  ['mechanic', 'report_answered', 'ReportProblem'],
])('a %s’s notice of %s opens %s', (role, kind, screen) => {
  const navigate = jest.fn();
  noticeOpener({ kind, bookingId: 'a' }, role, { navigate })();
  expect(navigate).toHaveBeenCalledWith(screen, { bookingId: 'a' });
});
