import { sum } from './money.js';
import { quotedTotal } from './quote.js';

export const isBilled = (item) => item.approval === 'approved' && !item.notFitted;

export const bookingTotal = (booking, items) =>
  quotedTotal(booking) + sum(items.filter(isBilled).map((item) => item.price));

export const amountOwed = ({ status, total, fee, credit }) =>
  Math.max(0, (status === 'cancelled' ? fee : total) - credit);

/** Below zero, the excess is the customer's and becomes a refund. */
export const amountDue = (booking) => amountOwed(booking) - booking.received + booking.refunded;
