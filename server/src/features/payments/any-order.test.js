// Plays seeded, random runs of events against the server and against a plain model of the rules, and compares the two
// after every event. The model shares no arithmetic with the server.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { statusPath } from '@doorstep/core/booking-status';
import fc from 'fast-check';
import {
  approvePart,
  newBankReference,
  noticeFor,
  openForBusiness,
  sendNotice,
  WITH_BANK,
} from '../../../test/money.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 12);
const PATH = statusPath('doorstep');
const START_BALANCE = 400_00;

const owed = (model) => Math.max(0, (model.status === 'cancelled' ? model.fee : model.total) - model.credit);
const kept = (model) => model.received - model.refunded;
const due = (model) => owed(model) - kept(model);
const isAt = (model, ...statuses) => statuses.includes(model.status);
const oneOf = (list, pick) => list[pick % list.length];
const someOf = (limit, pick) => (pick % 3 === 0 ? limit : 1 + (pick % limit));

const adminPost = ({ admin, url }, action, amount) =>
  admin.post(`/admin${url}/${action}`, { amount, reason: 'Agreed' });

// Each event says when it `applies`, then does itself to the server (`job`) and to the `model`. `pick` is its dice.
const EVENTS = {
  step: {
    weight: 4,
    applies: (model) => isAt(model, 'en_route', 'arrived', 'in_progress'),
    async run(model, { mechanic, url, booking }) {
      model.status = PATH[PATH.indexOf(model.status) + 1];
      await mechanic.patch(`${url}/status`, { status: model.status, handoverCode: booking.handoverCode });
    },
  },
  approve: {
    weight: 3,
    applies: (model) => isAt(model, 'arrived', 'in_progress'),
    async run(model, job, pick) {
      const price = 100 + (pick % 200_000);
      model.parts.push(await approvePart(job, { price, name: `Part ${pick}` }));
      model.total += price;
    },
  },
  notFitted: {
    weight: 3,
    applies: (model) => isAt(model, 'arrived', 'in_progress') && model.parts.length > 0,
    async run(model, { mechanic }) {
      const { id, price } = model.parts.pop();
      await mechanic.post(`/items/${id}/not-fitted`, {});
      model.total -= price;
    },
  },
  order: {
    weight: 3,
    applies: (model) => due(model) > 0,
    async run(model, { owner, booking }, pick) {
      const order = await owner.post('/payments', { bookingId: booking.id, retry: pick % 2 === 0 });
      assert.equal(order.amount, due(model));
      model.orders.push(order);
    },
  },
  bankSuccess: {
    weight: 2,
    applies: (model) => model.orders.length > 0,
    async run(model, { world }, pick) {
      const notice = noticeFor(oneOf(model.orders, pick));
      await sendNotice(world, notice);
      model.notices.push(notice);
      model.received += notice.amount;
    },
  },
  bankFailure: {
    applies: (model) => model.orders.length > 0,
    run: (model, { world }, pick) => sendNotice(world, noticeFor(oneOf(model.orders, pick), { outcome: 'failed' })),
  },
  bankWrongAmount: {
    applies: (model) => model.orders.length > 0,
    async run(model, { world }, pick) {
      const order = oneOf(model.orders, pick);
      const notice = noticeFor(order, { amount: order.amount + 1 + (pick % 500) });
      await sendNotice(world, notice);
      model.notices.push(notice);
    },
  },
  bankRepeat: {
    applies: (model) => model.notices.length > 0,
    run: (model, { world }, pick) => sendNotice(world, oneOf(model.notices, pick)),
  },
  match: {
    applies: (model) => model.orders.length > 0,
    async run(model, { admin }, pick) {
      const order = oneOf(model.orders, pick);
      const [amount, bankReference] = [someOf(order.amount, pick), newBankReference()];
      await admin.post(`/admin/payments/${order.id}/match`, { amount, bankReference });
      model.notices.push(noticeFor(order, { amount, bankReference }));
      model.received += amount;
    },
  },
  recordCash: {
    weight: 4,
    applies: (model) => isAt(model, 'completed', 'cancelled') && due(model) > 0 && !model.cash,
    async run(model, { mechanic, booking }) {
      model.cash = await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
      assert.equal(model.cash.amount, due(model));
    },
  },
  answerCash: {
    weight: 2,
    applies: (model) => model.cash,
    async run(model, { owner, admin }, pick) {
      const { id, amount } = model.cash;
      const received = pick % 3 > 0;
      if (pick % 3 === 1) await owner.post(`/payments/${id}/confirm`);
      else {
        await owner.post(`/payments/${id}/dispute`, { reason: 'Not so' });
        await admin.post(`/admin/payments/${id}/decision`, { received, reason: 'Rang both' });
      }
      Object.assign(model, { cash: null, received: model.received + (received ? amount : 0) });
    },
  },
  cancel: {
    applies: (model) => isAt(model, 'en_route', 'arrived'),
    async run(model, { owner, admin, url }, pick) {
      const byOwner = pick % 2 === 0;
      await (byOwner ? owner : admin).patch(`${url}/status`, {
        status: 'cancelled',
        expectedFee: 99_00,
        reason: 'Off',
      });
      Object.assign(model, { status: 'cancelled', fee: byOwner ? 99_00 : 0 });
    },
  },
  refund: {
    applies: (model) => kept(model) > 0,
    async run(model, job, pick) {
      const amount = someOf(kept(model), pick);
      await adminPost(job, 'refund', amount);
      model.credit += amount;
      model.refunded += amount;
    },
  },
  waive: {
    applies: (model) => due(model) > 0,
    async run(model, job, pick) {
      const amount = someOf(due(model), pick);
      await adminPost(job, 'waive', amount);
      model.credit += amount;
    },
  },
  close: {
    applies: (model) => isAt(model, 'in_progress'),
    async run(model, job, pick) {
      const amount = pick % (owed(model) + 1);
      await adminPost(job, 'close', amount);
      Object.assign(model, { status: 'completed', credit: model.credit + amount });
    },
  },
};

