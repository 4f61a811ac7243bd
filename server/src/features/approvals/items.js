import { bookingTotal } from '@doorstep/core/balance';
import { isOnSite } from '@doorstep/core/booking-status';
import { isPending, termsOf } from '@doorstep/core/items';
import { Refusal } from '@doorstep/core/refusal';
import { findRow, found, insertRows, rowsWhere, updateRow } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { lockBooking, saveBooking } from '../bookings/records.js';
import { notifyAbout } from '../notices/notices.js';
import { settle } from '../payments/settle.js';
import { lastFittedOn } from './fitted-before.js';

export const itemsOf = (ctx, booking) => rowsWhere(ctx, 'lineItems', 'bookingId', [booking.id]);

/** An item with its booking and the booking's other items, all read under the booking's lock. */
export async function lockItem(ctx, id, parts) {
  const { bookingId } = found(await findRow(ctx, 'lineItems', id));
  const booking = await lockBooking(ctx, bookingId, parts);
  const items = await itemsOf(ctx, booking);
  return { booking, items, item: items.find((item) => item.id === id) };
}

const historyEntry = (ctx, action, item, { by = ctx.user.id, note } = {}) => ({
  action,
  at: ctx.now,
  by,
  note,
  version: item.version,
  terms: termsOf(item),
});

/** A row for a new pending item, whose history starts with `action`. */
export function newItemRow(ctx, booking, action, details) {
  const id = newId();
  const item = {
    id,
    bookingId: booking.id,
    choiceId: id,
    approval: 'pending',
    version: 1,
    proposedAt: ctx.now,
    reason: null,
    priceReason: null,
    proposedBy: null,
    askedAt: null,
    remindedAt: null,
    decidedAt: null,
    notFitted: false,
    urgency: null,
    essential: false,
    photoIds: [],
    ...details,
  };
  return { ...item, history: [historyEntry(ctx, action, item, { by: item.proposedBy ?? null })] };
}

/** The only way that an item changes: with an entry in its history. */
export function recordChange(ctx, item, action, changes, note) {
  const entry = historyEntry(ctx, action, { ...item, ...changes }, { note });
  return updateRow(ctx, 'lineItems', item.id, { ...changes, history: [...item.history, entry] });
}

export const announce = (ctx, booking, userId, what, item) =>
  notifyAbout(ctx, booking, userId, `item_${what}`, { item: item.name, price: item.price });

export function refuseUnlessOnSite(booking) {
  if (!isOnSite(booking)) throw new Refusal('items_closed');
}

/** An item can be acted on only while it is pending, and only at the version that the caller had on screen. */
export function refuseUnlessCurrent(item, version = item.version) {
  if (item.decidedAt) throw new Refusal('item_decided');
  if (!isPending(item) || item.version !== version) throw new Refusal('item_changed');
}

/** The total is worked out afresh from the items, never adjusted. */
export async function rebill(ctx, booking) {
  const total = bookingTotal(booking, await itemsOf(ctx, booking));
  return settle(ctx, await saveBooking(ctx, booking, { total }));
}

/** What an item keeps of a part in the price book. */
export const bookDetails = ({ name, brand, grade, unit, warrantyMonths, taxCode, taxRate, unitPrice }) => ({
  kind: 'part',
  name,
  brand,
  grade,
  unit,
  warrantyMonths,
  taxCode,
  taxRate,
  listUnitPrice: unitPrice,
});

/** The price book's estimate joins the booking as pending items, outside its total. */
export async function addEstimatedItems(ctx, booking, parts) {
  if (parts.length === 0) return [];
  const lastFitted = await lastFittedOn(ctx, booking.carId);
  const rows = parts.map(({ partId, quantity, price, ...part }) =>
    newItemRow(ctx, booking, 'estimated', {
      ...bookDetails(part),
      partId,
      quantity,
      price,
      lastFitted: lastFitted(part),
    }),
  );
  await insertRows(ctx, 'lineItems', rows);
  return rows;
}

export async function refuseWhileItemsPending(ctx, booking) {
  if ((await itemsOf(ctx, booking)).some(isPending)) throw new Refusal('items_pending');
}

export async function withdrawPendingItems(ctx, booking) {
  for (const item of (await itemsOf(ctx, booking)).filter(isPending)) {
    await recordChange(ctx, item, 'lapsed', { approval: 'withdrawn' });
  }
}
