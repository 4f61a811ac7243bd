import { DAY, MINUTE } from '@doorstep/core/city-time';
import { transact } from '../../platform/database/transact.js';
import { QUEUES } from './queues.js';
import { holdPayment, markFailed } from './records.js';

// Long enough for an admin who matches by hand to get to it. Money that comes later still is recorded.
const ORDER_LIFE = 7 * DAY;
const BATCH = 200;

async function lapseOrders(ctx) {
  const orders = await QUEUES.matches
    .rows(ctx)
    .selectAll()
    .where('bankReference', 'is', null)
    .where('createdAt', '<=', ctx.now - ORDER_LIFE)
    .limit(BATCH)
    .execute();
  for (const order of orders) {
    await transact(ctx, async (ctx) => {
      const { booking, payment } = await holdPayment(ctx, order);
      if (payment.status === 'created') await markFailed(ctx, booking, payment);
    });
  }
}

export default [{ name: 'lapse unpaid orders', every: 10 * MINUTE, run: lapseOrders }];
