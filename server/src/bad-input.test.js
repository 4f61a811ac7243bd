// Generated from the route list. FUZZ_RUNS and FUZZ_SEED give a longer or a different run.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { callerFor, fileForm } from '../test/caller.js';
import { plainPicture } from '../test/pictures.js';
import { fieldsOf, paramsOf, sampleRequest, send, titleOf } from '../test/sample-requests.js';
import { setScene } from '../test/scene.js';
import { describeOnBoth, openWorld } from '../test/world.js';
import { audit } from './features/integrity/audit.js';
import { ANYONE } from './platform/http/access.js';
import { openSession } from './platform/sessions.js';
import { copyRows } from './platform/transfer/copy-rows.js';

const numRuns = Number(process.env.FUZZ_RUNS ?? 25);
const seed = Number(process.env.FUZZ_SEED ?? 1);

// prettier-ignore
const ODD_TEXT = [
  '', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "' or 1=1 --", '"', '<script>', '{{x}}', '$t(x)', '=1+1', '\r\n',
  '__proto__', 'constructor', '../..', '😀'.repeat(40), 'İß', '\u202e', '१२३', '-1', '1e309', 'NaN', '9'.repeat(30),
  'x'.repeat(5000), '0000-01-01', '9999-12-31', '2030-02-30', '1969-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59',
];
const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 1e-7, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e21, 1e308, 90, 180];
const ODD_SHAPES = [null, true, [], [[]], [null], {}, { toString: 1 }, { length: 1e9 }, Array(2000).fill(1)];

const oddText = fc.oneof(fc.constantFrom(...ODD_TEXT), fc.string({ unit: 'binary' }));
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(...ODD_NUMBERS),
  fc.constantFrom(...ODD_SHAPES),
  fc.jsonValue({ maxDepth: 2 }),
);

const RAW_BODIES = ['{', 'null', '[]', '"text"', '{"__proto__":{"a":1}}', '['.repeat(40_000), 'x'.repeat(200_000)];
const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-16',
  'text/plain',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];
const picture = await plainPicture();
const FILE_STARTS = [
  '',
  '%PDF-1.7',
  'PK\x03\x04',
  'Category,Service,Hatch\n',
  '{"type":"FeatureCollection","features":[',
];

const oddFile = fc.oneof(
  fc.nat(picture.length).map((length) => picture.subarray(0, length)),
  fc.tuple(fc.constantFrom(...FILE_STARTS), oddText).map((parts) => parts.join('')),
  fc.uint8Array(),
);

/** Mostly keeps a value's shape and spoils one leaf, since a wholly wrong value stops at the first check. */
function spoilt(value) {
  const inner = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  const sameType = { string: oddText, number: fc.constantFrom(...ODD_NUMBERS) }[typeof value] ?? oddValue;
  const leaves = inner.map((key) =>
    spoilt(value[key]).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
  );
  return fc.oneof(oddValue, sameType, ...leaves.slice(0, 4));
}

/** Well-formed requests for the route, each with one or two things made strange. */
function requestsFor(route, ids) {
  const sample = sampleRequest(route, ids);
  const change = (part, name, values) =>
    values.map((value) => (request) => ({ ...request, [part]: { ...request[part], [name]: value } }));
  const fieldChanges = ['query', 'body'].flatMap((part) =>
    fieldsOf(route[part]).flatMap(({ name, kind, candidates }) => [
      change(part, name, spoilt(sample[part][name] ?? candidates[0])),
      change(part, name, fc.constantFrom(...(ids[kind] ?? candidates))),
    ]),
  );
  const header = fc.tuple(
    fc.constantFrom('idempotency-key', 'accept-language', 'range', 'x-forwarded-for'),
    fc.string(),
  );
  const changes = [
    ...fieldChanges,
    ...paramsOf(route).map(({ name }) => change('params', name, oddText)),
    change('query', 'cursor', oddValue),
    header.map(([name, value]) => (request) => ({ ...request, headers: { [name]: value } })),
  ];
  const bodies = [
    fc
      .tuple(fc.constantFrom(...RAW_BODIES), fc.constantFrom(...CONTENT_TYPES))
      .map(([body, type]) => ({ body, headers: { 'content-type': type } })),
    ...(route.file ? [fc.tuple(oddFile, oddText).map(([bytes, name]) => ({ body: fileForm(bytes, name) }))] : []),
  ];
  const params = fc.record(
    Object.fromEntries(paramsOf(route).map(({ name, kind }) => [name, fc.constantFrom(...(ids[kind] ?? ['0']))])),
  );
  const changed = fc
    .tuple(params, fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 }))
    .map(([params, steps]) => steps.reduce((request, step) => step(request), { ...sample, params }));
  if (route.method === 'GET') return changed;
  const replaced = fc.oneof(...bodies).map((body) => ({ ...sample, ...body }));
  return fc.oneof(
    { arbitrary: changed, weight: route.file ? 1 : 5 },
    { arbitrary: replaced, weight: route.file ? 3 : 1 },
  );
}

function faultIn({ status, body }) {
  if (status >= 500) return `status ${status}`;
  if (status >= 400 && !(body.error?.code && body.error.message)) return 'a refusal with no code or message';
  return undefined;
}

describeOnBoth('malformed, oversized and oddly typed input', (world) => {
  it('gets no 500 and no hang from any route, and breaks no rule', { timeout: numRuns * 10_000 }, async (t) => {
    const original = await openWorld();
    t.after(() => original.close());
    const { admin, households, shared } = await setScene(original);
    const [mine] = households;
    const people = { customer: mine.customer, mechanic: mine.mechanic, admin };
    const faults = new Map();
    let [calls, accepted] = [0, 0];
    let hasChanged = true;

    for (const route of world.app.routeList) {
      // Each route starts from the same scene, whatever the last one did to it.
      if (hasChanged) await copyRows(original.db, world.db);
      hasChanged = false;
      const callers = await Promise.all(
        (route.access === ANYONE ? ['customer'] : route.access).map(async (role) =>
          callerFor(world.app, await openSession(world.ctx(), people[role].id)),
        ),
      );
      const cases = fc.tuple(fc.constantFrom(...callers), requestsFor(route, { ...shared, ...mine.ids }));
      for (const [caller, request] of fc.sample(cases, { seed: seed + calls, numRuns })) {
        const answer = await send(caller, route, request);
        const fault = faultIn(answer);
        if (fault) faults.set(titleOf(route), `${fault}: ${JSON.stringify(request).slice(0, 400)}`);
        calls += 1;
        if (answer.status === 200) accepted += 1;
        hasChanged ||= answer.status === 200 && route.method !== 'GET';
      }
      const broken = hasChanged ? await audit(world.ctx()) : [];
      if (broken.length > 0) faults.set(titleOf(route), broken[0].rule);
    }
    assert.deepEqual(Object.fromEntries(faults), {});
    t.diagnostic(`${calls} requests, of which ${accepted} were valid after all`);
  });
});
