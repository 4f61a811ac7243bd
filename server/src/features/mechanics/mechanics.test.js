import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORIES } from '@doorstep/core/categories';
import { assertRefused } from '../../../test/caller.js';
import { uploadAs } from '../../../test/pictures.js';
import { describeOnBoth } from '../../../test/world.js';
import { countRating } from './ratings.js';

describeOnBoth('mechanics', (world) => {
  async function applicant(user) {
    user ??= await world.make.user();
    const admin = await world.make.defaultAdmin();
    const [photoId, idDocumentId, licenceId] = await Promise.all([0, 1, 2].map(() => uploadAs(user)));
    const papers = { cityId: user.cityId, photoId, idDocumentId, licenceId };
    const profile = await user.post('/mechanic/application', papers);
    const decide = (decision) => admin.try.post(`/admin/mechanics/${user.id}/decision`, decision);
    return { user, admin, papers, profile, decide };
  }

  async function offerTo(mechanic) {
    const { id } = await world.make.booking(await world.make.owner());
    const admin = await world.make.defaultAdmin();
    return { id, ...(await admin.try.post(`/admin/bookings/${id}/offer`, { mechanicId: mechanic.id })) };
  }

  test('a verified name changes only together with new documents', async () => {
    const { user, papers, decide } = await applicant();
    await decide({ verified: 'verified' });
    await assertRefused(user.try.patch('/me', { name: 'Someone Else' }), 422, 'name_is_verified');
    assert.equal((await user.patch('/me', { name: user.name, language: 'hi' })).name, user.name);

    await user.post('/mechanic/application', papers);
    assert.equal((await user.patch('/me', { name: 'Asha R. Rao' })).name, 'Asha R. Rao');
  });

  test('an application goes through rejection and resubmission to approval', async () => {
    const { user, papers, profile, decide } = await applicant();
    assert.deepEqual([profile.standing, profile.skills], ['pending', CATEGORIES]);
    assert.equal((await offerTo(user)).code, 'mechanic_not_verified');

    await decide({ verified: 'rejected' });
    assert.equal((await user.get('/notices')).items[0].text.trim(), 'Your application was not approved.');
    await decide({ verified: 'rejected', reason: 'The licence is blurred' });
    assert.equal((await user.get('/mechanic/profile')).rejectionReason, 'The licence is blurred');
    assert.equal((await user.get('/me')).role, 'customer');

    const again = await user.post('/mechanic/application', { ...papers, licenceId: await uploadAs(user) });
    assert.deepEqual([again.standing, again.rejectionReason], ['pending', null]);
    await assertRefused(user.try.get(`/uploads/${papers.licenceId}`), 404, 'not_found');
    await assertRefused(decide({ verified: 'verified', appliedAt: profile.appliedAt }), 409, 'application_changed');

    await decide({ verified: 'verified', appliedAt: again.appliedAt, licenceExpiresAt: '2031-05-01' });
    assert.equal((await user.get('/me')).role, 'mechanic');
    await user.put('/mechanic/duty', { onDuty: true, lat: 12.97, lng: 77.59 });
    assert.equal((await offerTo(user)).status, 200);
  });

  test('an application names the field at fault', async () => {
    const { user, papers } = await applicant();
    const cases = [
      [{ licenceId: await uploadAs(await world.make.user()) }, 404, 'not_found', 'licenceId'],
      [{ photoId: await uploadAs(user, Buffer.from('%PDF-1.4 %%EOF')) }, 422, 'upload_not_picture', 'photoId'],
      [{ cityId: 'nowhere' }, 404, 'not_found', 'cityId'],
      [{ skills: [] }, 422, 'too_few', 'skills'],
    ];
    for (const [change, ...refusal] of cases) {
      await assertRefused(user.try.post('/mechanic/application', { ...papers, ...change }), ...refusal);
    }
  });

  test('an applicant with an open booking of their own is not approved yet', async () => {
    const owner = await world.make.owner();
    await world.make.booking(owner);
    const { decide } = await applicant(owner);
    await assertRefused(decide({ verified: 'verified' }), 409, 'applicant_has_booking');
  });

  test('a licence holds through its last day in the city, and then all work stops', async () => {
    const { user, admin, decide } = await applicant();
    const past = decide({ verified: 'verified', licenceExpiresAt: '2030-01-08' });
    await assertRefused(past, 422, 'licence_already_expired', 'licenceExpiresAt');
    await decide({ verified: 'verified', licenceExpiresAt: '2030-01-09' });
    const isIn = async (group) =>
      (await admin.get(`/admin/mechanics?group=${group}&q=${user.phone.slice(3)}`)).items.length;

    world.clock.set('2030-01-09T18:29:59Z');
    assert.equal((await user.put('/mechanic/duty', { onDuty: true })).onDuty, true);
    assert.deepEqual([await isIn('working'), await isIn('stopped')], [1, 0]);

    world.clock.set('2030-01-09T18:30:00Z');
    const { standing, onDuty } = await user.get('/mechanic/profile');
    assert.deepEqual([standing, onDuty], ['licence_expired', false]);
    assert.deepEqual([await isIn('working'), await isIn('stopped')], [0, 1]);
    assert.equal((await offerTo(user)).code, 'mechanic_not_verified');
    await assertRefused(user.try.put('/mechanic/duty', { onDuty: true }), 409, 'mechanic_not_verified');
  });

  test('a suspension bites at once, and new documents don’t lift it', async () => {
    const { mechanic, owner, admin, booking } = await world.make.job();
    const suspend = (suspended) =>
      admin.post(`/admin/mechanics/${mechanic.id}/suspension`, { suspended, reason: 'Complaint' });
    const { standing, onDuty, lastLoc } = await suspend(true);
    assert.deepEqual([standing, onDuty, lastLoc], ['suspended', false, null]);
    const setOff = () => mechanic.try.patch(`/bookings/${booking.id}/status`, { status: 'en_route' });
    await assertRefused(setOff(), 409, 'mechanic_not_verified');
    assert.equal((await owner.get(`/bookings/${booking.id}`)).mechanic.verifiedAt, null);

    const { decide } = await applicant(mechanic);
    assert.equal((await decide({ verified: 'verified' })).body.standing, 'suspended');
    await suspend(false);
    assert.equal((await setOff()).status, 200);
  });

  test('on duty only a coarse position is kept, and off duty none', async () => {
    const mechanic = await world.make.mechanic({ onDuty: false });
    const { lastLoc } = await mechanic.put('/mechanic/duty', { onDuty: true, lat: 12.97163, lng: 77.59456 });
    assert.deepEqual([lastLoc.lat, lastLoc.lng], [12.97, 77.59]);
    await assertRefused(mechanic.try.put('/mechanic/duty', { onDuty: true, lat: 12.9 }), 422, 'required', 'lng');

    await mechanic.put('/mechanic/duty', { onDuty: false });
    await assertRefused(mechanic.try.post('/mechanic/position', { lat: 13, lng: 77 }), 409, 'off_duty');
    assert.equal((await mechanic.get('/mechanic/profile')).lastLoc, null);
  });

  test('signing out ends duty', async () => {
    const mechanic = await world.make.mechanic();
    await mechanic.post('/auth/sign-out', {});
    const { onDuty, lastLoc } = await (await world.make.defaultAdmin()).get(`/admin/mechanics/${mechanic.id}`);
    assert.deepEqual([onDuty, lastLoc], [false, null]);
  });

  test('a rating is the mean of each job’s stars', async () => {
    const { owner, booking } = await world.make.job();
    const card = async () => (await owner.get(`/bookings/${booking.id}`)).mechanic;
    assert.equal((await card()).rating, null);
    for (const stars of [5, 4]) await countRating(world.ctx(), booking, stars);
    const { rating, ratingCount } = await card();
    assert.deepEqual([rating, ratingCount], [4.5, 2]);
  });
});
