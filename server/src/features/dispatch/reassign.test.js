import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { noticeKinds, townIn } from '../../../test/town.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const reason = 'Flat tyre';
const giveBack = (job, body = { reason }) => job.worker.try.post(`/jobs/${job.id}/give-back`, body);
const step = (job, status) =>
  job.worker.try.patch(`/bookings/${job.id}/status`, { status, handoverCode: job.handoverCode });
const asAdmin = (town, job, action, mechanic) =>
  town.admin.try.post(`/admin/bookings/${job.id}/${action}`, { reason, mechanicId: mechanic?.id });

describeOnBoth('changing a job’s mechanic', (world) => {
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

  it('gives a sick mechanic the day off: today’s unstarted jobs return, and a started one is flagged', async () => {
    const { admin, mechanic, owner, booking: started } = await world.make.job({ status: 'in_progress' });
    const { items: slots } = await owner.get(`/slots?cityId=${started.cityId}`);
    const [later, tomorrow] = [
      await world.make.job({ mechanic, slotId: slots[5].id }),
      await world.make.job({ mechanic, slotId: slots[6].id }),
    ];

    assert.deepEqual(await admin.post(`/admin/mechanics/${mechanic.id}/day-off`, { reason: 'Fever' }), { returned: 1 });
    const now = await Promise.all(
      [started, later.booking, tomorrow.booking].map(({ id }) => admin.get(`/bookings/${id}`)),
    );
    assert.deepEqual(
      now.map(({ status }) => status),
      ['in_progress', 'requested', 'assigned'],
    );
    assert.doesNotMatch(JSON.stringify(await later.owner.get(`/bookings/${later.booking.id}`)), /Fever/);
    assert.equal((await mechanic.get('/mechanic/profile')).onDuty, false);
    const { attention } = await admin.get(`/admin/dispatch/overview?cityId=${started.cityId}`);
    assert.deepEqual(
      attention.map(({ kind, bookingId }) => [kind, bookingId]),
      [['mechanic_off_duty', started.id]],
    );
  });

  it('takes back the jobs of every day off, up to the last', async () => {
    const { admin, mechanic, owner, booking: today } = await world.make.job();
    const { items: slots } = await owner.get(`/slots?cityId=${today.cityId}`);
    const lastOfTomorrow = await world.make.job({ mechanic, slotId: slots[11].id });
    const dayAfter = await world.make.job({ mechanic, slotId: slots[12].id });
    const giveOff = (until) => admin.try.post(`/admin/mechanics/${mechanic.id}/day-off`, { until, reason: 'Fever' });

    await assertRefused(giveOff('2030-01-08'), 422, 'date_passed', 'until');
    assert.deepEqual((await giveOff('2030-01-10')).body, { returned: 2 });
    const statusOf = async ({ booking }) => (await admin.get(`/bookings/${booking.id}`)).status;
    assert.deepEqual([await statusOf(lastOfTomorrow), await statusOf(dayAfter)], ['requested', 'assigned']);
    assert.match((await mechanic.get('/notices')).items[0].text, /up to 10 Jan 2030 off your list: Fever/);
  });

  it('lets a mechanic give a job back, which ends their access and tracking and waives the fee', async () => {
    const town = await townIn(world, { autoDispatch: true });
    const job = await town.job({ status: 'en_route' });
    const next = await town.mechanic({ km: 3 });
    await job.worker.post(`/jobs/${job.id}/location`, { ...town.north(1), at: new Date(world.clock.now()) });
    await assertRefused(giveBack(job, { reason: ' ' }), 422, 'required', 'reason');
    await assertRefused(giveBack({ ...job, worker: next }), 404, 'not_found');
    assert.equal((await giveBack(job)).status, 200);

    const { status, mechanicId, steps, cancellationFee } = await job.owner.get(`/bookings/${job.id}`);
    assert.deepEqual([status, mechanicId, steps.at(-1).reason, cancellationFee], ['requested', null, reason, 0]);
    assert.equal((await job.owner.get(`/bookings/${job.id}/track`)).lat, null);
    await assertRefused(job.worker.try.get(`/bookings/${job.id}`), 404, 'not_found');
    assert.equal((await town.board())[0].offer.mechanicId, next.id);
  });

  it('takes a job back and offers it on in one step, or does neither', async () => {
    const town = await townIn(world);
    const job = await town.job({ status: 'arrived' });
    const [offDuty, next] = [await town.mechanic({ onDuty: false }), await town.mechanic()];
    await assertRefused(asAdmin(town, job, 'take-back', offDuty), 409, 'mechanic_off_duty');
    assert.equal((await town.read(job)).status, 'arrived');

    assert.equal((await asAdmin(town, job, 'take-back', next)).body.status, 'requested');
    assert.equal((await noticeKinds(world, job.worker)).at(-1), 'taken_back');
    assert.equal((await next.post(`/jobs/${job.id}/accept`)).mechanicId, next.id);
  });

  it('never moves the status back after the handover, but passes the job on', async () => {
    const town = await townIn(world);
    const [job, other] = [await town.job({ status: 'in_progress' }), await town.job({ status: 'en_route' })];
    await assertRefused(giveBack(job), 409, 'car_handed_over');
    await assertRefused(asAdmin(town, job, 'take-back'), 409, 'car_handed_over');
    await assertRefused(asAdmin(town, other, 'pass', await town.mechanic()), 409, 'status_changed');
    const overruled = { reason, mechanicId: other.worker.id, overrule: true };
    await assertRefused(
      town.admin.try.post(`/admin/bookings/${job.id}/pass`, overruled),
      409,
      'mechanic_on_another_job',
    );

    const next = await town.mechanic();
    const { body } = await asAdmin(town, job, 'pass', next);
    assert.deepEqual([body.mechanicId, body.steps], [next.id, job.steps]);
    assert.equal((await noticeKinds(world, job.owner)).at(-1), 'mechanic_changed');
    await assertRefused(step(job, 'completed'), 404, 'not_found');
    assert.equal((await step({ ...job, worker: next }, 'completed')).status, 200);
    assert.deepEqual(
      (await next.get('/jobs?group=past')).items.map(({ id }) => id),
      [job.id],
    );
  });

  it('race: take back against the handover gives one order of events', async () => {
    const town = await townIn(world);
    const job = await town.job({ status: 'arrived' });
    const [taken, started] = await Promise.all([asAdmin(town, job, 'take-back'), step(job, 'in_progress')]);
    const outcome = [(await town.read(job)).status, taken.status, started.status];
    assert.deepEqual(outcome, taken.status === 200 ? ['requested', 200, 404] : ['in_progress', 409, 200]);
  });

  it('race: two admins reassign one job, and one wins', async () => {
    const town = await townIn(world);
    const [job, ...mechanics] = [await town.job(), await town.mechanic(), await town.mechanic()];
    const answers = await Promise.all(mechanics.map((mechanic) => asAdmin(town, job, 'take-back', mechanic)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  });

  it('race: a mechanic sets off for one job while another is passed to them, and has only one', async () => {
    const town = await townIn(world);
    const [started, own] = [await town.job({ status: 'in_progress' }), await town.job()];
    const answers = await Promise.all([asAdmin(town, started, 'pass', own.worker), step(own, 'en_route')]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  });
});
