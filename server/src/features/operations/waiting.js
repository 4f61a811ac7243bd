import { sum } from '@doorstep/core/money';
import * as z from 'zod';
import { queueSizes } from '../payments/queues.js';

export const waitingAnswer = z.object({ applications: z.int(), money: z.int(), requests: z.int() });

const countOf = async (rows) => (await rows.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst()).count;

export async function countWaiting(ctx) {
  const [applications, queues, requests] = await Promise.all([
    countOf(ctx.db.selectFrom('mechanics').where('verified', '=', 'pending')),
    queueSizes(ctx),
    countOf(ctx.db.selectFrom('supportRequests').where('resolvedAt', 'is', null)),
  ]);
  return { applications, money: sum(Object.values(queues)), requests };
}
