const PATHS = {
  doorstep: ['requested', 'assigned', 'en_route', 'arrived', 'in_progress', 'completed', 'paid'],
  pickup: ['requested', 'assigned', 'en_route', 'arrived', 'picked_up', 'in_progress', 'dropped', 'completed', 'paid'],
};

export const MODES = Object.keys(PATHS);
export const STATUSES = [...PATHS.pickup, 'cancelled'];

/** Neither cancelled nor completed. */
export const OPEN_STATUSES = ['requested', 'assigned', 'en_route', 'arrived', 'picked_up', 'in_progress', 'dropped'];
/** The mechanic is travelling to the job or working on it. */
export const UNDER_WAY_STATUSES = ['en_route', 'arrived', 'picked_up', 'in_progress', 'dropped'];
export const ON_SITE_STATUSES = ['arrived', 'picked_up', 'in_progress', 'dropped'];
export const FINISHED_STATUSES = ['completed', 'paid'];
const BEFORE_HANDOVER = ['requested', 'assigned', 'en_route', 'arrived'];

export const statusPath = (mode) => PATHS[mode];

/** The step at which the mechanic takes the car, with the owner's code. */
export const handoverStatus = (mode) => (mode === 'pickup' ? 'picked_up' : 'in_progress');

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);
export const isFinished = ({ status }) => FINISHED_STATUSES.includes(status);
export const isOnSite = ({ status }) => ON_SITE_STATUSES.includes(status);
export const isBeforeHandover = ({ status }) => BEFORE_HANDOVER.includes(status);
export const isCancellable = (booking) => isBeforeHandover(booking) || booking.status === 'picked_up';

/** The job is open, or its car is still away. For this long its mechanic has the address, and either side may call. */
export const isOngoing = (booking) => isOpen(booking) || booking.returnPending === true;

/** The mechanic is busy and tracked. A car picked up and then cancelled counts until it is back. */
export const isUnderWay = (booking) => UNDER_WAY_STATUSES.includes(booking.status) || booking.returnPending === true;

/** The one step that the assigned mechanic may take next, or null. */
export function nextMechanicStatus(booking) {
  if (!isOpen(booking) || booking.status === 'requested') return null;
  const path = PATHS[booking.mode];
  return path[path.indexOf(booking.status) + 1];
}

/** When the booking last entered a status, or undefined. */
export const lastStepAt = (booking, name) => booking.steps.findLast((step) => step.name === name)?.at;

/** Wrong handover codes before it locks. */
export const HANDOVER_TRIES = 5;
