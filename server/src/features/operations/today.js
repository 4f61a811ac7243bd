import { FINISHED_STATUSES, UNDER_WAY_STATUSES } from '@doorstep/core/booking-status';
import { DAY, startOfCityDay } from '@doorstep/core/city-time';
import { sum } from '@doorstep/core/money';
import * as z from 'zod';
import { allCities } from '../cities/cities.js';

const STAGES = {
  waiting: ['requested'],
  assigned: ['assigned'],
  underWay: UNDER_WAY_STATUSES,
  finished: FINISHED_STATUSES,
  cancelled: ['cancelled'],
};

const count = z.int();

export const todayAnswer = z.object({
  cities: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      ...Object.fromEntries(Object.keys(STAGES).map((stage) => [stage, count])),
      billed: z.int(),
      onDuty: count,
    }),
  ),
});

/** Today's jobs are those with a slot today, and Instant ones booked today. */
export async function figuresToday(ctx) {
  const midnight = startOfCityDay(ctx.now);
  const today = (where, column) => where.between(column, midnight, midnight + DAY - 1);
  const counted = ({ fn }) => fn.countAll().as('count');
  const [cities, jobs, onDuty] = await Promise.all([
    allCities(ctx),
    ctx.db
      .selectFrom('bookings')
      .select((row) => [
        'cityId',
        'status',
        counted(row),
        row.fn.sum(row('total', '-', row.ref('credit'))).as('billed'),
      ])
      .where((where) =>
        where.or([today(where, 'slotStart'), where.and([where('slotStart', 'is', null), today(where, 'createdAt')])]),
      )
      .groupBy(['cityId', 'status'])
      .execute(),
    ctx.db
      .selectFrom('mechanics')
      .select(['cityId', counted])
      .where('onDuty', '=', true)
      .where((where) => where('licenceExpiresAt', 'is', null).or('licenceExpiresAt', '>=', midnight))
      .groupBy('cityId')
      .execute(),
  ]);

  function figuresOf({ id, name }) {
    const total = (statuses, figure) =>
      sum(jobs.filter((row) => row.cityId === id && statuses.includes(row.status)).map((row) => Number(row[figure])));
    return {
      id,
      name,
      ...Object.fromEntries(Object.entries(STAGES).map(([stage, statuses]) => [stage, total(statuses, 'count')])),
      billed: total(FINISHED_STATUSES, 'billed'),
      onDuty: onDuty.find(({ cityId }) => cityId === id)?.count ?? 0,
    };
  }

  const shown = cities.filter(({ id, active }) => active || jobs.some(({ cityId }) => cityId === id));
  return { cities: shown.map(figuresOf) };
}
