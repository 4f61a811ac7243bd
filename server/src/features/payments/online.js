import { amountDue } from '@doorstep/core/balance';
import { isReceived } from '@doorstep/core/payments';
import { Refusal } from '@doorstep/core/refusal';
import { upiLink } from '@doorstep/core/upi';
import { found, updateRow } from '../../platform/database/rows.js';
import { readBusiness, takesOnlinePayments } from '../business/business.js';
import { notifyAbout } from '../notices/notices.js';
import { hasValidSignature } from './bank-signature.js';
import { addPayment, holdPayment, markFailed, newOrderRef, receive } from './records.js';
import { paymentsOf, settle } from './settle.js';

const MAX_ORDERS = 20;

export const paymentWith = (ctx, column, value) =>
  ctx.db.selectFrom('payments').selectAll().where(column, '=', value).executeTakeFirst();

/** An order for what is due. Asking again gives the same one, unless the amount has changed or this is a `retry`. */
export async function orderOnline(ctx, booking, { retry }) {
  const amount = amountDue(booking);
  if (amount === 0) throw new Refusal('nothing_due');
  const business = await readBusiness(ctx);
  if (!takesOnlinePayments(business)) throw new Refusal('online_unavailable');

  const payee = { upiId: business.upiId, payeeName: business.name ?? business.upiId };
  const linkFor = (orderRef) => upiLink({ ...payee, orderRef, note: `Booking ${booking.reference}`, amount });
  const orders = (await paymentsOf(ctx, booking)).filter((payment) => payment.upiLink);
  const latest = orders.at(-1);
  if (!retry && latest?.status === 'created' && latest.upiLink === linkFor(latest.orderRef)) return latest;
  if (orders.length >= MAX_ORDERS) throw new Refusal('too_many_orders');

  const orderRef = newOrderRef(booking);
  const order = await addPayment(ctx, booking, { method: 'online', amount, orderRef, upiLink: linkFor(orderRef) });
  await settle(ctx, booking);
  return order;
}

async function receiveOnline(ctx, booking, payment, bankReference) {
  await notifyAbout(ctx, booking, booking.customerId, 'payment_received', { amount: payment.amount });
  return receive(ctx, booking, payment, { bankReference });
}

/** The order itself if this money is what it still waits for. Any other money is a payment of its own. */
function paymentFor(ctx, booking, order, { amount, bankReference }) {
  if (order.bankReference === null && order.amount === amount) return order;
  return addPayment(ctx, booking, { method: 'online', amount, bankReference });
}

/** Gives what the notice did: `settled`, `held` for an admin, `failed` or `unchanged`. */
export async function applyBankNotice(ctx, notice) {
  const secret = ctx.settings.bankNoticeSecret;
  if (!secret || !hasValidSignature(notice, secret)) throw new Refusal('bad_signature');
  const named = await paymentWith(ctx, 'orderRef', notice.orderRef);
  const { booking, payment: order } = await holdPayment(ctx, found(named?.upiLink && named));

  if (notice.outcome === 'failed') {
    if (order.status !== 'created') return 'unchanged';
    await notifyAbout(ctx, booking, booking.customerId, 'payment_failed', { amount: order.amount });
    await markFailed(ctx, booking, order);
    return 'failed';
  }

  if (!notice.bankReference) throw new Refusal('required', { field: 'bankReference' });
  const bankReference = notice.bankReference.toUpperCase();
  if (await paymentWith(ctx, 'bankReference', bankReference)) return 'unchanged';

  const payment = await paymentFor(ctx, booking, order, { amount: notice.amount, bankReference });
  if (notice.amount !== order.amount) {
    await settle(ctx, booking);
    return 'held';
  }
  await receiveOnline(ctx, booking, payment, bankReference);
  return 'settled';
}

/** An admin found the money in the bank's statement. An order that failed or lapsed can still be matched. */
export async function matchBankReference(ctx, booking, order, { bankReference, amount = order.amount }) {
  if (order.method !== 'online') throw new Refusal('payment_is_cash');
  const known = await paymentWith(ctx, 'bankReference', bankReference);
  if (known && (isReceived(known) || known.bookingId !== booking.id)) {
    throw new Refusal('bank_reference_used', { field: 'bankReference' });
  }

  const payment = known ?? (await paymentFor(ctx, booking, order, { amount, bankReference }));
  // The order was answered with another amount, so nothing more is expected under it.
  if (payment.id !== order.id && order.status === 'created' && order.upiLink) {
    await updateRow(ctx, 'payments', order.id, { status: 'failed' });
  }
  return receiveOnline(ctx, booking, payment, bankReference);
}
