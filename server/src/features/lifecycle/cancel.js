import { isCancellable } from '@doorstep/core/booking-status';
import { CANCELLATION_FEE, cancellationTerms } from '@doorstep/core/cancellation';
import { Refusal } from '@doorstep/core/refusal';
import { withdrawPendingItems } from '../approvals/items.js';
import { moveBooking } from '../bookings/records.js';
import { returnCoupon } from '../coupons/coupons.js';
import { closeOffers } from '../dispatch/offers.js';
import { notifyAbout } from '../notices/notices.js';
import { settle } from '../payments/settle.js';
import { postReward } from '../rewards/ledger.js';
import { releaseSeat } from '../slots/slots.js';

async function cancel(ctx, booking, feeFor, reason) {
  if (booking.status === 'cancelled') return booking;
  if (!isCancellable(booking)) throw new Refusal('too_late_to_cancel');
  const fee = feeFor(booking);

  await postReward(ctx, {
    userId: booking.customerId,
    amount: booking.rewardUsed,
    reason: 'reversal',
    bookingId: booking.id,
  });
  await returnCoupon(ctx, booking);
  await releaseSeat(ctx, booking);
  await closeOffers(ctx, booking);
  await withdrawPendingItems(ctx, booking);
  if (booking.mechanicId) await notifyAbout(ctx, booking, booking.mechanicId, 'cancelled');

  const returnPending = booking.status === 'picked_up';
  return settle(ctx, await moveBooking(ctx, booking, 'cancelled', { reason, fee, returnPending }));
}

/** The owner never pays a higher fee than the one that they were shown. */
export function cancelAsOwner(ctx, booking, { expectedFee = 0, reason }) {
  function agreedFee() {
    const { fee } = cancellationTerms(booking, ctx.now);
    if (fee > expectedFee) throw new Refusal('fee_changed', { params: { fee } });
    return fee;
  }
  return cancel(ctx, booking, agreedFee, reason);
}

export function cancelAsAdmin(ctx, booking, { noShow, reason }) {
  if (!reason) throw new Refusal('required', { field: 'reason' });
  return cancel(ctx, booking, () => (noShow ? CANCELLATION_FEE : 0), reason);
}