const eventsOpenTo = (model) =>
  Object.entries(EVENTS).flatMap(([name, { applies, weight = 1 }]) => (applies(model) ? Array(weight).fill(name) : []));

async function assertAgree(model, { owner, referrer, url, booking }) {
  model.refunded += Math.max(0, -due(model));
  if (isAt(model, 'completed') && due(model) === 0) model.status = 'paid';

  const actual = await owner.get(url);
  for (const field of ['status', 'total', 'credit', 'received', 'refunded'])
    assert.equal(actual[field], model[field], field);
  assert.equal(actual.due, due(model));

  const referral = isAt(model, 'paid') && (kept(model) > 0 || model.received === 0) ? 100_00 : 0;
  const spent = isAt(model, 'cancelled') ? 0 : booking.rewardUsed;
  assert.equal((await owner.get('/rewards')).balance, START_BALANCE - spent + referral);
  assert.equal((await referrer.get('/rewards')).balance, referral);
}

async function assertDocumentsHold(model, { world, booking }) {
  const issued = await world.db
    .selectFrom('invoices')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .orderBy('id')
    .execute();
  assert.deepEqual(issued.slice(0, model.issued.length), model.issued, 'an issued document never changes');
  model.issued = issued;

  const net = issued.reduce((total, { kind, document: { totals } }) => {
    assert.equal(totals.taxable + totals.cgst + totals.sgst, totals.total);
    return total + (kind === 'invoice' ? totals.total : -totals.total);
  }, 0);
  assert.equal(net, isAt(model, 'completed', 'paid', 'cancelled') ? owed(model) : 0);
}

describeOnBoth(
  'money, whatever the order of events',
  (world) => {
    before(() => openForBusiness(world));

    async function newJob() {
      const referrer = await world.make.user();
      const owner = await world.make.owner({ referredBy: referrer.id, rewardBalance: START_BALANCE });
      const couponCode = (await world.make.coupon()).code;
      const job = await world.make.job({ owner, couponCode, useRewards: true, timing: 'instant', status: 'en_route' });
      return { ...job, world, referrer, url: `/bookings/${job.booking.id}` };
    }

    it('matches the model, and passes the audit, after every event', async () => {
      const played = new Set();
      const dice = fc.noBias(fc.nat());
      const rolls = fc.array(fc.tuple(dice, dice), { minLength: 16, maxLength: 16 });

      const holds = fc.asyncProperty(rolls, fc.context(), async (run, log) => {
        const job = await newJob();
        const model = { status: 'en_route', total: 1120_00, fee: 0, credit: 0, received: 0, refunded: 0, cash: null };
        Object.assign(model, { parts: [], orders: [], notices: [], issued: [] });
        for (const [choice, pick] of run) {
          const name = oneOf(eventsOpenTo(model), choice);
          if (!name) return;
          log.log(name);
          played.add(name);
          await EVENTS[name].run(model, job, pick);
          await assertAgree(model, job);
          await assertDocumentsHold(model, job);
          assert.deepEqual(await audit(world.ctx()), []);
        }
      });
      await fc.assert(holds, { seed: 21, numRuns: RUNS, endOnFailure: true });
      assert.deepEqual([...played].sort(), Object.keys(EVENTS).sort(), 'the seed plays every kind of event');
    });
  },
  WITH_BANK,
);
