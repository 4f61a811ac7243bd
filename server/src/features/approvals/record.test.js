import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DAY, MINUTE } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { uploadAs } from '../../../test/pictures.js';
import { bookPart, stockBrakes } from '../../../test/price-book.js';
import { describeOnBoth } from '../../../test/world.js';
import { queuedSms } from '../../platform/sms/outbox.js';
import { overdueApprovals, remindOwners } from './waiting.js';

const FLUSH = { kind: 'extra', name: 'Radiator flush', price: 600_00 };

describeOnBoth('the record of items', (world) => {
  let book;
  before(async () => void (book = await stockBrakes(world)));

  async function startJob(details) {
    const job = await world.make.job({ status: 'in_progress', ...details });
    const url = `/bookings/${job.booking.id}`;
    const propose = (item) => job.mechanic.post(`${url}/items`, item);
    const decide = ({ id, version }, approval) => job.owner.patch(`/items/${id}`, { approval, version });
    return {
      ...job,
      url,
      propose,
      decide,
      settle: async (item, approval) => decide(await propose(item), approval),
      complete: () => job.mechanic.patch(`${url}/status`, { status: 'completed' }),
      advice: async () => (await job.owner.get(`/cars/${job.owner.car.id}/advice`)).items,
    };
  }

  test('an item keeps each version, and who did what and when', async () => {
    const { owner, mechanic, admin, booking, decide } = await startJob({ serviceId: book.service.id });
    const url = `/items/${booking.items[0].id}`;
    const photoIds = [await uploadAs(mechanic)];
    world.clock.advance(MINUTE);
    await decide(await mechanic.patch(url, { price: 750_00, photoIds, version: 1 }), 'approved');
    world.clock.advance(MINUTE);
    await mechanic.post(`${url}/not-fitted`, { reason: 'Wrong size' });

    const { items } = await owner.get(`${url}/history`);
    assert.deepEqual(
      items.map(({ action, byName, version, terms, at }) => [action, byName, version, terms.price, at.slice(11, 16)]),
      [
        ['estimated', null, 1, 800_00, '03:00'],
        ['revised', 'Ravi Kumar', 2, 750_00, '03:01'],
        ['approved', 'Asha Rao', 2, 750_00, '03:01'],
        ['not_fitted', 'Ravi Kumar', 2, 750_00, '03:02'],
      ],
    );
    assert.deepEqual([items[2].terms.photoIds, items[3].note], [photoIds, 'Wrong size']);
    await owner.get(`/uploads/${photoIds[0]}`);
    assert.deepEqual((await admin.get(`${url}/history`)).items, items);
    await assertRefused((await world.make.owner()).try.get(`${url}/history`), 404, 'not_found');
  });

  test('a proposal says when the part was last fitted to this car, in whichever make', async () => {
    const first = await startJob();
    await first.settle(bookPart(book.pads), 'approved');
    await first.settle(bookPart(book.disc), 'declined');
    await first.mechanic.post(`/items/${(await first.settle(bookPart(book.fluid), 'approved')).id}/not-fitted`);
    await first.complete();

    world.clock.advance(20 * DAY);
    const { booking, propose } = await startJob({ owner: first.owner, serviceId: book.service.id });
    const fitted = { at: '2030-01-09T03:00:00.000Z', price: 800_00, warrantyUntil: '2030-07-09T18:29:59.999Z' };
    assert.deepEqual(
      booking.items.map((item) => item.lastFitted),
      [fitted, null],
    );
    assert.deepEqual((await propose(bookPart(book.oemPads))).lastFitted, fitted);
    assert.deepEqual((await propose({ kind: 'part', name: 'BRAKE  pad', price: 1 })).lastFitted, fitted);
    assert.equal((await propose(bookPart(book.disc))).lastFitted, null);
    assert.equal((await (await startJob()).propose(bookPart(book.pads))).lastFitted, null);
  });

  test('five minutes of silence send one SMS, fifteen reach the board, and nothing is ever approved', async () => {
    const { owner, booking, url, propose, decide } = await startJob({ serviceId: book.service.id });
    async function after(millis) {
      world.clock.advance(millis);
      await Promise.all([remindOwners(world.ctx()), remindOwners(world.ctx())]);
      const overdue = await overdueApprovals(world.ctx()).where('bookings.id', '=', booking.id).execute();
      return [(await queuedSms(world.ctx(), owner.phone)).length, overdue.length];
    }

    assert.deepEqual(await after(20 * MINUTE), [0, 0], 'no mechanic has asked about an estimate');
    const items = [await propose(FLUSH)];
    assert.deepEqual(await after(5 * MINUTE - 1), [0, 0]);
    items.push(await propose(bookPart(book.disc)));
    assert.deepEqual(await after(1), [1, 0]);
    assert.match((await queuedSms(world.ctx(), owner.phone))[0].text, new RegExp(`${booking.reference}: 2 item`));
    assert.deepEqual(await after(10 * MINUTE - 1), [1, 0]);
    assert.deepEqual(await after(1), [1, 1]);
    assert.equal((await owner.get(url)).total, 1500_00);

    for (const item of items) await decide(item, 'declined');
    assert.deepEqual(await after(MINUTE), [1, 0]);
  });

  test('declined work stays on the car as advice, until it is done or dismissed', async () => {
    const first = await startJob();
    const { owner, advice } = first;
    await first.settle(bookPart(book.pads, { reason: 'Worn to 2 mm' }), 'declined');
    world.clock.advance(MINUTE);
    const flush = await first.settle(FLUSH, 'declined');
    const passedOver = await first.propose(bookPart(book.disc));
    const taken = await first.propose({ ...FLUSH, name: 'Skim the discs', alternativeTo: passedOver.id });
    await first.decide(passedOver, 'declined');
    await first.decide(taken, 'approved');
    await first.complete();
    assert.deepEqual(
      (await advice()).map(({ name, reason, serviceId }) => [name, reason, serviceId]),
      [
        ['Radiator flush', null, null],
        ['Brake pad', 'Worn to 2 mm', book.service.id],
      ],
    );

    const stranger = await world.make.owner();
    await assertRefused(stranger.try.get(`/cars/${owner.car.id}/advice`), 404, 'not_found');
    await assertRefused(stranger.try.post(`/items/${flush.id}/dismiss-advice`), 404, 'not_found');
    await owner.post(`/items/${flush.id}/dismiss-advice`);
    const second = await startJob({ owner });
    await second.settle(bookPart(book.oemPads), 'approved');
    assert.equal((await advice()).length, 1, 'approved is not yet fitted');
    await second.complete();
    assert.deepEqual(await advice(), []);
  });

  test('admins see each mechanic’s above-book prices and declined proposals, over their latest 50', async () => {
    const { admin, mechanic, propose, decide, settle, complete } = await startJob();
    await settle(bookPart(book.disc, { price: 2700_00, priceReason: 'Express delivery' }), 'declined');
    await settle(bookPart(book.fluid, { priceReason: 'Not above the book' }), 'approved');
    const clip = await propose({ kind: 'part', name: 'Clip', price: 20_00 });
    const cheap = await propose(bookPart(book.pads));
    const dear = await propose(bookPart(book.oemPads, { alternativeTo: cheap.id }));
    await decide(dear, 'declined');
    await decide(cheap, 'approved');

    const rates = async () => (await admin.get('/admin/proposal-rates')).items.find(({ id }) => id === mechanic.id);
    const counts = { proposed: 5, parts: 5, fromBook: 4, offBook: 1, aboveBook: 1, answered: 3, declined: 1 };
    assert.deepEqual(await rates(), { id: mechanic.id, name: 'Ravi Kumar', ...counts });

    await decide(clip, 'approved');
    await complete();
    const next = await startJob({ mechanic });
    for (let count = 0; count < 46; count += 1) await next.propose(FLUSH);
    const { proposed, aboveBook } = await rates();
    assert.deepEqual({ proposed, aboveBook }, { proposed: 50, aboveBook: 0 });
  });
});
