import { isOpen, isUnderWay } from '@doorstep/core/booking-status';
import { toMillis } from '@doorstep/core/city-time';
import { awaitsOwner } from '@doorstep/core/items';

export const waitingItems = (booking) => (isOpen(booking) ? booking.items.filter(awaitsOwner) : []);

/** An open booking's total is not owed yet. It falls due once the job is completed, or cancelled with a fee. */
export const isPaymentDue = (booking) => !isOpen(booking) && booking.due > 0;

const RANKS = [(booking) => waitingItems(booking).length > 0, isUnderWay, isPaymentDue, () => true];
const rankOf = (booking) => RANKS.findIndex((holds) => holds(booking));
const startOf = (booking) => toMillis(booking.slotStart ?? booking.createdAt);

/** What holds up a mechanic comes first, then what is happening now, then debts, then the soonest visit. */
export const byUrgency = (a, b) => rankOf(a) - rankOf(b) || startOf(a) - startOf(b);
