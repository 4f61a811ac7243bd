import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@doorstep/core/city-time';
import { fileForm } from '../../server/test/caller.js';
import { plainPicture } from '../../server/test/pictures.js';
import { emptyInstallation, openCompany } from '../support/company.js';
import { call, startServer } from '../support/doorstep.js';
import { startTraffic } from '../support/traffic.js';
import { until } from '../support/until.js';

const startBoth = (t, env) => Promise.all([startServer(t, env), startServer(t, env)]);

test('one of two processes on PostgreSQL is killed, six times, and the other carries on', async (t) => {
  const company = await openCompany(t, 'postgres');
  const servers = await startBoth(t, company.env);
  const traffic = startTraffic(t, company, () => servers);

  for (let kill = 0; kill < 6; kill += 1) {
    await traffic.untilMore('acknowledged', 20);
    await servers[kill % 2].kill();
    await traffic.untilMore('acknowledged', 20);
    servers[kill % 2] = await startServer(t, company.env);
  }
  await traffic.finish();
});

test('two processes, started together on an empty database, share sign-in, limits, uploads and keys', async (t) => {
  const { env, sms } = await emptyInstallation(t, 'postgres');
  const [a, b] = (await startBoth(t, env)).map(({ url }) => url);
  const eitherOf = (index) => [a, b][index % 2];

  await call(a, 'POST', '/auth/otp', { body: { phone: '9000000001' } });
  const [code] = /\d{6}/.exec((await until('the code is sent', () => sms[0])).text);
  const { token } = (await call(b, 'POST', '/auth/verify', { body: { phone: '9000000001', code, name: 'Asha' } })).body;

  const upload = await call(a, 'POST', '/uploads', { token, body: fileForm(await plainPicture()) });
  assert.equal((await call(b, 'GET', `/uploads/${upload.body.id}`, { token })).status, 200);

  const car = { make: 'Maruti Suzuki', model: 'Swift', fuel: 'petrol', year: 2020, regNo: 'KA01AB1234', odometerKm: 9 };
  const repeats = await Promise.all(
    [a, b, a, b].map((url) => call(url, 'POST', '/cars', { token, body: car, key: 'k' })),
  );
  assert.equal(repeats[0].status, 200);
  for (const repeat of repeats) assert.deepEqual(repeat, repeats[0]);

  await call(a, 'POST', '/auth/otp', { body: { phone: '9000000002' } });
  const sent = await until('the second code is sent', () => sms[1]);
  const wrong = { phone: '9000000002', code: sent.text.includes('000000') ? '111111' : '000000' };
  const guesses = await Promise.all(
    Array.from({ length: 12 }, (_, index) => call(eitherOf(index), 'POST', '/auth/verify', { body: wrong })),
  );
  assert.deepEqual(guesses.map(({ status }) => status).sort(), [...Array(5).fill(422), ...Array(7).fill(429)]);
  assert.equal(sms.length, 2);
});

test('with two processes, each timed action happens once', async (t) => {
  const installation = await emptyInstallation(t, 'postgres');
  const phones = await installation.seed(async ({ make, db, clock }) => {
    const { items: slots } = await (await make.defaultAdmin()).get(`/slots?cityId=${(await make.defaultCity()).id}`);
    const owners = [];
    while (owners.length < 12) {
      const { owner, mechanic, booking } = await make.job({ status: 'in_progress', slotId: slots.at(-1).id });
      await mechanic.post(`/bookings/${booking.id}/items`, { kind: 'part', name: 'Pads', price: 800_00 });
      owners.push(owner.phone);
    }
    await db
      .updateTable('lineItems')
      .set({ askedAt: clock.now() - HOUR })
      .execute();
    return owners;
  });

  const servers = await startBoth(t, installation.env);
  await until('every owner is reminded', () => installation.sms.length >= phones.length);
  await Promise.all(servers.map((server) => server.stop()));
  assert.deepEqual(installation.sms.map(({ to }) => to).sort(), phones.sort());
  assert.deepEqual(await installation.query((db) => db.selectFrom('smsOutbox').select('id').execute()), []);
});
