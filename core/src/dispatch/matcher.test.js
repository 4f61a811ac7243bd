import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../city-time.js';
import { planDay } from './day-plan.js';
import { NOW, aJob, aMechanic, at } from './fixtures.js';
import { createMatcher } from './matcher.js';
import { chooseOffers } from './offer-policy.js';

const rank = (job, mechanics, now = NOW) => createMatcher(mechanics, now).rank(job);
const order = (...args) => rank(...args).candidates.map(({ mechanicId }) => mechanicId);
const reasons = (...args) => Object.fromEntries(rank(...args).ruledOut.map((out) => [out.mechanicId, out.reason]));
const working = (options) => aJob({ id: 'current', status: 'in_progress', workStartedAt: NOW, ...options });
const accepted = (options) => aJob({ id: 'accepted', status: 'assigned', ...options });

test('the nearer of two free mechanics ranks first, unless they have had far more of the work', () => {
  const far = aMechanic('far', { km: 3 });
  assert.deepEqual(order(aJob(), [far, aMechanic('near', { km: 2 })]), ['near', 'far']);
  assert.deepEqual(order(aJob(), [far, aMechanic('near', { km: 2, jobsDoneToday: 4 })]), ['far', 'near']);
});

test('a free mechanic beats a nearer one who would only just make it', () => {
  const mechanics = [aMechanic('tight', { jobs: [working({ durationMin: 55 })] }), aMechanic('free', { km: 6 })];
  assert.deepEqual(order(aJob(), mechanics), ['free', 'tight']);
});

test('each mechanic who is ruled out has the reason', () => {
  const asked = new Map([
    ['declined', { state: 'declined', closedAt: at(8) }],
    ['given_back', { state: 'given_back', closedAt: at(8) }],
    ['no_answer', { state: 'expired', closedAt: NOW - 9 * MINUTE }],
    ['asked again', { state: 'expired', closedAt: NOW - 10 * MINUTE }],
  ]);
  const mechanics = [
    ...[...asked.keys()].map((id) => aMechanic(id)),
    aMechanic('not_verified', { verified: false }),
    aMechanic('lacks_skill', { skills: ['washing'] }),
    aMechanic('off_duty', { onDuty: false }),
    aMechanic('location_silent', { seenAt: NOW - 15 * MINUTE }),
    aMechanic('too_far', { km: 17 }),
    aMechanic('busy', { jobs: [working({ durationMin: 90 })] }),
    aMechanic('clash', { jobs: [accepted({ slot: 10 })].map((job) => ({ ...job, arriveBy: at(11.5) })) }),
  ];
  const job = aJob({ asked, durationMin: 120 });
  assert.deepEqual(order(job, mechanics), ['asked again']);
  for (const [id, reason] of Object.entries(reasons(job, mechanics))) assert.equal(reason, id);
});

test('a mechanic who let the offer lapse is asked again only after everyone else', () => {
  const job = aJob({ asked: new Map([['near', { state: 'expired', closedAt: at(9) }]]) });
  assert.deepEqual(order(job, [aMechanic('near'), aMechanic('far', { km: 14 })]), ['far', 'near']);
});

test('a candidate comes with the facts behind the ranking', () => {
  const mechanic = aMechanic('m', { km: 2, jobsDoneToday: 1, jobs: [accepted({ slot: 14 })] });
  const [{ distanceKm, freeUntil, busyUntil, jobsThatDay, late }] = rank(aJob(), [mechanic]).candidates;
  assert.equal(distanceKm.toFixed(1), '2.7');
  assert.equal(Math.round((at(14) - freeUntil) / MINUTE), 7);
  assert.deepEqual({ busyUntil, jobsThatDay, late }, { busyUntil: null, jobsThatDay: 2, late: false });
});

test('one slot holds two short jobs but not two long ones, and a pickup counts its round trip', () => {
  const holding = (options) => [aMechanic('m', { jobs: [accepted({ slot: 12, km: 1, ...options })] })];
  assert.deepEqual(order(aJob({ slot: 12, durationMin: 90 }), holding({ durationMin: 60 })), ['m']);
  assert.deepEqual(order(aJob({ slot: 12, durationMin: 150 }), holding({ durationMin: 120 })), []);
  assert.deepEqual(order(aJob({ slot: 12, durationMin: 150 }), holding({ durationMin: 60, mode: 'pickup' })), []);
});

test("today's work has no bearing on tomorrow's job", () => {
  const mechanic = aMechanic('m', { jobsDoneToday: 3, jobs: [working({ durationMin: 600 })] });
  assert.equal(rank(aJob({ slot: 24 + 8 }), [mechanic]).candidates[0].jobsThatDay, 0);
});

test('an overdue job still finds someone, marked late', () => {
  assert.equal(rank(aJob({ slot: 8 }), [aMechanic('m', { km: 3 })]).candidates[0].late, true);
});

test('a slot job is offered two hours ahead on a quiet day, and 30 minutes ahead on a busy one', () => {
  const offers = (mechanics, now) => chooseOffers([aJob({ slot: 14 })], mechanics, now).length;
  const quiet = [aMechanic('idle')];
  const busy = [...quiet, aMechanic('working', { jobs: [working()] })];
  assert.deepEqual([offers(quiet, at(12) - 1), offers(quiet, at(12))], [0, 1]);
  assert.deepEqual([offers(busy, at(13.5) - 1), offers(busy, at(13.5))], [0, 1]);
});

const someJob = fc.record({
  slot: fc.constantFrom(undefined, 10, 12, 14),
  km: fc.integer({ min: -12, max: 12 }),
  durationMin: fc.constantFrom(30, 60, 150),
  category: fc.constantFrom('periodic', 'ac'),
});
const someMechanic = fc.record({
  km: fc.integer({ min: -12, max: 12 }),
  verified: fc.boolean(),
  onDuty: fc.boolean(),
  skills: fc.constantFrom(['periodic', 'ac'], ['ac']),
  jobs: fc.array(someJob, { maxLength: 3 }),
});

test('offers go only to verified, skilled mechanics on duty, one each, and make none of their jobs late', () => {
  const lateIds = (mechanic) =>
    planDay(mechanic, NOW).waiting.flatMap(({ job, arriveAt }) => (arriveAt > job.arriveBy ? job.id : []));
  const property = fc.property(fc.array(someJob), fc.array(someMechanic), (jobOptions, mechanicOptions) => {
    const jobs = jobOptions.map((options, index) => aJob({ ...options, id: `open-${index}` }));
    const mechanics = mechanicOptions.map((options, index) =>
      aMechanic(`m${index}`, { ...options, jobs: options.jobs.map((job, n) => accepted({ ...job, id: `held-${n}` })) }),
    );
    const offers = chooseOffers(jobs, mechanics, NOW);
    assert.equal(new Set(offers.map(({ mechanicId }) => mechanicId)).size, offers.length);
    for (const { jobId, mechanicId } of offers) {
      const job = jobs.find(({ id }) => id === jobId);
      const mechanic = mechanics.find(({ id }) => id === mechanicId);
      assert.ok(mechanic.verified && mechanic.onDuty && mechanic.skills.includes(job.category));
      assert.deepEqual(lateIds({ ...mechanic, jobs: [...mechanic.jobs, job] }), lateIds(mechanic));
    }
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
