import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { callerFor } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { isPostgres, withoutWaitingForDisk } from './dialects.js';
import { findRow, insertRows, pageOf, updateRow } from './rows.js';
import { transact } from './transact.js';

describeOnBoth('the database', (world) => {
  it('reads back flags, JSON, decimals and large numbers as they were written', async () => {
    const details = {
      active: false,
      center: { lat: 12.9715987, lng: 77.5945627 },
      radiusKm: 77.5945627,
      localities: [],
    };
    const city = await world.make.city(details);
    assert.deepEqual(await findRow(world.ctx(), 'cities', city.id), { ...city, ...details });
    assert.equal((await world.make.coupon({ value: 2 ** 40 })).value, 2 ** 40);
  });

  it('keeps its neighbours’ work when one of several simultaneous transactions fails', async () => {
    const cities = await Promise.all([1, 2, 3].map(() => world.make.city({ radiusKm: 1 })));
    const widen = (city, index) =>
      transact(world.ctx(), async (ctx) => {
        await updateRow(ctx, 'cities', city.id, { radiusKm: 2 });
        if (index === 1) throw new Error('Refused');
      });
    await Promise.allSettled(cities.map(widen));

    const after = await Promise.all(cities.map(({ id }) => findRow(world.ctx(), 'cities', id)));
    assert.deepEqual(
      after.map(({ radiusKm }) => radiusKm),
      [2, 1, 2],
    );
  });

  it('shows a write to other readers only once it has committed', async () => {
    const city = await world.make.city({ radiusKm: 1 });
    const radiusSeenOutside = async () => (await findRow(world.ctx(), 'cities', city.id)).radiusKm;
    await transact(world.ctx(), async (ctx) => {
      await updateRow(ctx, 'cities', city.id, { radiusKm: 2 });
      assert.equal(await radiusSeenOutside(), 1);
    });
    assert.equal(await radiusSeenOutside(), 2);
  });

  it('gives each of many simultaneous callers their own account', async () => {
    const users = await Promise.all(Array.from({ length: 40 }, () => world.make.user()));
    const callers = [...users, callerFor(world.app, 'unknown'), users[0]];
    const answers = await Promise.all(callers.map((caller) => caller.try.get('/me')));
    assert.deepEqual(
      answers.map(({ body }) => body.id),
      callers.map(({ id }) => id),
    );
  });

  it('waits for the disk again after a write that did not, even one that failed', async () => {
    const { db } = world;
    const city = await world.make.city();
    const unsynced = (values) =>
      db.updateTable('cities').set(values).where('id', '=', city.id).returning(withoutWaitingForDisk(db)).execute();
    const setting = isPostgres(db) ? sql`show synchronous_commit` : sql`select * from pragma_synchronous`;
    const readSetting = () => transact(world.ctx(), async (ctx) => (await setting.execute(ctx.db)).rows);
    const before = await readSetting();

    await unsynced({ radiusKm: 3 });
    await assert.rejects(unsynced({ radiusKm: null }));
    assert.equal((await findRow(world.ctx(), 'cities', city.id)).radiusKm, 3);
    assert.deepEqual(await readSetting(), before);
  });

  it('undoes a long insert whole, though it paused for other requests', async () => {
    const { id, ...model } = await world.make.coupon();
    const copies = Array.from({ length: 120 }, (_, n) => ({ ...model, id: `${id}-${n}`, code: `BULK${n % 119}` }));
    await assert.rejects(transact(world.ctx(), (ctx) => insertRows(ctx, 'coupons', copies)));
    assert.deepEqual(await world.db.selectFrom('coupons').select('id').where('code', 'like', 'BULK%').execute(), []);
  });

  it('pages through every row once, newest first', async () => {
    const made = await Promise.all(Array.from({ length: 61 }, () => world.make.service({ category: 'ac' })));
    const query = world.db.selectFrom('services').select('id').where('category', '=', 'ac');
    const seen = [];
    for (let cursor; cursor !== null;) {
      const page = await pageOf(query, cursor);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.next;
    }
    assert.deepEqual(seen, made.map(({ id }) => id).reverse());
  });
});
