import { MINUTE, SECOND } from './city-time.js';
import { distanceKm, travelMillis } from './geo.js';

/** Past this age a position says too little about where the mechanic is now. */
const STALE_AFTER = 90 * SECOND;
const NEARBY_KM = 0.15;
const BEYOND_ANY_CITY_KM = 80;
// With no routes and no traffic data one figure would be a false promise, and delays outrun gains.
const QUICKEST = 0.8;
const SLOWEST = 1.3;

export const isStale = (position, now) => !position || now - position.at > STALE_AFTER;

/**
 * How long until the mechanic reaches `destination`, as one of
 * { kind: 'unknown' } (no fresh position), { kind: 'nearby' }, { kind: 'far' } and { kind: 'range', from, to } in minutes.
 */
export function estimateArrival(position, destination, now) {
  if (isStale(position, now)) return { kind: 'unknown' };
  const km = distanceKm(position, destination);
  if (km <= NEARBY_KM) return { kind: 'nearby' };
  if (km > BEYOND_ANY_CITY_KM) return { kind: 'far' };

  const minutes = travelMillis(position, destination) / MINUTE;
  const step = minutes > 15 ? 5 : 1;
  const from = Math.max(1, Math.floor((minutes * QUICKEST) / step) * step);
  return { kind: 'range', from, to: Math.max(from + 1, Math.ceil((minutes * SLOWEST) / step) * step) };
}
