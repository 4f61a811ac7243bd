import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@doorstep/core/city-time';
import { assertRefused, callerFor } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { queuedSms } from '../../platform/sms/outbox.js';

describeOnBoth('signing in', (world) => {
  const verify = (body, headers) => world.stranger.try.post('/auth/verify', { name: 'Asha', ...body }, headers);
  const spoil = (attempt) => ({ ...attempt, code: attempt.code === '000000' ? '111111' : '000000' });

  async function askForCode(phone) {
    await world.stranger.post('/auth/otp', { phone });
    const [sms] = await queuedSms(world.ctx(), phone);
    return { phone, code: sms.params.code };
  }

  it('asks a new user for a name without using up the code', async () => {
    const attempt = await askForCode('+919000000001');
    await assertRefused(verify({ ...attempt, name: '' }), 422, 'name_required', 'name');
    const { body } = await verify({ ...attempt, phone: '090000 00001' });
    const me = await callerFor(world.app, body.token).get('/me');
    assert.deepEqual([me.phone, me.name, me.role], ['+919000000001', 'Asha', 'customer']);
  });

  it('accepts a code once, for five minutes', async () => {
    const attempt = await askForCode('+919000000002');
    const answers = await Promise.all([verify(attempt), verify(attempt)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);

    const later = await askForCode(attempt.phone);
    world.clock.advance(5 * MINUTE);
    await assertRefused(verify(later), 422, 'code_expired', 'code');
  });

  it('lets only the same request repeat after a lost reply, and stores no token', async () => {
    const attempt = await askForCode('+919000000003');
    const { body } = await verify(attempt, { 'idempotency-key': 'a' });
    assert.equal((await verify(attempt, { 'idempotency-key': 'a' })).body.user.id, body.user.id);
    await assertRefused(verify(attempt, { 'idempotency-key': 'b' }), 422, 'code_expired');

    const stored = await Promise.all(
      ['sessions', 'idempotencyKeys'].map((table) => world.db.selectFrom(table).selectAll().execute()),
    );
    assert.ok(!JSON.stringify(stored).includes(body.token));
  });

  it('signs in on the fifth try after four wrong ones', async () => {
    const attempt = await askForCode('+919000000004');
    for (let tries = 0; tries < 4; tries += 1) await assertRefused(verify(spoil(attempt)), 422, 'code_wrong');
    assert.equal((await verify(attempt)).status, 200);
  });

  it('allows five wrong tries in 15 minutes, however many codes are asked for', async () => {
    const attempt = await askForCode('+919000000005');
    const answers = await Promise.all(Array.from({ length: 9 }, () => verify(spoil(attempt))));
    assert.equal(answers.filter(({ code }) => code === 'code_wrong').length, 5);
    await assertRefused(verify(await askForCode(attempt.phone)), 429, 'too_many_requests');

    world.clock.advance(15 * MINUTE);
    assert.equal((await verify(await askForCode(attempt.phone))).status, 200);
  });

  it('limits sends to a number, and keeps its last code valid', async () => {
    let attempt;
    for (let sends = 0; sends < 8; sends += 1) attempt = await askForCode('+919000000006');
    await assertRefused(world.stranger.try.post('/auth/otp', attempt), 429, 'too_many_requests');
    assert.equal((await verify(attempt)).status, 200);
  });

  it('binds a referral code at sign-up, and refuses one’s own', async () => {
    const friend = await world.make.user();
    const own = await askForCode(friend.phone);
    await assertRefused(verify({ ...own, referralCode: friend.referralCode }), 422, 'self_referral', 'referralCode');
    assert.equal((await verify(own)).body.user.referredBy, null);

    const attempt = await askForCode('+919000000007');
    await assertRefused(verify({ ...attempt, referralCode: 'NOPE' }), 422, 'referral_unknown');
    assert.equal(
      (await verify({ ...attempt, referralCode: ` ${friend.referralCode.toLowerCase()}` })).body.user.referredBy,
      friend.id,
    );
  });

  it('revokes a token at sign-out', async () => {
    const user = await world.make.user();
    await user.post('/auth/sign-out');
    await assertRefused(user.try.get('/me'), 401, 'signed_out');
  });

  it('names the field at fault, in the caller’s language', async () => {
    const attempt = world.stranger.try.post('/auth/otp', { phone: '12345' }, { 'accept-language': 'hi' });
    assert.match((await assertRefused(attempt, 422, 'phone_invalid', 'phone')).message, /मोबाइल/);
  });
});
