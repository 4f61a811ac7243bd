import { Refusal } from '@doorstep/core/refusal';

export const findCoupon = (ctx, code) =>
  ctx.db.selectFrom('coupons').selectAll().where('code', '=', code.toUpperCase()).executeTakeFirst();

/** The coupon with this code, and how often the customer's number has used it. */
export async function couponFor(ctx, code, customer) {
  const coupon = await findCoupon(ctx, code);
  if (!coupon) throw new Refusal('coupon_unknown', { field: 'couponCode' });
  const { couponUses } = await ctx.db
    .selectFrom('couponUses')
    .select(({ fn }) => fn.countAll().as('couponUses'))
    .where('couponId', '=', coupon.id)
    .where('phoneHash', '=', customer.phoneHash)
    .executeTakeFirst();
  return { coupon, couponUses };
}

export const spendCoupon = (ctx, booking, coupon, customer) =>
  ctx.db
    .insertInto('couponUses')
    .values({ bookingId: booking.id, couponId: coupon.id, phoneHash: customer.phoneHash })
    .execute();

export const returnCoupon = (ctx, booking) =>
  ctx.db.deleteFrom('couponUses').where('bookingId', '=', booking.id).execute();
