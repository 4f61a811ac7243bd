import { endOfCityDay } from './city-time.js';
import { Refusal } from './refusal.js';

export const PICKUP_FEE = 199_00;

/** Null means that the service is not offered for this car. It never means free. */
export function labourFor(service, car) {
  if (!service.active || !service.fuels.includes(car.fuel)) return null;
  return service.prices[car.carClass] ?? null;
}

/** Why a coupon can't be used on this order, or null. `uses` counts the customer's uncancelled uses. */
function couponRefusal(coupon, { order, uses, now }) {
  const refusal = (code, params) => new Refusal(code, { field: 'couponCode', params });
  if (!coupon.active) return refusal('coupon_inactive');
  if (now < coupon.validFrom) return refusal('coupon_not_started', { from: coupon.validFrom });
  if (now > endOfCityDay(coupon.validTo)) return refusal('coupon_expired', { to: coupon.validTo });
  if (uses >= coupon.perUserLimit) return refusal('coupon_used_up');
  if (order < coupon.minOrder) return refusal('coupon_min_order', { shortfall: coupon.minOrder - order });
  return null;
}

function discountOn(order, coupon) {
  const offered =
    coupon.type === 'flat'
      ? coupon.value
      : Math.min(Math.floor((order * coupon.value) / 100), coupon.maxDiscount ?? order);
  return Math.min(offered, order);
}

/** The coupons that an order of this size qualifies for, the largest saving first. */
export const bestCoupons = (order, coupons) =>
  coupons.filter((coupon) => order >= coupon.minOrder).sort((a, b) => discountOn(order, b) - discountOn(order, a));

/** The one quote behind every price. `rewardBalance` is 0 unless the customer opts in. */
export function quoteFor({ service, car, mode, coupon, couponUses = 0, rewardBalance = 0, now }) {
  const labour = labourFor(service, car);
  if (labour === null) throw new Refusal('service_not_offered', { field: 'serviceId' });
  if (mode === 'pickup' && !service.pickupAllowed) throw new Refusal('pickup_not_offered', { field: 'mode' });

  const pickupFee = mode === 'pickup' ? PICKUP_FEE : 0;
  const order = labour + pickupFee;
  const refusal = coupon && couponRefusal(coupon, { order, uses: couponUses, now });
  if (refusal) throw refusal;

  const discount = coupon ? discountOn(order, coupon) : 0;
  const rewardUsed = Math.max(0, Math.min(rewardBalance, Math.floor((order - discount) / 5)));
  const lines = { labour, pickupFee, discount, rewardUsed };
  return { ...lines, total: quotedTotal(lines) };
}

/** What was agreed at booking, before any part. */
export const quotedTotal = ({ labour, pickupFee, discount, rewardUsed }) => labour + pickupFee - discount - rewardUsed;
