import { findRow } from '../../platform/database/rows.js';

const THE_BUSINESS = 'operator';
const BLANK = { name: null, address: null, gstin: null, upiId: null, supportPhone: null, supportEmail: null };

/** The operator's own details. Each is null until an admin sets it. */
export async function readBusiness(ctx) {
  const row = await findRow(ctx, 'business', THE_BUSINESS);
  return { ...BLANK, ...row?.details };
}

export async function saveBusiness(ctx, changes) {
  const details = { ...(await readBusiness(ctx)), ...changes };
  await ctx.db
    .insertInto('business')
    .values({ id: THE_BUSINESS, details })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ details }))
    .execute();
  return details;
}

export const takesOnlinePayments = (business) => Boolean(business.upiId);
