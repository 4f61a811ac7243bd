import assert from 'node:assert/strict';
import { afterEach, before, test } from 'node:test';
import { MAX_ITEMS, MAX_VERSIONS } from '@doorstep/core/items';
import { assertRefused } from '../../../test/caller.js';
import { uploadAs } from '../../../test/pictures.js';
import { bookPart, stockBrakes } from '../../../test/price-book.js';
import { describeOnBoth } from '../../../test/world.js';
import { updateRow } from '../../platform/database/rows.js';
import { audit } from '../integrity/audit.js';

const PADS = { kind: 'part', name: 'Brake pad', price: 800_00 };
const APPROVE = { approval: 'approved', version: 1 };
const RACES = 6;

describeOnBoth('proposing and deciding', (world) => {
  let book;
  before(async () => void (book = await stockBrakes(world)));
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

  async function startJob(details) {
    const job = await world.make.job({ status: 'in_progress', ...details });
    const url = `/bookings/${job.booking.id}`;
    return {
      ...job,
      url,
      propose: (item = PADS) => job.mechanic.post(`${url}/items`, item),
      tryToPropose: (item) => job.mechanic.try.post(`${url}/items`, { ...PADS, ...item }),
      complete: () => job.mechanic.try.patch(`${url}/status`, { status: 'completed' }),
      total: async () => (await job.owner.get(url)).total,
      notices: async (user) => (await user.get('/notices')).items.map((notice) => notice.text),
    };
  }

  test('an item joins the total only when its owner approves it, and each side is told', async () => {
    const { owner, mechanic, propose, total, notices } = await startJob();
    const item = await propose();
    assert.deepEqual([item.approval, item.version, await total()], ['pending', 1, 1500_00]);
    assert.equal((await notices(owner))[0], 'Your approval is needed: Brake pad, ₹800.');

    await owner.patch(`/items/${item.id}`, APPROVE);
    assert.equal(await total(), 2300_00);
    assert.equal((await notices(mechanic))[0], 'The owner approved Brake pad at ₹800.');
  });

  test('a decision is final, and the price with it', async () => {
    const { owner, mechanic, propose, total } = await startJob();
    for (const approval of ['approved', 'declined']) {
      const url = `/items/${(await propose()).id}`;
      await owner.patch(url, { approval, version: 1, price: 1 });
      await assertRefused(owner.try.patch(url, APPROVE), 409, 'item_decided');
      await assertRefused(owner.try.patch(url, { approval: 'declined', version: 1 }), 409, 'item_decided');
      await assertRefused(mechanic.try.patch(url, { price: 900_00, version: 1 }), 409, 'item_decided');
      await assertRefused(mechanic.try.patch(url, { approval: 'withdrawn', version: 1 }), 409, 'item_decided');
    }
    assert.equal(await total(), 2300_00);
  });

  test('neither a mechanic, an admin nor another customer can decide an item', async () => {
    const { owner, mechanic, admin, url: bookingUrl, propose, total } = await startJob();
    const url = `/items/${(await propose()).id}`;
    const outsiders = [await world.make.owner(), await world.make.mechanic()];
    for (const approval of ['approved', 'declined']) {
      const attempt = (user) => user.try.patch(url, { approval, version: 1 });
      for (const user of [mechanic, admin]) await assertRefused(attempt(user), 403, 'wrong_role');
      for (const user of outsiders) await assertRefused(attempt(user), 404, 'not_found');
    }
    for (const user of [owner, admin]) {
      await assertRefused(user.try.patch(url, { price: 1, version: 1 }), 403, 'wrong_role');
      await assertRefused(user.try.post(`${bookingUrl}/items`, PADS), 403, 'wrong_role');
    }
    assert.equal(await total(), 1500_00);
  });

  test('a revision keeps what it does not name, shows the old terms and needs a fresh decision', async () => {
    const { owner, mechanic, propose, total } = await startJob();
    const url = `/items/${(await propose({ ...PADS, reason: 'Worn to 2 mm', urgency: 'safety' })).id}`;
    assert.equal((await mechanic.patch(url, { price: 800_00, version: 1 })).version, 1);

    const { version, earlierVersions, reason, urgency } = await mechanic.patch(url, { price: 1200_00, version: 1 });
    assert.deepEqual([version, earlierVersions[0].price, reason, urgency], [2, 800_00, 'Worn to 2 mm', 'safety']);
    await assertRefused(owner.try.patch(url, APPROVE), 409, 'item_changed');
    await owner.patch(url, { approval: 'approved', version: 2 });
    assert.equal(await total(), 2700_00);
  });

  test('a book part takes its details from the book, and a higher price needs a reason', async () => {
    const { mechanic, propose, tryToPropose } = await startJob();
    const dear = bookPart(book.fluid, { name: 'Anything', quantity: 1.5, price: 715_00 });
    const error = await assertRefused(tryToPropose(dear), 422, 'price_reason_required', 'priceReason');
    assert.match(error.message, /₹40 above/);

    const item = await propose({ ...dear, priceReason: 'Bought locally' });
    assert.deepEqual([item.name, item.brand, item.listUnitPrice], ['Brake fluid', 'Castrol', 450_00]);
    const url = `/items/${item.id}`;
    assert.equal((await mechanic.patch(url, { price: 675_00, version: 1 })).priceReason, null);
    await assertRefused(mechanic.try.patch(url, { quantity: 1, version: 2 }), 422, 'price_reason_required');

    const suv = await startJob({ owner: await world.make.owner({ car: { carClass: 'suv' } }) });
    await assertRefused(suv.tryToPropose(bookPart(book.pads)), 422, 'part_not_for_car', 'partId');
  });

  test('estimates block Complete until they are confirmed and decided, or withdrawn', async () => {
    const { owner, mechanic, booking, complete, total } = await startJob({ serviceId: book.service.id });
    const [pads, fluid] = booking.items;
    assert.deepEqual([pads.askedAt, pads.proposedBy, booking.total], [null, null, 1500_00]);

    const confirmed = await mechanic.patch(`/items/${pads.id}`, { version: 1 });
    assert.deepEqual([confirmed.version, confirmed.proposedBy], [1, mechanic.id]);
    await owner.patch(`/items/${pads.id}`, APPROVE);
    await assertRefused(complete(), 409, 'items_pending');

    await mechanic.patch(`/items/${fluid.id}`, { approval: 'withdrawn', version: 1 });
    await assertRefused(owner.try.patch(`/items/${fluid.id}`, APPROVE), 409, 'item_changed');
    assert.deepEqual([(await complete()).status, await total()], [200, 2300_00]);
  });

  test('an approved item that is not fitted leaves the total, until the job is completed', async () => {
    const { owner, mechanic, propose, complete, total } = await startJob();
    const [unfitted, fitted] = [await propose(), await propose()];
    await assertRefused(mechanic.try.post(`/items/${unfitted.id}/not-fitted`), 409, 'item_not_approved');
    for (const { id } of [unfitted, fitted]) await owner.patch(`/items/${id}`, APPROVE);

    const marked = await mechanic.post(`/items/${unfitted.id}/not-fitted`, { reason: 'Wrong size' });
    assert.deepEqual([marked.approval, marked.notFitted, await total()], ['approved', true, 2300_00]);
    await complete();
    await assertRefused(mechanic.try.post(`/items/${fitted.id}/not-fitted`), 409, 'items_closed');
  });

  test('items are proposed only from arrival until completion, and not by a suspended mechanic', async () => {
    for (const status of ['en_route', 'completed']) {
      await assertRefused((await startJob({ status })).tryToPropose(), 409, 'items_closed');
    }
    const { mechanic, propose, tryToPropose } = await startJob({ status: 'arrived' });
    const item = await propose();
    await updateRow(world.ctx(), 'mechanics', mechanic.id, { suspended: true });
    assert.equal((await tryToPropose()).code, 'mechanic_not_verified');
    await mechanic.patch(`/items/${item.id}`, { approval: 'withdrawn', version: 1 });
  });

  test('bad terms are refused by field', async () => {
    const { owner, tryToPropose } = await startJob();
    const othersItem = await (await startJob()).propose();
    for (const [terms, code] of [
      [{ price: -1 }, 'amount_negative'],
      [{ price: 800.5 }, 'amount_fractional'],
      [{ price: 5_00_000_01 }, 'amount_too_high'],
      [{ price: '800' }, 'invalid'],
      [{ name: '  ' }, 'required'],
      [{ name: '\u200b' }, 'required'],
      [{ quantity: 0 }, 'too_low'],
      [{ urgency: 'now' }, 'not_an_option'],
    ]) {
      await assertRefused(tryToPropose(terms), 422, code, Object.keys(terms)[0]);
    }
    await assertRefused(tryToPropose({ photoIds: [await uploadAs(owner)] }), 404, 'not_found');
    await assertRefused(tryToPropose({ alternativeTo: othersItem.id }), 404, 'not_found');
    assert.equal((await tryToPropose({ price: 5_00_000_00 })).status, 200);
  });

  test('a 51st item and an 11th version are refused', async () => {
    const { mechanic, tryToPropose } = await startJob();
    const attempts = await Promise.all(Array.from({ length: MAX_ITEMS + 1 }, () => tryToPropose()));
    assert.deepEqual(attempts.map(({ code }) => code).filter(Boolean), ['too_many_items']);

    const { id } = attempts.find(({ code }) => !code).body;
    const revise = (version) => mechanic.try.patch(`/items/${id}`, { price: version, version });
    for (let version = 1; version < MAX_VERSIONS; version += 1) assert.equal((await revise(version)).status, 200);
    await assertRefused(revise(MAX_VERSIONS), 422, 'too_many_versions');
  });

  // Which side is sent first alternates, and the database decides the rest.
  const race = async (round, first, second) =>
    round % 2 ? Promise.all([first(), second()]) : (await Promise.all([second(), first()])).reverse();

  test('race: approving ₹800 against revising it to ₹1,200 never bills ₹1,200', async () => {
    const { owner, mechanic, propose, total } = await startJob();
    let expected = 1500_00;
    for (let round = 0; round < RACES; round += 1) {
      const url = `/items/${(await propose()).id}`;
      const [approval, revision] = await race(
        round,
        () => owner.try.patch(url, APPROVE),
        () => mechanic.try.patch(url, { price: 1200_00, version: 1 }),
      );
      const isApproved = approval.status === 200;
      assert.deepEqual(
        [approval.code, revision.code],
        isApproved ? [undefined, 'item_decided'] : ['item_changed', undefined],
      );
      expected += isApproved ? 800_00 : 0;
      assert.equal(await total(), expected);
    }
  });

  test('race: adding an item against Complete blocks one of them', async () => {
    for (let round = 0; round < RACES; round += 1) {
      const { tryToPropose, complete } = await startJob();
      const [added, completed] = await race(round, tryToPropose, complete);
      assert.deepEqual(
        [added.code, completed.code],
        added.code ? ['items_closed', undefined] : [undefined, 'items_pending'],
      );
    }
  });

  test('race: two phones approve different alternatives, and one is billed', async () => {
    const { owner, propose, total } = await startJob();
    let expected = 1500_00;
    for (let round = 0; round < RACES; round += 1) {
      const cheap = await propose(bookPart(book.pads));
      const dear = await propose(bookPart(book.oemPads, { alternativeTo: cheap.id }));
      const answers = await race(
        round,
        ...[cheap, dear].map((item) => () => owner.try.patch(`/items/${item.id}`, APPROVE)),
      );
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
      expected += answers.find(({ status }) => status === 200).body.price;
      assert.equal(await total(), expected);
    }
  });
});
