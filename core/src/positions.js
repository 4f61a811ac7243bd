// A fix is { lat, lng, at }, with `at` in epoch milliseconds by the clock of the phone that took it.
import { HOUR, MINUTE, SECOND } from './city-time.js';
import { distanceKm } from './geo.js';

export const TRACK_POLL = 5 * SECOND;
export const DUTY_REPORT_GAP = 3 * MINUTE;
const MOVING_REPORT_GAP = 5 * SECOND;
const RESTING_REPORT_GAP = 10 * SECOND;
const MOVEMENT_KM = 0.015;

const TOP_SPEED_KMH = 120;
const GPS_SCATTER_KM = 0.05;
const CLOCK_TOLERANCE = 30 * SECOND;
const NETWORK_JITTER = 3 * SECOND;

/** Rounds to a grid of about a kilometre: all that dispatch needs, and all that leaves the phone between jobs. */
export const coarsen = ({ lat, lng }) => ({ lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 });

/** Whether a phone on a job should post `point` now, given the last one that it sent. */
export function isReportDue(sent, point, now) {
  if (!sent) return true;
  const waited = Math.abs(now - sent.at);
  return waited >= (distanceKm(sent, point) >= MOVEMENT_KM ? MOVING_REPORT_GAP : RESTING_REPORT_GAP);
}

export const isClockRight = (phoneAt, now) => Math.abs(now - phoneAt) <= CLOCK_TOLERANCE;

// Stamps that advance in step with our own clock are being taken live, whatever they read. A late batch does not.
function ticksInStep(heard, phoneAt, now) {
  const elapsed = now - heard.receivedAt;
  return Math.abs(phoneAt - heard.phoneAt - elapsed) < Math.min(elapsed / 2, NETWORK_JITTER);
}

/**
 * When, by the server's clock, a fix was taken; or null if it is older than the one on show.
 * `shown` is that one's { at, phoneAt }, and `heard` the { phoneAt, receivedAt } of the last post, shown or not.
 */
export function placeFix({ shown, heard }, phoneAt, now) {
  if (!shown) return Math.min(phoneAt, now);
  const isNewer = phoneAt > shown.phoneAt;
  const wasAhead = shown.phoneAt > now + CLOCK_TOLERANCE;
  if (isClockRight(phoneAt, now)) return isNewer || wasAhead ? Math.max(shown.at, Math.min(phoneAt, now)) : null;
  if (ticksInStep(heard, phoneAt, now)) return now;
  return isNewer ? Math.max(shown.at, Math.min(phoneAt, now)) : null;
}

const isReachable = (from, to) =>
  distanceKm(from, to) <= GPS_SCATTER_KM + (TOP_SPEED_KMH * Math.abs(to.at - from.at)) / HOUR;

/**
 * Folds one reading into the marker's { shown, doubted }. A fix that no vehicle could have reached is held back for
 * one reading: a GPS jump is gone by then, and a real move is still there.
 */
export function steadyMarker({ shown, doubted } = {}, fix) {
  if (!shown) return { shown: fix };
  if (fix.at < shown.at) return { shown, doubted };
  const isBelieved = isReachable(shown, fix) || (doubted && distanceKm(doubted, fix) < distanceKm(shown, fix));
  return isBelieved ? { shown: fix } : { shown, doubted: fix };
}
