import { startOfCityDay } from '@doorstep/core/city-time';
import { reason } from '@doorstep/core/fields';
import { newCoupon } from '@doorstep/core/inputs/payments';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { findRow, found, insertRow, pageOf, updateRow } from '../../platform/database/rows.js';
import { ADMIN, CUSTOMER } from '../../platform/http/access.js';
import { isoTime, listOf, pageQuery } from '../../platform/http/answers.js';
import { findCoupon } from './coupons.js';

const couponAnswer = z.object({
  id: z.string(),
  code: z.string(),
  type: z.string(),
  value: z.int(),
  maxDiscount: z.int().nullable(),
  minOrder: z.int(),
  validFrom: isoTime,
  validTo: isoTime,
  perUserLimit: z.int(),
  active: z.boolean(),
});

const usesOfCoupon = ({ selectFrom }) =>
  selectFrom('couponUses')
    .whereRef('couponId', '=', 'coupons.id')
    .select(({ fn }) => fn.countAll().as('uses'));

export default [
  {
    method: 'GET',
    url: '/coupons',
    summary: 'List the coupons that I can use today',
    access: CUSTOMER,
    query: pageQuery,
    answer: listOf(couponAnswer),
    async handle(ctx, { query }) {
      const { phoneHash } = await findRow(ctx, 'users', ctx.user.id);
      const usable = ctx.db
        .selectFrom('coupons')
        .selectAll()
        .where('active', '=', true)
        .where('validFrom', '<=', ctx.now)
        .where('validTo', '>=', startOfCityDay(ctx.now))
        .where((where) => where('perUserLimit', '>', usesOfCoupon(where).where('phoneHash', '=', phoneHash)));
      return pageOf(usable, query.cursor);
    },
  },
  {
    method: 'GET',
    url: '/admin/coupons',
    summary: 'List every coupon, with its uses',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(couponAnswer.extend({ uses: z.int() })),
    handle(ctx, { query }) {
      const all = ctx.db
        .selectFrom('coupons')
        .selectAll()
        .select((select) => usesOfCoupon(select).as('uses'));
      return pageOf(all, query.cursor);
    },
  },
  {
    method: 'POST',
    url: '/admin/coupons',
    summary: 'Create a coupon',
    access: ADMIN,
    body: newCoupon,
    answer: couponAnswer,
    async handle(ctx, { body }) {
      if (await findCoupon(ctx, body.code)) throw new Refusal('coupon_code_taken', { field: 'code' });
      return insertRow(ctx, 'coupons', body);
    },
  },
  {
    method: 'POST',
    url: '/admin/coupons/:id/expire',
    summary: 'Expire a coupon',
    body: z.object({ reason }),
    access: ADMIN,
    answer: couponAnswer,
    handle: async (ctx, { params }) => found(await updateRow(ctx, 'coupons', params.id, { active: false })),
  },
];
