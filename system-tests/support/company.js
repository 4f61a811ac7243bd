import { once } from 'node:events';
import { createServer } from 'node:http';
import { saveBusiness } from '../../server/src/features/business/business.js';
import { withDatabase } from '../../server/src/cli/database.js';
import { systemClock } from '../../server/src/platform/clock.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { createTestDatabase } from '../../server/test/databases.js';
import { openWorld } from '../../server/test/world.js';
import { succeeds } from './doorstep.js';

/** For the tests that are not about SMS. What it takes collects in `messages`. */
async function startGateway(t) {
  const messages = [];
  const server = createServer((request, response) => {
    messages.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams));
    response.writeHead(202).end('0: Accepted for delivery');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return { messages, url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms` };
}

/** An empty database, with the settings that serve it. `database` is `sqlite`, `postgres` or an address. */
export async function emptyInstallation(t, database) {
  const isAddress = database.includes('://');
  const store = await createTestDatabase(isAddress ? 'sqlite' : database);
  t.after(store.remove);
  const gateway = await startGateway(t);
  const env = {
    ...store.env,
    ...(isAddress && { DATABASE_URL: database }),
    SMS_GATEWAY_URL: gateway.url,
    BANK_NOTICE_SECRET: 'a sample secret, long enough to be accepted',
    REQUESTS_PER_MINUTE: '0',
  };
  return {
    env,
    sms: gateway.messages,
    query: (work) => withDatabase(readSettings(env), work),
    /** Fills it through the test world's factories, on the real clock, and lets go of it again. */
    async seed(work) {
      const world = await openWorld({ env, clock: systemClock });
      return work(world).finally(world.close);
    },
    assertSound: () => succeeds(['check'], env),
  };
}

/** An installation with a city, a service, a coupon, and `crews` of one owner and one mechanic. */
export async function openCompany(t, database, { crews = 4 } = {}) {
  const installation = await emptyInstallation(t, database);
  const people = await installation.seed(async ({ make, ctx }) => {
    await saveBusiness(ctx(), { name: 'Sample Motors', gstin: '27AAPFU0939F1ZV', upiId: 'sample@bank' });
    const city = await make.defaultCity();
    const admin = await make.defaultAdmin();
    const crew = async () => ({
      owner: await make.owner({ rewardBalance: 9_00_000_00 }),
      mechanic: await make.mechanic(),
    });
    return {
      admin,
      // The last three days' slots are open, and free to cancel, at any hour that the tests may run.
      slots: (await admin.get(`/slots?cityId=${city.id}`)).items.slice(-18),
      service: await make.defaultService(),
      coupon: await make.coupon({ perUserLimit: 1000 }),
      crews: await Promise.all(Array.from({ length: crews }, crew)),
    };
  });
  await installation.query((db) => db.updateTable('slots').set({ capacity: 500 }).execute());
  return { ...installation, ...people };
}
