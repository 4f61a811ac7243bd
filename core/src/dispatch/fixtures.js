// Jobs and mechanics for this folder's tests.
import { HOUR, startOfCityDate } from '../city-time.js';
import { jobTimes } from './day-plan.js';

export const at = (hour) => startOfCityDate('2027-03-10') + hour * HOUR;
export const NOW = at(10);

/** A point that many straight kilometres north of the city's centre. */
const north = (km) => ({ lat: 12.97 + km / 111.195, lng: 77.59 });

/** An Instant job booked now, or with `slot` a job in the window that starts at that hour. */
export function aJob({ slot, km = 0, durationMin = 60, mode = 'doorstep', createdAt = NOW, ...rest } = {}) {
  const timing = slot ? 'slot' : 'instant';
  const times = jobTimes({ timing, mode, createdAt, slotStart: at(slot), slotEnd: at(slot + 2), durationMin });
  return { id: 'job', timing, category: 'periodic', status: 'requested', point: north(km), ...times, ...rest };
}

export function aMechanic(id, { km = 0, seenAt = NOW, ...rest } = {}) {
  const position = { ...north(km), at: seenAt };
  return {
    id,
    verified: true,
    licensedUntil: Infinity,
    onDuty: true,
    skills: ['periodic'],
    position,
    jobs: [],
    jobsDoneToday: 0,
    ...rest,
  };
}
