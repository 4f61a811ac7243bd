import { id } from '@doorstep/core/fields';
import * as z from 'zod';
import { findRow, found } from '../../platform/database/rows.js';
import { SIGNED_IN } from '../../platform/http/access.js';
import { listOf } from '../../platform/http/answers.js';
import { slotAnswer, weekOfSlots } from './slots.js';

export default [
  {
    method: 'GET',
    url: '/slots',
    summary: 'List a city’s slots for the next seven days',
    access: SIGNED_IN,
    query: z.object({ cityId: id }),
    answer: listOf(slotAnswer),
    async handle(ctx, { query }) {
      const city = found(await findRow(ctx, 'cities', query.cityId));
      return { items: await weekOfSlots(ctx, city) };
    },
  },
];
