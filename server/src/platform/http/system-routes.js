import { createRequire } from 'node:module';
import { sql } from 'kysely';
import * as z from 'zod';
import { ANYONE } from './access.js';
import { describeRoutes } from './openapi.js';

const { version } = createRequire(import.meta.url)('../../../../package.json');
const descriptions = new WeakMap();

export default [
  {
    method: 'GET',
    url: '/health',
    summary: 'Say whether the server and its database answer',
    access: ANYONE,
    answer: z.object({ version: z.string() }),
    async handle(ctx) {
      await sql`select 1`.execute(ctx.db);
      return { version };
    },
  },
  {
    method: 'GET',
    url: '/openapi.json',
    summary: 'Describe every route',
    access: ANYONE,
    produces: 'application/json',
    handle(ctx, { request }) {
      const { routeList } = request.server;
      if (!descriptions.has(routeList)) descriptions.set(routeList, JSON.stringify(describeRoutes(routeList, version)));
      return descriptions.get(routeList);
    },
  },
];
