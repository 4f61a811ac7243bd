import { Refusal } from '@doorstep/core/refusal';
import { newId } from '../../platform/ids.js';

/** The price book's estimate joins the booking as pending items, outside its total. */
export async function addEstimatedItems(ctx, booking, parts) {
  if (parts.length === 0) return;
  const items = parts.map(({ partId, name, quantity, price, taxCode, taxRate }) => ({
    id: newId(),
    bookingId: booking.id,
    kind: 'part',
    approval: 'pending',
    version: 1,
    proposedAt: ctx.now,
    partId,
    name,
    quantity,
    price,
    taxCode,
    taxRate,
  }));
  await ctx.db.insertInto('lineItems').values(items).execute();
}

const isPendingOn = (booking) => (where) => where.and({ bookingId: booking.id, approval: 'pending' });

export async function refuseWhileItemsPending(ctx, booking) {
  const pending = await ctx.db.selectFrom('lineItems').select('id').where(isPendingOn(booking)).executeTakeFirst();
  if (pending) throw new Refusal('items_pending');
}

export const withdrawPendingItems = (ctx, booking) =>
  ctx.db.updateTable('lineItems').set({ approval: 'withdrawn' }).where(isPendingOn(booking)).execute();
