import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { describeOnBoth, openWorld } from '../../../test/world.js';
import { findRow, updateRow } from '../database/rows.js';
import { copyRows } from './copy-rows.js';

describeOnBoth('copying a database', (world) => {
  it('takes rows in any order, refuses a missing parent whole, and goes on checking references', async (test) => {
    const source = await openWorld();
    test.after(source.close);
    const { id, car } = await source.make.owner();
    await copyRows(source.db, world.db);

    await sql`pragma foreign_keys = off`.execute(source.db);
    await updateRow(source.ctx(), 'cars', car.id, { ownerId: 'no one' });
    await assert.rejects(copyRows(source.db, world.db), /missing row of users|foreign key/);

    await assert.rejects(updateRow(world.ctx(), 'cars', car.id, { ownerId: 'no one' }), /foreign key/i);
    assert.equal((await findRow(world.ctx(), 'cars', car.id)).ownerId, id);
  });
});
