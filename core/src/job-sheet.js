// What the mechanic writes down about the car, beside the items.

/** The fuel gauge, or an EV's charge, in percent. */
export const FUEL_LEVELS = [0, 25, 50, 75, 100];

export const inclusionsLeft = ({ checklist }) => checklist.filter((line) => !line.doneAt);

/** The checklist can be ticked from the start of work until the job is completed. */
export const isBeingWorkedOn = ({ status }) => ['in_progress', 'dropped'].includes(status);

/** Kilometres driven while the car was away, or null unless both readings were taken and agree. */
export function kilometresAway({ atHandover, atReturn }) {
  if (atHandover?.odometerKm == null || atReturn?.odometerKm == null) return null;
  const driven = atReturn.odometerKm - atHandover.odometerKm;
  return driven < 0 ? null : driven;
}

const UNLIKELY_JUMP_KM = 50_000;

/** `lower`, `jump` or null: a reading that may be a typing slip. It is pointed out, and never refused. */
export function readingDoubt(km, lastKm) {
  if (km === null || lastKm === null) return null;
  if (km < lastKm) return 'lower';
  return km - lastKm > UNLIKELY_JUMP_KM ? 'jump' : null;
}
