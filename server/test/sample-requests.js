// Builds a well-formed request for any route from its schemas, so that a test gets past validation to the logic.
import { checkInput } from '@doorstep/core/fields';
import * as z from 'zod';
import { START_TIME } from './world.js';

export const UNKNOWN_ID = '01900000-0000-7000-8000-000000000000';

// What an id stands for: by its field's name, or in a path by the segment before it.
const KINDS = {
  booking: ['bookings', 'jobs', 'bookingId'],
  car: ['cars', 'unlisted-cars', 'carId', 'defaultCarId'],
  address: ['addresses', 'addressId'],
  reading: ['odometer'],
  item: ['items', 'alternativeTo'],
  payment: ['payments'],
  invoice: ['invoices'],
  upload: ['uploads', 'photoId', 'photoIds', 'idDocumentId', 'licenceId'],
  mechanic: ['mechanicId'],
  user: ['mechanics', 'admins', 'userId'],
  city: ['cities', 'cityId'],
  slot: ['slots', 'slotId'],
  service: ['services', 'serviceId'],
  part: ['parts', 'partId'],
  coupon: ['coupons'],
  refund: ['refunds'],
  request: ['support'],
};
const kindOf = (name) => Object.keys(KINDS).find((kind) => KINDS[kind].includes(name));

const PREFERRED = {
  category: 'periodic',
  expectedTotal: 1500_00,
  lat: 12.9784,
  lng: 77.6408,
  make: 'Maruti Suzuki',
  model: 'Swift',
  reason: 'A sample reason',
  timing: 'slot',
  version: 1,
  year: 2020,
};
const TEXTS = ['Sample text', '9876543210', START_TIME, '2030-01-10', 'KA05MN4321', '123456', '123456789012', '1234'];

function candidatesFor(shape) {
  if (shape.anyOf) return shape.anyOf.flatMap(candidatesFor);
  if (shape.enum) return shape.enum;
  if (shape.properties) {
    const firsts = Object.entries(shape.properties).map(([name, field]) => [name, candidatesFor(field)[0]]);
    return [Object.fromEntries(firsts)];
  }
  if (shape.type === 'array') {
    return candidatesFor(shape.items).map((item) => Array(Math.max(shape.minItems ?? 0, 1)).fill(item));
  }
  const numbers = [10, 1, shape.minimum];
  return { boolean: [true], integer: numbers, number: numbers, object: [{}], null: [null] }[shape.type] ?? TEXTS;
}

const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

/** The fields of a route's `body` or `query`, each with values that suit its type. */
export const fieldsOf = (schema) =>
  Object.entries(schema ? (jsonSchemaOf(schema).properties ?? {}) : {}).map(([name, shape]) => ({
    name,
    kind: kindOf(name),
    isList: shape.type === 'array',
    candidates: [...(name in PREFERRED ? [PREFERRED[name]] : []), ...candidatesFor(shape)],
  }));

/** Starts with the preferred fields, then mends whichever field the schema refuses until it refuses none. */
function sampleInput(schema, ids) {
  const untried = {};
  const input = {};
  for (const { name, kind, isList, candidates } of fieldsOf(schema)) {
    untried[name] = kind ? ids[kind].map((id) => (isList ? [id] : id)) : candidates;
    if (name in PREFERRED || kind === 'slot') input[name] = untried[name].shift();
  }
  for (;;) {
    const name = checkInput(schema, input).refusals?.[0].field?.split('.')[0];
    if (!untried[name]?.length) return input;
    input[name] = untried[name].shift();
  }
}

/** The `:name` parts of a route's path. */
export const paramsOf = ({ url }) =>
  [...url.matchAll(/([^/]+)\/:(\w+)/g)].map(([, segment, name]) => ({ name, kind: kindOf(segment) }));

/** `ids` lists, by kind, the ids that the request may use. */
export const sampleRequest = (route, ids) => ({
  params: Object.fromEntries(paramsOf(route).map(({ name, kind }) => [name, ids[kind]?.[0] ?? '0'])),
  query: route.query ? sampleInput(route.query, ids) : {},
  body: route.body && sampleInput(route.body, ids),
});

/** Sends it as `caller`. A `body` that is a string or a form goes as it is. */
export function send(caller, route, { params, query, body, headers }) {
  const path = route.url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  const pairs = Object.entries(query).flatMap(([name, value]) => [value].flat().map((one) => [name, one]));
  const search = new URLSearchParams(
    pairs.map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  return caller.try[route.method.toLowerCase()](`${path}?${search}`, body, headers);
}

export const titleOf = ({ method, url }) => `${method} ${url}`;
