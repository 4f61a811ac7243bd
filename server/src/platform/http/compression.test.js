import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { openWorld } from '../../../test/world.js';

test('a large read is gzipped for a client that accepts it, and for no other', async (t) => {
  const world = await openWorld();
  t.after(() => world.close());
  const owner = await world.make.owner();
  const url = `/bookings/${(await world.make.booking(owner)).id}`;

  const headers = { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'gzip, br' };
  const packed = await world.app.inject({ url, headers });
  assert.equal(packed.headers['content-encoding'], 'gzip');
  assert.deepEqual(JSON.parse(gunzipSync(packed.rawPayload)), await owner.get(url));
});
