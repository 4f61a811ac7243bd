import { act, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import '../../i18n';
import { pushChannel } from '../../services/push-channel';
import { noteServerTime } from '../../services/server-clock';
import { OfferCard } from './OfferCard';
import { OfferHaptics } from './OfferHaptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('../../queries/jobs', () => ({ useAnswerOffer: () => ({}) }));

const job = {
  id: 'job',
  timing: 'instant',
  mode: 'doorstep',
  createdAt: '2030-01-09T03:00:00Z',
  service: { name: 'Periodic service', durationMin: 150 },
  car: { make: 'Tata', model: 'Nexon', fuel: 'diesel', year: 2021 },
  address: { area: 'Hebbal' },
  parts: [
    { name: 'Engine oil', quantity: 4 },
    { name: 'Oil filter', quantity: 1 },
  ],
  offer: { expiresAt: '2030-01-09T03:02:00Z', distanceKm: 2.1 },
};

afterEach(() => jest.useRealTimers());

test('an offer says what to bring, and runs out by the server’s clock on a phone that is years wrong', () => {
  jest.useFakeTimers({ now: Date.parse('2021-06-01T00:00:00Z') });
  noteServerTime(Date.parse('2030-01-09T03:00:15Z'));
  render(<OfferCard job={job} />);
  expect(screen.getByText('Bring: Engine oil × 4, Oil filter')).toBeVisible();
  expect(screen.getByText('Hebbal · about 2.1 km away')).toBeVisible();
  expect(screen.getByText('1:45')).toBeVisible();

  act(() => jest.advanceTimersByTime(104_000));
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(screen.getByText('The offer for Periodic service ran out of time.')).toBeVisible();
});

test('the phone buzzes for an offer and for no other notice', () => {
  const onMessage = jest.spyOn(pushChannel, 'onMessage');
  render(<OfferHaptics />);
  const [deliver] = onMessage.mock.calls[0];
  deliver({ kind: 'cancelled' });
  deliver({ kind: 'offer' });
  expect(notificationAsync.mock.calls).toEqual([['warning']]);
});
