import { isOpen, isUnderWay } from '@doorstep/core/booking-status';
import { toMillis } from '@doorstep/core/city-time';
import { awaitsOwner, choicesIn } from '@doorstep/core/items';

/** Options of which only one can be taken are one decision. */
export const decisionsWaiting = (booking) =>
  isOpen(booking) ? choicesIn(booking.items.filter(awaitsOwner)).length : 0;

/** An open booking's total is not owed yet. It falls due once the job is completed, or cancelled with a fee. */
export const isPaymentDue = (booking) => !isOpen(booking) && booking.due > 0;

const RANKS = [(booking) => decisionsWaiting(booking) > 0, isUnderWay, isPaymentDue, () => true];
const rankOf = (booking) => RANKS.findIndex((holds) => holds(booking));
const startOf = (booking) => toMillis(booking.slotStart ?? booking.createdAt);

/** What holds up a mechanic comes first, then what is happening now, then debts, then the soonest visit. */
export const byUrgency = (a, b) => rankOf(a) - rankOf(b) || startOf(a) - startOf(b);
