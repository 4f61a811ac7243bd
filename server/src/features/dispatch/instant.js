import { MINUTE } from '@doorstep/core/city-time';
import { isWithinCity } from '@doorstep/core/geo';
import { isInstantHour } from '@doorstep/core/slots';
import { mayWork } from '../mechanics/standing.js';

const POSITION_LIFE = 15 * MINUTE;

export async function instantAvailability(ctx, city) {
  if (!isInstantHour(ctx.now)) return { available: false, reason: 'outside_hours', allBusy: false };
  const onDuty = await ctx.db
    .selectFrom('mechanics')
    .selectAll()
    .where('cityId', '=', city.id)
    .where('onDuty', '=', true)
    .where('locatedAt', '>', ctx.now - POSITION_LIFE)
    .execute();
  const available =
    city.active && onDuty.some((mechanic) => mayWork(mechanic, ctx.now) && isWithinCity(city, mechanic));
  return { available, reason: available ? null : 'no_mechanic', allBusy: false };
}
