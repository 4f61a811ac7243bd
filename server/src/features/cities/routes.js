import { text } from '@doorstep/core/fields';
import { DAY } from '@doorstep/core/city-time';
import * as z from 'zod';
import { ANYONE, SIGNED_IN } from '../../platform/http/access.js';
import { listOf, nothing } from '../../platform/http/answers.js';
import { newId } from '../../platform/ids.js';
import { spendLimit } from '../../platform/rate-limits.js';
import { cityAnswer } from './cities.js';

const WAITLIST_JOINS = { name: 'waitlist joins', max: 10, window: DAY };

export default [
  {
    method: 'GET',
    url: '/cities',
    summary: 'List cities, served or not',
    access: ANYONE,
    answer: listOf(cityAnswer),
    handle: async (ctx) => ({ items: await ctx.db.selectFrom('cities').selectAll().orderBy('name').execute() }),
  },
  {
    method: 'POST',
    url: '/waitlist',
    summary: 'Ask to be told when a city opens',
    access: SIGNED_IN,
    body: z.object({ cityName: text(60) }),
    answer: nothing,
    async handle(ctx, { body: { cityName } }) {
      await spendLimit(ctx, WAITLIST_JOINS, ctx.user.id);
      await ctx.db
        .insertInto('cityWaitlist')
        .values({ id: newId(), userId: ctx.user.id, cityName, cityKey: cityName.toLowerCase(), createdAt: ctx.now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
  },
];
