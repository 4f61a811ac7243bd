import { quoteFor } from '@doorstep/core/quote';
import { findRow, found, lockRow } from '../../platform/database/rows.js';
import { estimateFor, usualParts } from '../catalogue/estimates.js';
import { couponFor } from '../coupons/coupons.js';
import { ownCar } from '../garage/cars.js';

export async function readOffering(ctx, serviceId) {
  const service = found(await findRow(ctx, 'services', serviceId));
  return { service, parts: await usualParts(ctx, service) };
}

/** The quote for an order, and the rows that it rests on. */
export async function priceOrder(ctx, { carId, mode, couponCode, useRewards }, { service, parts }) {
  // Holding the customer's row stops two phones from spending one coupon use or one balance.
  const readCustomer = ctx.db.isTransaction ? lockRow : findRow;
  const customer = couponCode || useRewards ? await readCustomer(ctx, 'users', ctx.user.id) : null;
  const car = await ownCar(ctx, carId);
  const { coupon, couponUses } = couponCode ? await couponFor(ctx, couponCode, customer) : {};

  const rewardBalance = useRewards ? customer.rewardBalance : 0;
  const lines = quoteFor({ service, car, mode, coupon, couponUses, rewardBalance, now: ctx.now });
  return { customer, car, service, coupon, lines, parts: estimateFor(parts, car) };
}
