import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, it } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { smsTasks } from './delivery.js';
import { queuedSms, queueSms } from './outbox.js';

// Stands in for Kannel so that the clock can be set. The fault tests use the real one.
const gateway = { status: 202, taken: [] };
const server = createServer((request, response) => {
  if (gateway.status === 202) gateway.taken.push(Object.fromEntries(new URL(request.url, 'http://x').searchParams));
  response.writeHead(gateway.status).end('0: Accepted for delivery');
}).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close());

const env = {
  SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?username=u&password=p`,
  SMS_SENDER: 'SAMPLE',
  SMS_DLT_ENTITY_ID: '1201',
  SMS_SIGN_IN_CODE_ID: '1207',
  SMS_SIGN_IN_CODE_TEXT: 'Use {code} at Sample Motors',
  SMS_PER_HOUR: '6',
  LOG_LEVEL: 'silent',
};
const phone = '+919000000001';

describeOnBoth(
  'the SMS outbox',
  (world) => {
    const runTasks = () => Promise.all(smsTasks.map((task) => task.run(world.ctx())));
    const state = async () => (await (await world.make.defaultAdmin()).get('/admin/setup')).sms;
    const askForCode = async () => {
      await world.stranger.post('/auth/otp', { phone });
      return (await queuedSms(world.ctx(), phone))[0].params.code;
    };

    beforeEach(async () => {
      Object.assign(gateway, { status: 202, taken: [] });
      for (const table of ['smsOutbox', 'rateEvents']) await world.db.deleteFrom(table).execute();
    });

    it('sends a code once, in the operator’s wording, however many processes look, and then forgets it', async () => {
      const code = await askForCode();
      const stored = await world.db.selectFrom('smsOutbox').select('sealedParams').executeTakeFirst();
      assert.ok(!stored.sealedParams.includes(code));

      await Promise.all([runTasks(), runTasks(), runTasks()]);
      assert.deepEqual(gateway.taken, [
        {
          username: 'u',
          password: 'p',
          from: 'SAMPLE',
          to: phone,
          text: `Use ${code} at Sample Motors`,
          charset: 'UTF-8',
          coding: '0',
          validity: '5',
          'meta-data': '?smpp?entity_id=1201&template_id=1207',
        },
      ]);
      assert.deepEqual(await queuedSms(world.ctx(), phone), []);
    });

    it('tells admins of a failing gateway, and afterwards sends only the newest code', async () => {
      gateway.status = 403;
      await askForCode();
      await runTasks();
      const newest = await askForCode();
      await runTasks();
      const since = new Date(world.clock.now()).toISOString();
      assert.deepEqual(await state(), { problem: 'wrong_password', since, waiting: 2, hasDltIds: true });

      gateway.status = 202;
      await runTasks();
      assert.equal(gateway.taken.length, 0, 'a retry waits');
      for (let round = 0; round < 2; round += 1) {
        world.clock.advance(SECOND);
        await runTasks();
      }
      assert.deepEqual(
        gateway.taken.map(({ text }) => text),
        [`Use ${newest} at Sample Motors`],
      );
      const { problem, waiting } = await state();
      assert.deepEqual({ problem, waiting }, { problem: null, waiting: 0 });
    });

    it('never sends a code that has expired, or would on its way', async () => {
      await askForCode();
      for (const wait of [4 * MINUTE + SECOND, MINUTE]) {
        world.clock.advance(wait);
        await runTasks();
      }
      assert.deepEqual([gateway.taken, await queuedSms(world.ctx(), phone)], [[], []]);
    });

    it('keeps to the hourly cap, half of which is kept for sign-in', async () => {
      for (const city of ['A', 'B', 'C', 'D']) {
        await queueSms(world.ctx(), { phone: '+919000000002', template: 'city_open', params: { city } });
      }
      await runTasks();
      assert.equal(gateway.taken.length, 3);

      for (let sent = 3; sent < 6; sent += 1) await askForCode().then(runTasks);
      await assertRefused(world.stranger.try.post('/auth/otp', { phone }), 429, 'too_many_requests');
      assert.deepEqual([gateway.taken.length, (await state()).problem], [6, 'hourly_cap']);

      world.clock.advance(HOUR);
      await runTasks();
      assert.equal(gateway.taken.length, 7);
    });
  },
  { env },
);
