import { amountDue } from './balance.js';
import { isFinished } from './booking-status.js';
import { DAY } from './city-time.js';

export const MECHANIC_METHODS = ['cash', 'upi_to_mechanic'];
export const REFERRAL_REWARD = 100_00;
/** What a mechanic recorded goes to an admin after this much silence from the customer. */
export const CONFIRMATION_WINDOW = DAY;

/** The money came in, even if it has since gone back. */
export const isReceived = ({ status }) => status === 'success' || status === 'refunded';

export const awaitsConfirmation = ({ method, status }) => method !== 'online' && status === 'created';

/** The bank reported an amount that no order asked for, so it counts only once an admin matches it. */
export const isHeld = ({ status, bankReference }) => status === 'created' && Boolean(bankReference);

/** What the customer has paid and not been given back. */
export const amountKept = ({ received, refunded }) => received - refunded;

export const isFullyRefunded = (booking) => booking.received > 0 && amountKept(booking) === 0;

/** A finished job is invoiced for its total, and a cancelled one for its fee. */
export const isInvoiced = (booking) => isFinished(booking) || (booking.status === 'cancelled' && booking.fee > 0);

/** What cancelling for `fee` would leave: a `refund` to the customer, or an amount `due` from them. */
export function cancellationOutcome(booking, fee) {
  const due = amountDue({ ...booking, status: 'cancelled', fee });
  return { refund: Math.max(0, -due), due: Math.max(0, due) };
}

export function paymentStatusOf(booking, latestPayment) {
  if (amountDue(booking) === 0) {
    if (isFullyRefunded(booking) || (booking.status === 'cancelled' && booking.refunded > 0)) return 'refunded';
    if (booking.received > 0 || isFinished(booking)) return 'paid';
  }
  return { created: 'pending', failed: 'failed' }[latestPayment?.status] ?? 'unpaid';
}
