import { execFileSync } from 'node:child_process';
import { saveBusiness } from '../src/features/business/business.js';
import { signBankNotice } from '../src/features/payments/bank-signature.js';
import { randomDigits } from '../src/platform/ids.js';

const BANK_NOTICE_SECRET = 'a-sample-secret-that-only-the-tests-use';

/** Options for a world that accepts the bank's notices. */
export const WITH_BANK = { env: { BANK_NOTICE_SECRET } };

export const SAMPLE_BUSINESS = {
  name: 'Sample Motors',
  address: '1 Sample Road, Bengaluru 560001',
  gstin: '29AAPFU0939F1ZR',
  upiId: 'sample@invalid',
};

export const openForBusiness = (world, details) => saveBusiness(world.ctx(), { ...SAMPLE_BUSINESS, ...details });

export const newBankReference = () => randomDigits(12);

/** A signed notice that `order` was paid, under a new bank reference, unless `changes` say otherwise. */
export const noticeFor = ({ orderRef, amount }, changes) =>
  signBankNotice(
    { orderRef, amount, outcome: 'success', bankReference: newBankReference(), ...changes },
    BANK_NOTICE_SECRET,
  );

export const sendNotice = async (world, notice) => (await world.stranger.post('/bank/notices', notice)).result;

export async function payOnline(world, owner, booking) {
  const order = await owner.post('/payments', { bookingId: booking.id });
  await sendNotice(world, noticeFor(order));
  return order;
}

/** Labour 150000 and pickup 19900, less a coupon's 10000 and 31980 of rewards: 127920. For `make.job`. */
export async function exampleOrder(world) {
  const owner = await world.make.owner({ rewardBalance: 400_00 });
  return { owner, mode: 'pickup', couponCode: (await world.make.coupon()).code, useRewards: true };
}

export async function approvePart({ owner, mechanic, booking }, details) {
  const part = { kind: 'part', name: 'Brake pads', price: 800_00, ...details };
  const { id, version } = await mechanic.post(`/bookings/${booking.id}/items`, part);
  return owner.patch(`/items/${id}`, { approval: 'approved', version });
}

/** Takes a job that is `in_progress` to its end, and gives the booking as its owner then sees it. */
export async function finish({ owner, mechanic, booking }) {
  for (const status of booking.mode === 'pickup' ? ['dropped', 'completed'] : ['completed']) {
    await mechanic.patch(`/bookings/${booking.id}/status`, { status });
  }
  return owner.get(`/bookings/${booking.id}`);
}

export const pdfText = (bytes) => execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes }).toString();
