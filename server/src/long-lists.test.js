// Lists that outgrow a page: following `next` must give every row once, in order.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { approvePart, finish } from '../test/money.js';
import { describeOnBoth } from '../test/world.js';
import { joinWaitlist } from './features/cities/waitlist.js';
import { findRow, insertRow } from './platform/database/rows.js';
import { newId } from './platform/ids.js';

const PART = {
  category: 'periodic',
  brand: 'Sample',
  grade: 'oem',
  unit: 'piece',
  warrantyMonths: 0,
  taxCode: '8708',
  taxRate: 18,
  fuels: ['petrol'],
  prices: { hatch: 300_00 },
  active: true,
};

const numbered = (name, length) => Array.from({ length }, (_, index) => `${name} ${String(index).padStart(3, '0')}`);

describeOnBoth('long lists', (world) => {
  async function namesIn(url, owner) {
    const caller = owner ?? (await world.make.defaultAdmin());
    let page = await caller.get(url);
    assert.ok(page.next, `${url} is one page`);
    const items = [...page.items];
    while (page.next) {
      page = await caller.get(`${url}?cursor=${page.next}`);
      items.push(...page.items);
    }
    return items.map(({ name }) => name);
  }

  it('pages the cities for an admin, and still gives a picker all of them', async () => {
    const towns = numbered('Town', 70);
    for (const name of towns) await world.make.city({ name, active: false });
    assert.deepEqual(await namesIn('/admin/cities'), ['Bengaluru', ...towns]);
    const { items, next } = await world.stranger.get('/cities');
    assert.deepEqual([items.length, next], [71, null]);
  });

  it('pages the whole waiting list, most wanted first', async () => {
    const villages = numbered('Village', 130);
    let user;
    for (const [index, name] of villages.entries()) {
      if (index % 10 === 0) user = await world.make.user();
      await joinWaitlist(world.ctx({ user }), name);
    }
    await (await world.make.user()).post('/waitlist', { cityName: villages.at(-1) });
    assert.deepEqual(await namesIn('/admin/waitlist'), [villages.at(-1), ...villages.slice(0, -1)]);
  });

  it('pages and searches the parts price book', async () => {
    const admin = await world.make.defaultAdmin();
    const names = numbered('Filter', 65);
    for (const name of names) await admin.post('/admin/parts', { ...PART, name });
    assert.deepEqual(await namesIn('/admin/parts'), names);
    const { items } = await admin.get('/admin/parts?q=064%20SAMPLE');
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Filter 064'],
    );
  });

  it('pages the mechanics’ cash and proposals, with totals over every page', async () => {
    const admin = await world.make.defaultAdmin();
    const job = await world.make.job({ status: 'in_progress' });
    const { id: itemId } = await approvePart(job);
    await finish(job);
    const { id: paymentId } = await job.mechanic.post('/payments/cash', { bookingId: job.booking.id, method: 'cash' });
    const ctx = world.ctx();
    const [item, payment] = [await findRow(ctx, 'lineItems', itemId), await findRow(ctx, 'payments', paymentId)];
    const names = numbered('Mechanic', 62);
    for (const name of names) {
      const { id } = await world.make.mechanic({ name });
      await insertRow(ctx, 'lineItems', { ...item, id: newId(), choiceId: newId(), proposedBy: id });
      await insertRow(ctx, 'payments', { ...payment, id: newId(), orderRef: name, status: 'success', mechanicId: id });
    }

    assert.deepEqual(await namesIn('/admin/money/collections'), [...names, 'Ravi Kumar']);
    assert.deepEqual(await namesIn('/admin/proposal-rates'), [...names, 'Ravi Kumar']);
    const { items, everyone } = await admin.get(`/admin/proposal-rates?userId=${job.mechanic.id}`);
    assert.deepEqual([items.map(({ name }) => name), everyone.proposed], [['Ravi Kumar'], 63]);
  });

  it('pages the work declined for a car, newest first', async () => {
    const job = await world.make.job({ status: 'in_progress' });
    const ctx = world.ctx();
    const item = await findRow(ctx, 'lineItems', (await approvePart(job)).id);
    const names = numbered('Hose', 65);
    for (const [index, name] of names.entries()) {
      const declined = { name, approval: 'declined', decidedAt: ctx.now - index };
      await insertRow(ctx, 'lineItems', { ...item, ...declined, id: newId(), choiceId: newId() });
    }
    assert.deepEqual(await namesIn(`/cars/${job.owner.car.id}/advice`, job.owner), names);
  });

  it('pages a mechanic’s unpaid jobs, after all of their open ones', async () => {
    const { mechanic, booking } = await world.make.job({ status: 'completed' });
    const ctx = world.ctx();
    const [row, ids] = [await findRow(ctx, 'bookings', booking.id), [booking.id]];
    for (const reference of numbered('UNPAID', 62)) {
      ids.unshift((await insertRow(ctx, 'bookings', { ...row, id: newId(), reference, slotId: null })).id);
    }
    const open = await world.make.job({ mechanic });
    const first = await mechanic.get('/jobs');
    const second = await mechanic.get(`/jobs?cursor=${first.next}`);
    assert.deepEqual(
      [...first.items, ...second.items].map(({ id }) => id),
      [open.booking.id, ...ids],
    );
    assert.deepEqual([first.items.length, second.next], [61, null]);
  });

  it('pages the admins, newest first', async () => {
    const first = await world.make.defaultAdmin();
    const names = numbered('Admin', 35);
    for (const name of names) await world.make.admin({ name });
    assert.deepEqual(await namesIn('/admin/admins'), [...names.toReversed(), first.name]);
  });
});
