// Generated from the route list, so a new route is covered the moment that it is added.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { checkInput } from '@doorstep/core/fields';
import { callerFor } from '../test/caller.js';
import { fieldsOf, paramsOf, sampleRequest, send, titleOf, UNKNOWN_ID } from '../test/sample-requests.js';
import { setScene } from '../test/scene.js';
import { openWorld } from '../test/world.js';
import { ANYONE } from './platform/http/access.js';
import { nothing } from './platform/http/answers.js';
import { addRoute } from './platform/http/routes.js';
import { closeSession, openSession } from './platform/sessions.js';

const PUBLIC = [
  'GET /cities',
  'GET /cities/:id/backdrop',
  'GET /config',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/otp',
  'POST /auth/verify',
  // These two check a secret of their own.
  'POST /bank/notices',
  'POST /calls/resolve',
];
// Path parameters that are not ids.
const NOT_IDS = ['position'];

let world, scene, routes, mine, theirs, ids;

before(async () => {
  world = await openWorld();
  scene = await setScene(world);
  routes = world.app.routeList;
  [mine, theirs] = scene.households;
  ids = { ...scene.shared, ...mine.ids };
});
after(() => world.close());

const guarded = () => routes.filter(({ access }) => access !== ANYONE);
const rolesBesidesAdmin = (route) => route.access.filter((role) => role !== 'admin');

test('a route that declares no access can’t be added', () => {
  const route = { method: 'GET', url: '/forgotten', answer: nothing, handle() {} };
  assert.throws(() => addRoute(world.app, route), /must declare its access/);
});

test('only the listed routes are public, and only admins reach /admin', () => {
  const open = routes.filter(({ access }) => access === ANYONE);
  assert.deepEqual(open.map(titleOf).sort(), PUBLIC);
  for (const route of routes.filter(({ url }) => url.startsWith('/admin'))) {
    assert.deepEqual(route.access, ['admin'], titleOf(route));
  }
});

test('every route has a sample request that its schemas accept', () => {
  const faults = routes.flatMap((route) =>
    ['query', 'body']
      .flatMap((part) => (route[part] && checkInput(route[part], sampleRequest(route, ids)[part]).refusals) ?? [])
      .map(({ field, code }) => `${titleOf(route)}: ${field} ${code}`),
  );
  assert.deepEqual(faults, [], 'Add a value for the field in test/sample-requests.js');
});

test('a stranger gets 401, and the wrong role 403', async (t) => {
  const revoked = await openSession(world.ctx(), scene.admin.id);
  await closeSession(world.ctx(), revoked);
  const strangers = [world.stranger, callerFor(world.app, 'made-up'), callerFor(world.app, revoked)];
  const people = [mine.customer, mine.mechanic, scene.admin];
  let calls = 0;

  for (const route of guarded()) {
    const outsiders = people.filter(({ role }) => !route.access.includes(role));
    for (const caller of [...strangers, ...outsiders]) {
      const { status } = await send(caller, route, sampleRequest(route, ids));
      assert.equal(status, caller.role ? 403 : 401, `${titleOf(route)} as ${caller.role ?? 'a stranger'}`);
      calls += 1;
    }
  }
  t.diagnostic(`${routes.length} routes, ${calls} calls refused`);
});

/** Each place in a request that takes a private id, with a function that puts one there. */
function placesForIds(route) {
  const sample = sampleRequest(route, ids);
  const place = (part) => (field) => ({
    ...field,
    requestWith: (id) => ({ ...sample, [part]: { ...sample[part], [field.name]: field.isList ? [id] : id } }),
  });
  return [
    ...paramsOf(route).map(place('params')),
    ...fieldsOf(route.query).map(place('query')),
    ...fieldsOf(route.body).map(place('body')),
  ].filter(({ kind }) => kind in theirs.ids);
}

test('every id that a customer or mechanic can send is of a known kind', () => {
  const unknown = guarded()
    .filter((route) => rolesBesidesAdmin(route).length > 0)
    .flatMap((route) =>
      [
        ...paramsOf(route),
        ...[...fieldsOf(route.query), ...fieldsOf(route.body)].filter(({ name }) => /Ids?$/.test(name)),
      ]
        .filter(({ name, kind }) => !kind && !NOT_IDS.includes(name))
        .map(({ name }) => `${titleOf(route)}: ${name}`),
    );
  assert.deepEqual(unknown, [], 'Add it to KINDS in test/sample-requests.js');
});

test('someone else’s id answers exactly as one that does not exist', async (t) => {
  const faults = [];
  let calls = 0;
  for (const route of guarded()) {
    for (const { name, kind, requestWith } of placesForIds(route)) {
      const statuses = new Set();
      for (const role of rolesBesidesAdmin(route)) {
        const missing = await send(mine[role], route, requestWith(UNKNOWN_ID));
        statuses.add(missing.status);
        for (const id of theirs.ids[kind]) {
          const { status, body } = await send(mine[role], route, requestWith(id));
          const isAlike = status === missing.status && JSON.stringify(body) === JSON.stringify(missing.body);
          if (status === 200 || !isAlike) faults.push(`${titleOf(route)} as ${role}, their ${name}: ${status}`);
          calls += 1;
        }
      }
      if (statuses.size > 0 && !statuses.has(404)) faults.push(`${titleOf(route)}, ${name}: ${[...statuses]}, not 404`);
    }
  }
  assert.deepEqual([...new Set(faults)], []);
  t.diagnostic(`${calls} calls with someone else’s id`);
});

test('nothing that one household can read names the other, and a mechanic never sees the code or a number', async () => {
  const secrets = [
    theirs.customer.id,
    theirs.customer.phone,
    theirs.mechanic.phone,
    ...Object.values(theirs.ids).flat(),
  ];
  const hiddenFrom = { customer: [mine.mechanic.phone], mechanic: [mine.customer.phone, '"handoverCode"'] };
  for (const route of guarded().filter(({ method }) => method === 'GET')) {
    for (const role of rolesBesidesAdmin(route)) {
      const text = JSON.stringify((await send(mine[role], route, sampleRequest(route, ids))).body);
      const leaked = [...secrets, ...hiddenFrom[role]].filter((secret) => text.includes(secret));
      assert.deepEqual(leaked, [], `${titleOf(route)} as ${role}`);
    }
  }
});

// Last, because these calls change the scene.
test('each role that a route names is let in', async () => {
  for (const route of guarded()) {
    for (const role of route.access) {
      // Someone new each time, since a route may sign its caller out or delete them.
      const caller = await (role === 'mechanic' ? world.make.mechanic() : world.make.user({ role }));
      // With ids that lead nowhere, a 403 could only come from the route's declared access.
      const nowhere = Object.fromEntries(Object.keys(ids).map((kind) => [kind, [UNKNOWN_ID]]));
      const { status } = await send(caller, route, sampleRequest(route, nowhere));
      assert.ok(status < 500 && ![401, 403].includes(status), `${titleOf(route)} as ${role}: ${status}`);
    }
  }
});
