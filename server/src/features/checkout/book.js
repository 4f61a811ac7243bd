import { Refusal } from '@doorstep/core/refusal';
import { insertRow } from '../../platform/database/rows.js';
import { randomDigits, readableCode } from '../../platform/ids.js';
import { addEstimatedItems } from '../approvals/items.js';
import { carCopy, serviceCopy } from '../bookings/view.js';
import { readBusiness, takesOnlinePayments } from '../business/business.js';
import { areaName, cityAt } from '../cities/cities.js';
import { spendCoupon } from '../coupons/coupons.js';
import { dispatchAtOnce } from '../dispatch/auto-dispatch.js';
import { instantAvailability } from '../dispatch/instant.js';
import { ownAddress } from '../garage/addresses.js';
import { postReward } from '../rewards/ledger.js';
import { takeSeat } from '../slots/slots.js';
import { priceOrder, readOffering } from './quotes.js';

async function reserveTime(ctx, { timing, slotId }, city) {
  if (timing === 'slot') return takeSeat(ctx, slotId, city.id);
  const { available } = await instantAvailability(ctx, city);
  if (!available) throw new Refusal('instant_unavailable', { field: 'timing' });
  return {};
}

/** What a booking only copies is read before its transaction, where simultaneous orders share the queries. */
export async function readAhead(ctx, order) {
  const [offering, address] = await Promise.all([readOffering(ctx, order.serviceId), ownAddress(ctx, order.addressId)]);
  return { offering, address, city: await cityAt(ctx, address) };
}

/** Seat, coupon use, reward debit and booking commit together or not at all. */
export async function book(ctx, order, { offering, address, city }) {
  const { customer, car, service, coupon, lines, parts } = await priceOrder(ctx, order, offering);
  const { label, text, notes, lat, lng } = address;
  if (lines.total !== order.expectedTotal) {
    throw new Refusal('price_changed', { params: { was: order.expectedTotal, total: lines.total } });
  }
  if (order.payMethod === 'online' && !takesOnlinePayments(await readBusiness(ctx))) {
    throw new Refusal('online_unavailable', { field: 'payMethod' });
  }

  const booking = await insertRow(ctx, 'bookings', {
    ...(await reserveTime(ctx, order, city)),
    ...lines,
    reference: readableCode(8),
    customerId: ctx.user.id,
    customerName: ctx.user.name,
    carId: car.id,
    car: carCopy.parse(car),
    serviceId: service.id,
    service: serviceCopy.parse(service),
    addressId: order.addressId,
    address: { label, text, notes, lat, lng, area: areaName(city, { lat, lng }) },
    cityId: city.id,
    mode: order.mode,
    timing: order.timing,
    notes: order.notes,
    couponCode: coupon?.code,
    payMethod: order.payMethod,
    paymentStatus: 'unpaid',
    handoverCode: randomDigits(4),
    status: 'requested',
    steps: [{ name: 'requested', at: ctx.now }],
    createdAt: ctx.now,
  });
  const items = await addEstimatedItems(ctx, booking, parts);
  if (coupon) await spendCoupon(ctx, booking, coupon, customer);
  await postReward(ctx, { userId: ctx.user.id, amount: -lines.rewardUsed, reason: 'redeem', bookingId: booking.id });
  if (booking.timing === 'instant') await dispatchAtOnce(ctx, booking);
  return { ...booking, items };
}
