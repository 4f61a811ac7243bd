import { cityChange, MAX_BACKDROP_BYTES, newCity } from '@doorstep/core/inputs/operations';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { findRow, found, updateRow } from '../../platform/database/rows.js';
import { ADMIN } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import { weekOfSlots } from '../slots/slots.js';
import { prepareBackdrop, removeBackdrop, saveBackdrop } from './backdrop.js';
import { adminCityAnswer, allCities, createCity } from './cities.js';
import { cityKey } from './names.js';
import { wantedCities } from './waitlist.js';

async function refuseTakenName(ctx, name, ownId) {
  const twin = (await allCities(ctx)).find((city) => city.id !== ownId && cityKey(city.name) === cityKey(name));
  if (twin) throw new Refusal('city_exists', { field: 'name', params: { name: twin.name } });
}

export default [
  {
    method: 'GET',
    url: '/admin/cities',
    summary: 'List cities with their templates and closed days',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(adminCityAnswer),
    handle: async (ctx, { query }) => pageOfList(await allCities(ctx), query.cursor),
  },
  {
    method: 'GET',
    url: '/admin/cities/:id',
    summary: 'Read a city with its template and closed days',
    access: ADMIN,
    answer: adminCityAnswer,
    handle: async (ctx, { params }) => found(await findRow(ctx, 'cities', params.id)),
  },
  {
    method: 'POST',
    url: '/admin/cities',
    summary: 'Add a city',
    access: ADMIN,
    body: newCity,
    answer: adminCityAnswer,
    async handle(ctx, { body }) {
      await refuseTakenName(ctx, body.name);
      const city = await createCity(ctx, body);
      await weekOfSlots(ctx, city);
      return city;
    },
  },
  {
    method: 'PATCH',
    url: '/admin/cities/:id',
    summary: 'Change a city',
    access: ADMIN,
    body: cityChange,
    answer: adminCityAnswer,
    async handle(ctx, { params, body }) {
      if (body.name) await refuseTakenName(ctx, body.name, params.id);
      return found(await updateRow(ctx, 'cities', params.id, body));
    },
  },
  {
    method: 'POST',
    url: '/admin/cities/:id/backdrop',
    summary: 'Upload a city’s map backdrop',
    access: ADMIN,
    file: { maxBytes: MAX_BACKDROP_BYTES },
    answer: adminCityAnswer,
    prepare: async (ctx, { params, file }) =>
      prepareBackdrop(found(await findRow(ctx, 'cities', params.id)), file.bytes),
    handle: (ctx, { params, prepared }) => saveBackdrop(ctx, params.id, prepared),
  },
  {
    method: 'DELETE',
    url: '/admin/cities/:id/backdrop',
    summary: 'Remove a city’s map backdrop',
    access: ADMIN,
    answer: adminCityAnswer,
    handle: async (ctx, { params }) => found(await removeBackdrop(ctx, params.id)),
  },
  {
    method: 'GET',
    url: '/admin/waitlist',
    summary: 'List the cities that people are waiting for',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(z.object({ name: z.string(), waiting: z.int(), cityId: z.string().optional() })),
    handle: async (ctx, { query }) => pageOfList(await wantedCities(ctx), query.cursor),
  },
];
