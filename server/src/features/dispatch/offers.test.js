import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { DAY, MINUTE, SECOND } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { noticeKinds, townIn } from '../../../test/town.js';
import { describeOnBoth, openWorld } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const statuses = (answers) => answers.map(({ status }) => status).sort();

describeOnBoth('offers', (world) => {
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

  async function offered(details) {
    const town = await townIn(world);
    const [mechanic, booking] = [await town.mechanic(), await town.booking(details)];
    const offer = (await town.offer(booking, mechanic)).body;
    return { town, mechanic, booking, offer, answer: (how) => mechanic.try.post(`/jobs/${booking.id}/${how}`) };
  }

  it('shows an offer without the owner, plate or address, until it is accepted', async () => {
    const { town, mechanic, booking, offer, answer } = await offered();
    assert.equal(Date.parse(offer.expiresAt), world.clock.now() + 120 * SECOND);
    assert.deepEqual(await noticeKinds(world, mechanic), ['offer']);
    assert.equal((await town.board())[0].offer.mechanicName, mechanic.name);

    const personal = ({ customerName, car, address }) => [customerName, car.regNo, address.text, address.lat];
    const [before] = (await mechanic.get('/jobs')).items;
    assert.deepEqual([before.status, before.offer.id, personal(before)], ['requested', offer.id, Array(4).fill(null)]);
    await assertRefused(mechanic.try.get(`/bookings/${booking.id}`), 404, 'not_found');

    assert.equal((await answer('accept')).body.status, 'assigned');
    const [after] = (await mechanic.get('/jobs')).items;
    assert.deepEqual([after.offer, personal(after)], [null, personal(booking)]);
    assert.deepEqual(await town.board(), []);
  });

  it('takes an answered offer off the bell', async () => {
    for (const how of ['accept', 'decline']) {
      const { mechanic, answer } = await offered();
      assert.equal((await mechanic.get('/notices/unread')).count, 1);
      await answer(how);
      assert.equal((await mechanic.get('/notices/unread')).count, 0);
    }
  });

  it('returns a declined job to the board, and hides an offer from everyone else', async () => {
    const { town, mechanic, booking, answer } = await offered();
    await assertRefused((await town.mechanic()).try.post(`/jobs/${booking.id}/accept`), 404, 'not_found');
    assert.equal((await answer('decline')).status, 200);
    await assertRefused(answer('accept'), 409, 'offer_closed');
    assert.deepEqual([(await town.board())[0].offer, (await mechanic.get('/jobs')).items], [null, []]);
  });

  it('lets the stored deadline decide, with no timer having run', async () => {
    const [inTime, tooLate] = [await offered(), await offered()];
    world.clock.advance(120 * SECOND - 1);
    assert.equal((await inTime.answer('accept')).status, 200);
    world.clock.advance(1);
    await assertRefused(tooLate.answer('accept'), 409, 'offer_closed');
    assert.deepEqual((await tooLate.mechanic.get('/jobs')).items, []);
    assert.equal((await tooLate.town.offer(tooLate.booking, tooLate.mechanic)).status, 200);
  });

  it('keeps the deadline for a process that started after the offer', async () => {
    const [inTime, tooLate] = [await offered(), await offered()];
    const restarted = await openWorld({ settings: world.settings, clock: world.clock });
    const accept = ({ mechanic, booking }) =>
      restarted.stranger.try.post(`/jobs/${booking.id}/accept`, undefined, {
        authorization: `Bearer ${mechanic.token}`,
      });
    try {
      world.clock.advance(119 * SECOND);
      assert.equal((await accept(inTime)).status, 200);
      world.clock.advance(SECOND);
      await assertRefused(accept(tooLate), 409, 'offer_closed');
    } finally {
      await restarted.close();
    }
  });

  it('gives an unverified mechanic no work by any route, whatever an admin overrules', async () => {
    const town = await townIn(world, { autoDispatch: true });
    const working = await town.mechanic();
    const [assigned, started] = [await town.job({ mechanic: working }), await town.job({ status: 'in_progress' })];
    const waiting = await town.booking();
    const standings = [
      { verified: 'pending' },
      { verified: 'rejected' },
      { suspended: true },
      { licenceExpiresAt: world.clock.now() - DAY },
    ];
    for (const standing of standings) {
      const mechanic = await town.mechanic(standing);
      const choice = { mechanicId: mechanic.id, overrule: true, reason: 'Short of hands' };
      for (const path of [`${waiting.id}/offer`, `${assigned.id}/take-back`, `${started.id}/pass`]) {
        await assertRefused(town.admin.try.post(`/admin/bookings/${path}`, choice), 409, 'mechanic_not_verified');
      }
      await town.booking({ timing: 'instant' });
      await world.runTasks();
      assert.deepEqual(await noticeKinds(world, mechanic), []);
    }
    assert.equal((await town.read(assigned)).mechanicId, working.id);
  });

  it('refuses a job that falls after the licence ends', async () => {
    const town = await townIn(world);
    const mechanic = await town.mechanic({ licenceExpiresAt: world.clock.now() });
    await assertRefused(town.offer(await town.booking({ slot: 8 }), mechanic), 409, 'mechanic_not_verified');
  });

  it('makes an admin overrule an objection knowingly', async () => {
    const town = await townIn(world);
    const objections = {
      mechanic_off_duty: { onDuty: false },
      mechanic_lacks_skill: { skills: ['washing'] },
      mechanic_other_city: { cityId: (await world.make.defaultCity()).id },
    };
    for (const [code, profile] of Object.entries(objections)) {
      const [booking, mechanic] = [await town.booking(), await town.mechanic(profile)];
      await assertRefused(town.offer(booking, mechanic, { overrule: false }), 409, code);
      assert.equal((await town.offer(booking, mechanic, { overrule: true })).status, 200);
    }
  });

  it('replaces another admin’s offer only when it is named, and withdraws one', async () => {
    const { town, booking, offer, answer } = await offered();
    const other = await town.mechanic();
    await assertRefused(town.offer(booking, other), 409, 'already_offered');
    assert.equal((await town.offer(booking, other, { replaces: offer.id })).status, 200);
    await assertRefused(answer('accept'), 409, 'offer_closed');
    const withdraw = (body) => town.admin.try.post(`/admin/bookings/${booking.id}/withdraw-offer`, body);
    await assertRefused(withdraw({ offerId: offer.id }), 409, 'offer_closed');
    assert.equal((await withdraw()).status, 200);
    await assertRefused(other.try.post(`/jobs/${booking.id}/accept`), 409, 'offer_closed');
  });

  it('race: two admins offer one job, and one wins', async () => {
    const town = await townIn(world);
    const [booking, ...mechanics] = [await town.booking(), await town.mechanic(), await town.mechanic()];
    assert.deepEqual(statuses(await Promise.all(mechanics.map((one) => town.offer(booking, one)))), [200, 409]);
  });

  it('race: two admins offer clashing jobs to one mechanic, and one wins', async () => {
    const town = await townIn(world);
    const { id: serviceId } = await world.make.service({ durationMin: 150 });
    for (const details of [{ serviceId }, { timing: 'instant' }]) {
      const [mechanic, ...bookings] = [await town.mechanic(), await town.booking(details), await town.booking(details)];
      const answers = await Promise.all(bookings.map((booking) => town.offer(booking, mechanic)));
      assert.deepEqual(answers.map(({ code }) => code).sort(), ['mechanic_clash', undefined]);
    }
  });

  it('race: suspension against accept is refused, or accepted and flagged', async () => {
    for (const suspendsFirst of [true, false, null]) {
      const { town, mechanic, booking, answer } = await offered();
      const suspend = () => town.suspend(mechanic);
      if (suspendsFirst) await suspend();
      const [{ status }] = await Promise.all([answer('accept'), suspendsFirst === null && suspend()]);
      if (suspendsFirst === false) await suspend();

      if (suspendsFirst !== null) assert.equal(status, suspendsFirst ? 409 : 200);
      assert.equal((await town.attention()).includes('mechanic_barred'), status === 200);
      const setOff = await mechanic.try.patch(`/bookings/${booking.id}/status`, { status: 'en_route' });
      assert.equal(setOff.code, status === 200 ? 'mechanic_not_verified' : 'not_found');
    }
  });

  it('race: cancel against accept ends cancelled, with no offer left open', async () => {
    const { town, mechanic, booking, answer } = await offered({ slot: 3 });
    const cancel = booking.owner.patch(`/bookings/${booking.id}/status`, { status: 'cancelled' });
    const [accept] = await Promise.all([answer('accept'), cancel]);
    const steps = (await town.read(booking)).steps.map(({ name }) => name);
    assert.deepEqual(steps, ['requested', ...(accept.status === 200 ? ['assigned'] : []), 'cancelled']);
    assert.deepEqual((await mechanic.get('/jobs')).items, []);
  });

  it('race: accept against decline gives one answer', async () => {
    const { answer } = await offered();
    world.clock.advance(MINUTE);
    assert.deepEqual(statuses(await Promise.all([answer('accept'), answer('decline')])), [200, 409]);
  });
});
