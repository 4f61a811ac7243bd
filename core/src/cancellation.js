import { isBeforeHandover, lastStepAt } from './booking-status.js';
import { HOUR, MINUTE } from './city-time.js';

export const CANCELLATION_FEE = 99_00;
const FREE_NOTICE = 2 * HOUR;
const LATE_GRACE = 30 * MINUTE;

function operatorFault(booking, now) {
  if (booking.givenBack) return 'given_back';

  const acceptedAt = booking.status === 'requested' ? now : lastStepAt(booking, 'assigned');
  if (booking.timing === 'slot' && acceptedAt >= booking.slotStart) return 'not_accepted';

  const promisedBy = booking.timing === 'slot' ? booking.slotEnd : booking.firstEtaAt;
  const arrivedAt = ['arrived', 'picked_up'].includes(booking.status) ? lastStepAt(booking, 'arrived') : now;
  return promisedBy && arrivedAt >= promisedBy + LATE_GRACE ? 'mechanic_late' : null;
}

/** What cancelling now costs the customer. `waiver` names the operator's fault when that makes it free. */
export function cancellationTerms(booking, now) {
  const isLate =
    booking.timing === 'slot'
      ? booking.slotStart - now <= FREE_NOTICE
      : !['requested', 'assigned'].includes(booking.status);
  const waiver = isLate ? operatorFault(booking, now) : null;
  return { fee: isLate && !waiver ? CANCELLATION_FEE : 0, waiver };
}

/** A booking can be moved while the owner still has the car and cancelling would be free. */
export const isReschedulable = (booking, cancellationFee) => isBeforeHandover(booking) && cancellationFee === 0;
