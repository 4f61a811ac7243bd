import { DAY } from '@doorstep/core/city-time';
import { transact } from '../../platform/database/transact.js';
import { newId } from '../../platform/ids.js';
import { spendLimit } from '../../platform/rate-limits.js';
import { queueSms } from '../../platform/sms/outbox.js';
import { notify } from '../notices/notices.js';
import { cityKey } from './names.js';

const JOINS = { name: 'waitlist joins', max: 10, window: DAY };
const TOLD_AT_A_TIME = 100;

const untold = (ctx) => ctx.db.selectFrom('cityWaitlist').where('toldAt', 'is', null);

/** Someone who was told once and asks again, after the city has closed, is told again. */
export async function joinWaitlist(ctx, cityName) {
  await spendLimit(ctx, JOINS, ctx.user.id);
  await ctx.db
    .insertInto('cityWaitlist')
    .values({ id: newId(), userId: ctx.user.id, cityName, cityKey: cityKey(cityName), createdAt: ctx.now })
    .onConflict((conflict) => conflict.columns(['cityKey', 'userId']).doUpdateSet({ toldAt: null }))
    .execute();
}

/** The cities that people are waiting for, most wanted first. An entry's id is that of its first request. */
export async function wantedCities(ctx) {
  const [wanted, cities] = await Promise.all([
    untold(ctx)
      .select(({ fn }) => [
        'cityKey',
        fn.min('id').as('id'),
        fn.min('cityName').as('name'),
        fn.countAll().as('waiting'),
      ])
      .groupBy('cityKey')
      .orderBy('waiting', 'desc')
      .orderBy('cityKey')
      .execute(),
    ctx.db.selectFrom('cities').select(['id as cityId', 'name', 'active']).execute(),
  ]);
  const known = new Map(cities.map((city) => [cityKey(city.name), city]));
  // Those who wait for a city that has just opened are about to be told.
  return wanted.map((entry) => ({ ...entry, ...known.get(entry.cityKey) })).filter(({ active }) => !active);
}

/** Tells the next batch of those whose city is open. Marking an entry is what claims it, so each is told once. */
export async function tellWaitlist(ctx) {
  const open = await ctx.db.selectFrom('cities').select('name').where('active', '=', true).execute();
  const names = new Map(open.map(({ name }) => [cityKey(name), name]));
  if (names.size === 0) return;
  const due = await untold(ctx)
    .innerJoin('users', 'users.id', 'userId')
    .select(['cityWaitlist.id', 'cityKey', 'userId', 'phone'])
    .where('cityKey', 'in', [...names.keys()])
    .limit(TOLD_AT_A_TIME)
    .execute();

  for (const { id, cityKey: key, userId, phone } of due) {
    await transact(ctx, async (ctx) => {
      const claimed = await ctx.db
        .updateTable('cityWaitlist')
        .set({ toldAt: ctx.now })
        .where('id', '=', id)
        .where('toldAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
      if (!claimed) return;
      const params = { city: names.get(key) };
      await notify(ctx, userId, 'city_open', params);
      await queueSms(ctx, { phone, template: 'city_open', params });
    });
  }
}
