import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { noteServerTime } from '../../services/server-clock';
import { SlotPicker } from './SlotPicker';
import { resolveTiming } from './timing';

const slot = (id, start, booked) => ({
  id,
  start: `2030-01-${start}:30:00Z`,
  end: new Date(Date.parse(`2030-01-${start}:30:00Z`) + 7_200_000).toISOString(),
  capacity: 3,
  booked,
  selectable: booked < 3,
});
const slots = [slot('full', '09T04', 3), slot('noon', '09T06', 2), slot('tomorrow', '10T02', 0)];
const [READY, BUSY, OFF] = [{ available: true }, { available: true, allBusy: true }, { available: false }];

test.each([
  ['Instant when a mechanic is free', undefined, READY, { timing: 'instant' }],
  ['the first open slot when all are busy', undefined, BUSY, { timing: 'slot', slotId: 'noon' }],
  ['the first open slot when Instant is off', undefined, OFF, { timing: 'slot', slotId: 'noon' }],
  ['Instant when chosen, though all are busy', { timing: 'instant' }, BUSY, { timing: 'instant' }],
  ['the chosen slot', { timing: 'slot', slotId: 'tomorrow' }, READY, { timing: 'slot', slotId: 'tomorrow' }],
  ['nothing once the chosen slot fills', { timing: 'slot', slotId: 'full' }, READY, { timing: 'slot', lost: 'slot' }],
  ['nothing once Instant goes', { timing: 'instant' }, OFF, { timing: 'slot', lost: 'instant' }],
])('the timing is %s', (_, choice, instant, expected) => {
  expect(resolveTiming({ choice, instant, slots })).toEqual(expected);
});

test('the picker shows city time by the server’s day, and a full slot can’t be chosen', () => {
  noteServerTime(Date.parse('2030-01-09T03:00:00Z'));
  const onChange = jest.fn();
  render(<SlotPicker slots={slots} value="noon" onChange={onChange} />);
  expect(screen.getByRole('radio', { name: '10 am – 12 pm' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '1 left' })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));
  expect(onChange.mock.calls).toEqual([['tomorrow']]);
  expect(screen.getByRole('radio', { name: '8 am – 10 am' })).toBeEnabled();
});
