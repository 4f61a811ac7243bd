import { HANDOVER_TRIES, handoverStatus, nextMechanicStatus } from '@doorstep/core/booking-status';
import { HOUR, toMillis } from '@doorstep/core/city-time';
import { awaitsOwner, choicesIn, isEstimate } from '@doorstep/core/items';

const EARLY = 2 * HOUR;

/** The mechanic's next step: a status, `return` for a car that is still to go back, or null. */
export const nextStepOf = (booking) => (booking.returnPending ? 'return' : nextMechanicStatus(booking));

export const isHandover = (booking, step) => step === handoverStatus(booking.mode);

export const isFarTooEarly = ({ slotStart }, now) => Boolean(slotStart) && toMillis(slotStart) - now > EARLY;

/** Why the step can't be taken now, as `{ reason, count? }`, or null. The server refuses it for the same reasons. */
export function blockOn(booking, step) {
  if (step === 'return' && booking.atReturn) return { reason: 'returnUnconfirmed' };
  if (isHandover(booking, step) && !booking.handoverWaived && booking.handoverTries >= HANDOVER_TRIES) {
    return { reason: 'codeLocked' };
  }
  if (step !== 'completed') return null;
  const estimates = booking.items.filter(isEstimate).length;
  if (estimates > 0) return { reason: 'estimates', count: estimates };
  const waiting = choicesIn(booking.items.filter(awaitsOwner)).length;
  return waiting > 0 ? { reason: 'waiting', count: waiting } : null;
}
