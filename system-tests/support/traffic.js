// Owners, mechanics, an admin and a bank at work over real HTTP. Like the app, a caller that gets no answer sends the
// same request again with the same Idempotency-Key. Every acknowledged write is remembered, and checked at the end.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { signBankNotice } from '../../server/src/features/payments/bank-signature.js';
import { call } from './doorstep.js';
import { until } from './until.js';

const PART_PRICE = 800_00;
const STEPS_TO_PAID = ['requested', 'assigned', 'en_route', 'arrived', 'in_progress', 'completed', 'paid'];

let bankReferences = 1e11;

/** Books a job, and in turn cancels it prepaid, pays it all in cash, or prepays it and pays for a part online. */
async function runJob(send, company, { owner, mechanic }, number) {
  const order = {
    carId: owner.car.id,
    serviceId: company.service.id,
    addressId: owner.address.id,
    slotId: company.slots[number % company.slots.length].id,
    couponCode: company.coupon.code,
    useRewards: true,
    mode: 'doorstep',
    timing: 'slot',
    payMethod: number % 3 === 1 ? 'after' : 'online',
    // ₹1,500, less the coupon's ₹100, less a fifth in rewards.
    expectedTotal: 1120_00,
  };
  const { id, total, handoverCode } = await send(owner, 'POST', '/bookings', order);

  async function payOnline() {
    const { orderRef, amount } = await send(owner, 'POST', '/payments', { bookingId: id });
    const notice = { orderRef, amount, outcome: 'success', bankReference: String((bankReferences += 1)) };
    await send({}, 'POST', '/bank/notices', signBankNotice(notice, company.env.BANK_NOTICE_SECRET));
  }
  const move = (person, status) => send(person, 'PATCH', `/bookings/${id}/status`, { status, handoverCode });

  if (order.payMethod === 'online') await payOnline();
  if (number % 3 === 0) {
    await move(owner, 'cancelled');
    return { id, steps: ['requested', 'cancelled'], received: total, refunded: total, invoices: 0 };
  }

  await send(company.admin, 'POST', `/admin/bookings/${id}/offer`, { mechanicId: mechanic.id, overrule: true });
  await send(mechanic, 'POST', `/jobs/${id}/accept`);
  for (const status of ['en_route', 'arrived', 'in_progress']) await move(mechanic, status);
  const item = await send(mechanic, 'POST', `/bookings/${id}/items`, { kind: 'part', name: 'Pads', price: PART_PRICE });
  await send(owner, 'PATCH', `/items/${item.id}`, { approval: 'approved', version: item.version });
  await move(mechanic, 'completed');
  if (order.payMethod === 'online') {
    await payOnline();
  } else {
    const cash = await send(mechanic, 'POST', '/payments/cash', { bookingId: id, method: 'cash' });
    await send(owner, 'POST', `/payments/${cash.id}/confirm`);
  }
  return { id, steps: STEPS_TO_PAID, received: total + PART_PRICE, refunded: 0, invoices: 1 };
}

async function storedBookings(db) {
  const invoices = await db.selectFrom('invoices').select('bookingId').execute();
  const bookings = await db.selectFrom('bookings').selectAll().orderBy('id').execute();
  return bookings.map(({ id, steps, received, refunded }) => ({
    id,
    steps: steps.map(({ name }) => name),
    received,
    refunded,
    invoices: invoices.filter(({ bookingId }) => bookingId === id).length,
  }));
}

/** Starts every crew working. `servers()` gives the servers that requests are shared among, dead or alive. */
export function startTraffic(t, company, servers) {
  const tally = { acknowledged: 0, unanswered: 0, unavailable: 0 };
  const finished = [];
  let [turn, jobs] = [0, 0];
  let [isWindingDown, isAbandoned] = [false, false];
  let failure;
  t.after(() => (isAbandoned = true));

  async function send({ token }, method, path, body) {
    const key = randomUUID();
    while (!isAbandoned) {
      const { url } = servers()[(turn += 1) % servers().length];
      const answer = await call(url, method, path, { token, body, key }).catch(() => undefined);
      if (answer && answer.status !== 503) {
        assert.equal(answer.status, 200, `${method} ${path}: ${JSON.stringify(answer.body)}`);
        tally.acknowledged += 1;
        return answer.body;
      }
      tally[answer ? 'unavailable' : 'unanswered'] += 1;
      await setTimeout(50);
    }
    throw new Error('The test has ended');
  }

  const working = Promise.all(
    company.crews.map(async (crew) => {
      while (!isWindingDown) finished.push(await runJob(send, company, crew, (jobs += 1)));
    }),
  ).catch((error) => (failure = error));

  return {
    tally,
    /** Waits until one of the tally's counts has grown by `amount`. */
    async untilMore(count, amount) {
      const goal = tally[count] + amount;
      await until(`${amount} more requests are ${count}`, () => failure || tally[count] >= goal);
      if (failure) throw failure;
    },
    /** Lets the jobs under way end, then checks that the database holds exactly what was acknowledged. */
    async finish() {
      isWindingDown = true;
      await working;
      if (failure) throw failure;
      finished.sort((a, b) => (a.id < b.id ? -1 : 1));
      assert.deepEqual(await company.query(storedBookings), finished);
      await company.assertSound();
      t.diagnostic(`${tally.acknowledged} acknowledged writes in ${finished.length} bookings, none lost or doubled`);
    },
  };
}
