import * as z from 'zod';
import { findRow, pageOf } from '../../platform/database/rows.js';
import { SIGNED_IN } from '../../platform/http/access.js';
import { isoTime, listOf, pageQuery } from '../../platform/http/answers.js';
import { awaitsReferral } from './referrals.js';

const entryAnswer = z.object({
  id: z.string(),
  userId: z.string(),
  amount: z.int(),
  reason: z.enum(['referral', 'redeem', 'reversal']),
  bookingId: z.string().nullable(),
  at: isoTime,
});

export default [
  {
    method: 'GET',
    url: '/rewards',
    summary: 'Read my reward balance and its ledger',
    access: SIGNED_IN,
    query: pageQuery,
    answer: listOf(entryAnswer).extend({ balance: z.int(), isReferralAwaited: z.boolean() }),
    async handle(ctx, { query }) {
      const mine = ctx.db.selectFrom('rewardEntries').selectAll().where('userId', '=', ctx.user.id);
      const [user, page] = await Promise.all([findRow(ctx, 'users', ctx.user.id), pageOf(mine, query.cursor)]);
      return { ...page, balance: user.rewardBalance, isReferralAwaited: await awaitsReferral(ctx, user) };
    },
  },
];
