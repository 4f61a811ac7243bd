import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { waitlistRequest } from '@doorstep/core/inputs/accounts';
import { findRow, found } from '../../platform/database/rows.js';
import { ANYONE, SIGNED_IN } from '../../platform/http/access.js';
import { listOf, nothing } from '../../platform/http/answers.js';
import { allCities, cityAnswer } from './cities.js';
import { joinWaitlist } from './waitlist.js';

export default [
  {
    method: 'GET',
    url: '/cities',
    summary: 'List cities, served or not',
    access: ANYONE,
    answer: listOf(cityAnswer),
    handle: async (ctx) => ({ items: await allCities(ctx) }),
  },
  {
    method: 'GET',
    url: '/cities/:id/backdrop',
    summary: 'Read the outlines drawn under a city’s map',
    access: ANYONE,
    produces: 'application/geo+json',
    async handle(ctx, { params, request, reply }) {
      const { gzipped } = found(await findRow(ctx, 'cityBackdrops', params.id));
      // The app asks with the city's `backdropVersion` in the address, and Android's web view from no origin.
      reply.headers({
        'cache-control': 'public, max-age=604800',
        'access-control-allow-origin': '*',
        vary: 'accept-encoding',
      });
      if (!request.headers['accept-encoding']?.includes('gzip')) return promisify(gunzip)(gzipped);
      reply.header('content-encoding', 'gzip');
      return gzipped;
    },
  },
  {
    method: 'POST',
    url: '/waitlist',
    summary: 'Ask to be told when a city opens',
    access: SIGNED_IN,
    body: waitlistRequest,
    answer: nothing,
    handle: (ctx, { body }) => joinWaitlist(ctx, body.cityName),
  },
];
