import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { openWorld } from '../../../test/world.js';
import { ANYONE } from './access.js';
import { nothing } from './answers.js';

async function worldFor(t, options) {
  const world = await openWorld(options);
  t.after(() => world.close());
  return world;
}

test('answers and refusals carry security headers, and images may come from the operator’s tiles', async (t) => {
  const world = await worldFor(t, { env: { MAP_TILE_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png' } });
  const page = /default-src 'self';.*img-src [^;]* https:\/\/\*\.tiles\.example\.com;/;
  for (const url of ['/health', '/me', '/nowhere', '/app/', '/app/garage']) {
    const { headers } = await world.stranger.try.get(url, undefined, { origin: 'https://elsewhere.example' });
    assert.match(headers['content-security-policy'], url.startsWith('/app') ? page : /^default-src 'none'$/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['access-control-allow-origin'], undefined);
  }
});

test('an oversized body is refused', async (t) => {
  const world = await worldFor(t);
  await assertRefused(world.stranger.try.post('/auth/otp', { phone: '9'.repeat(100_001) }), 413, 'too_large');
});

test('a flood from one account does not hold up another', async (t) => {
  const world = await worldFor(t, { env: { REQUESTS_PER_MINUTE: '2' } });
  const [noisy, quiet] = [await world.make.user(), await world.make.user()];
  await Promise.all([noisy.get('/me'), noisy.get('/me')]);
  await assertRefused(noisy.try.get('/me'), 429, 'too_many_requests');
  assert.equal((await quiet.get('/me')).id, quiet.id);
});

test('a forwarded address counts only when it comes from a configured proxy', async (t) => {
  for (const [TRUST_PROXY, status] of [
    [undefined, 429],
    ['10.0.0.0/8', 429],
    ['127.0.0.1', 200],
  ]) {
    const world = await worldFor(t, { env: { TRUST_PROXY, REQUESTS_PER_MINUTE: '1' } });
    const callFrom = (address) => world.stranger.try.get('/config', undefined, { 'x-forwarded-for': address });
    await callFrom('192.0.2.1');
    assert.equal((await callFrom('192.0.2.2')).status, status, `TRUST_PROXY=${TRUST_PROXY}`);
  }
});

test('the log holds no token, code, phone number or coordinates, even when an error quotes them', async (t) => {
  const lines = [];
  const failing = {
    method: 'GET',
    url: '/failing/:id',
    access: ANYONE,
    answer: nothing,
    handle() {
      throw Object.assign(new Error('bad row (+919876543210, 482913, 12.9784)'), {
        detail: 'Key (phone)=(9876543210)',
      });
    },
  };
  const world = await worldFor(t, {
    settings: { logLevel: 'debug', logStream: { write: (line) => lines.push(JSON.parse(line)) } },
    extraRoutes: [failing],
  });
  const owner = await world.make.owner();
  await world.stranger.post('/auth/otp', { phone: '9876543210' });
  await world.stranger.try.post('/auth/verify', { phone: '9876543210', code: '482913' });
  for (const url of ['/failing/9876543210?lat=12.9784', '/nowhere/9876543210']) await owner.try.get(url);

  assert.equal(lines.find(({ err }) => err).err.message, 'bad row (+[number], [number], [number])');
  assert.ok(lines.some(({ route, status }) => route === '/auth/verify' && status === 422));
  const text = JSON.stringify(lines.map(({ time, pid, hostname, userId, ...line }) => line));
  for (const secret of [owner.token, '9876543210', '482913', '12.9784', '77.6408']) assert.ok(!text.includes(secret));
});
