import { SECOND } from '@doorstep/core/city-time';
import { lockRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transact.js';
import { dispatchDueJobs } from './auto-dispatch.js';
import { tellOfLongWaits } from './instant.js';
import { recordExpiry } from './offer-state.js';

async function expireOffers(ctx) {
  const overdue = await ctx.db
    .selectFrom('offers')
    .select('bookingId')
    .where('state', '=', 'open')
    .where('expiresAt', '<=', ctx.now)
    .execute();
  for (const { bookingId } of overdue) {
    await transact(ctx, async (ctx) => recordExpiry(ctx, await lockRow(ctx, 'bookings', bookingId)));
  }
}

export default [
  {
    name: 'dispatch',
    every: 3 * SECOND,
    async run(ctx) {
      await expireOffers(ctx);
      await dispatchDueJobs(ctx);
    },
  },
  { name: 'long Instant waits', every: 15 * SECOND, run: tellOfLongWaits },
];
