import { act, renderHook } from '@testing-library/react-native';
import { useSteady } from '../Approvals/useSteady';
import { blockOn, isFarTooEarly } from './next-step';

test('setting off asks first only when the slot is more than two hours away', () => {
  const booking = { slotStart: '2030-01-09T04:30:00Z' };
  const twoHoursBefore = Date.parse('2030-01-09T02:30:00Z');
  expect(isFarTooEarly(booking, twoHoursBefore - 1)).toBe(true);
  expect(isFarTooEarly(booking, twoHoursBefore)).toBe(false);
  expect(isFarTooEarly({ slotStart: null }, 0)).toBe(false);
});

test('Complete names the mechanic’s own task before the owner’s, and counts alternatives once', () => {
  const asked = { approval: 'pending', choiceId: 'pads', askedAt: '2030-01-09T03:00:00Z' };
  const estimate = { approval: 'pending', choiceId: 'fluid', askedAt: null };
  const block = (items, step = 'completed') => blockOn({ mode: 'pickup', items }, step);
  expect(block([asked, estimate])).toEqual({ reason: 'estimates', count: 1 });
  expect(block([asked, asked])).toEqual({ reason: 'waiting', count: 1 });
  expect(block([asked], 'dropped')).toBeNull();
});

test('a button pauses after what is under it changes, and not on first showing', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useSteady, { initialProps: 'en_route' });
  expect(result.current).toBe(true);
  rerender('arrived');
  expect(result.current).toBe(false);
  act(() => jest.runOnlyPendingTimers());
  expect(result.current).toBe(true);
  jest.useRealTimers();
});
