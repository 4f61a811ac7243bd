// Readings are never edited or removed. A correction is a later entry that outranks those it contradicts.
import { cityDate, DAY } from './city-time.js';

export const SERVICE_INTERVAL = { km: 10_000, days: 365 };
const SOON = { km: 1_000, days: 30 };

/** Earlier readings that are higher than this one, and later ones that are lower. */
export const contradictedBy = (reading, readings) =>
  readings.filter((other) => (other.recordedAt <= reading.recordedAt ? other.km > reading.km : other.km < reading.km));

/**
 * When the next periodic service falls due: a year or 10,000 km after the last, whichever comes first.
 * `last.km` is null when the car's reading at that service is unknown.
 */
export function nextServiceDue({ last, odometerKm, now }) {
  const dueAt = last.at + SERVICE_INTERVAL.days * DAY;
  const dueKm = last.km === null ? null : last.km + SERVICE_INTERVAL.km;
  const daysLeft = (Date.parse(cityDate(dueAt)) - Date.parse(cityDate(now))) / DAY;
  const kmLeft = dueKm === null ? Infinity : dueKm - odometerKm;
  if (daysLeft <= 0 || kmLeft <= 0) return { dueAt, dueKm, state: 'due' };
  return { dueAt, dueKm, state: daysLeft <= SOON.days || kmLeft <= SOON.km ? 'soon' : 'ok' };
}

const grouped = new Intl.NumberFormat('en-IN');

/** 450000 → 4,50,000 */
export const formatKilometres = (km) => grouped.format(km);
