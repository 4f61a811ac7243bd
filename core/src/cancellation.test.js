import assert from 'node:assert/strict';
import { test } from 'node:test';
import { statusPath } from './booking-status.js';
import { cancellationTerms } from './cancellation.js';
import { HOUR, MINUTE } from './city-time.js';

const START = Date.parse('2030-01-09T06:30:00Z');
const SLOT = { timing: 'slot', slotStart: START, slotEnd: START + 2 * HOUR };
const INSTANT = { timing: 'instant', firstEtaAt: START };

function booking(timing, status, stepTimes = {}) {
  const path = statusPath('doorstep');
  const steps = path
    .slice(0, path.indexOf(status) + 1)
    .map((name) => ({ name, at: stepTimes[name] ?? START - 5 * HOUR }));
  return { ...timing, status, steps };
}

const CASES = [
  ['just over two hours before a slot', booking(SLOT, 'assigned'), START - 2 * HOUR - 1, 0, null],
  ['exactly two hours before a slot', booking(SLOT, 'assigned'), START - 2 * HOUR, 99_00, null],
  ['a slot job set off for early', booking(SLOT, 'en_route'), START - 3 * HOUR, 0, null],
  ['Instant before the mechanic sets off', booking(INSTANT, 'assigned'), START, 0, null],
  ['Instant once the mechanic has set off', booking(INSTANT, 'en_route'), START, 99_00, null],
  ['unaccepted just before the slot', booking(SLOT, 'requested'), START - 1, 99_00, null],
  ['unaccepted at the slot’s start', booking(SLOT, 'requested'), START, 0, 'not_accepted'],
  [
    'accepted after the slot’s start',
    booking(SLOT, 'assigned', { assigned: START + MINUTE }),
    START + HOUR,
    0,
    'not_accepted',
  ],
  ['given back by a mechanic', { ...booking(SLOT, 'assigned'), givenBack: true }, START, 0, 'given_back'],
  ['29 minutes after the slot’s end', booking(SLOT, 'en_route'), SLOT.slotEnd + 29 * MINUTE, 99_00, null],
  ['30 minutes after the slot’s end', booking(SLOT, 'en_route'), SLOT.slotEnd + 30 * MINUTE, 0, 'mechanic_late'],
  ['30 minutes after Instant’s first ETA', booking(INSTANT, 'en_route'), START + 30 * MINUTE, 0, 'mechanic_late'],
  ['long after a punctual arrival', booking(SLOT, 'arrived', { arrived: START }), START + 5 * HOUR, 99_00, null],
];

for (const [title, subject, now, fee, waiver] of CASES) {
  test(`cancelling: ${title}`, () => assert.deepEqual(cancellationTerms(subject, now), { fee, waiver }));
}
