// Lists that outgrow a page: following `next` must give every row once, in order.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBoth } from '../test/world.js';
import { joinWaitlist } from './features/cities/waitlist.js';

const numbered = (name, length) => Array.from({ length }, (_, index) => `${name} ${String(index).padStart(3, '0')}`);

describeOnBoth('long lists', (world) => {
  async function namesIn(url) {
    const admin = await world.make.defaultAdmin();
    let page = await admin.get(url);
    assert.ok(page.next, `${url} is one page`);
    const items = [...page.items];
    while (page.next) {
      page = await admin.get(`${url}?cursor=${page.next}`);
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

  it('pages the admins, newest first', async () => {
    const first = await world.make.defaultAdmin();
    const names = numbered('Admin', 35);
    for (const name of names) await world.make.admin({ name });
    assert.deepEqual(await namesIn('/admin/admins'), [...names.toReversed(), first.name]);
  });
});
