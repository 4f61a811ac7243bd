import assert from 'node:assert/strict';
import { test } from 'node:test';
import { audit } from '../../server/src/features/integrity/audit.js';
import { openCompany } from '../support/company.js';
import { startServer } from '../support/doorstep.js';
import { startTraffic } from '../support/traffic.js';

const KILLS = 50;

test(`kill -9 ${KILLS} times during bookings and payments, on the embedded database`, async (t) => {
  const company = await openCompany(t, 'sqlite', { crews: 6 });
  let server = await startServer(t, company.env);
  const traffic = startTraffic(t, company, () => [server]);

  for (let kill = 1; kill <= KILLS; kill += 1) {
    await traffic.untilMore('acknowledged', 5 + (kill % 13));
    await server.kill();
    // Every other time, look for half-done work before a retry can finish it. The rest leave recovery to the server.
    if (kill % 2 === 0) assert.deepEqual(await company.query((db) => audit({ db })), [], `after kill ${kill}`);
    server = await startServer(t, company.env);
  }
  await traffic.finish();
});
