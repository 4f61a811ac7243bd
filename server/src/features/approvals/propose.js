// The mechanic's side. Nothing here can raise a total.
import { unitPriceFor } from '@doorstep/core/estimate';
import { aboveList, changesAcross, isEstimate, MAX_ITEMS, MAX_VERSIONS, termsOf } from '@doorstep/core/items';
import { Refusal } from '@doorstep/core/refusal';
import { findRow, found, insertRow } from '../../platform/database/rows.js';
import { lockWorkingMechanic } from '../mechanics/standing.js';
import { shareWithBooking } from '../uploads/uploads.js';
import { lastFittedOn } from './fitted-before.js';
import {
  announce,
  bookDetails,
  itemsOf,
  newItemRow,
  rebill,
  recordChange,
  refuseUnlessCurrent,
  refuseUnlessOnSite,
} from './items.js';

async function fromBook(ctx, booking, partId) {
  const part = found(await findRow(ctx, 'parts', partId));
  const unitPrice = unitPriceFor(part, booking.car);
  if (unitPrice === null) throw new Refusal('part_not_for_car', { field: 'partId' });
  return { ...bookDetails({ ...part, unitPrice }), partId };
}

/** A price above the book's needs a reason, and no other price keeps one. */
function priceReasonOf(item) {
  const excess = aboveList(item);
  if (!(excess > 0)) return null;
  if (!item.priceReason) throw new Refusal('price_reason_required', { field: 'priceReason', params: { excess } });
  return item.priceReason;
}

const sharePhotos = (ctx, booking, uploadIds) =>
  shareWithBooking(ctx, { uploadIds, bookingId: booking.id, field: 'photoIds' });

const askedNow = (ctx) => ({ proposedBy: ctx.user.id, askedAt: ctx.now });

/** An alternative to an estimate puts both before the owner, so the estimate counts as confirmed. */
async function joinChoice(ctx, rival) {
  refuseUnlessCurrent(rival);
  if (isEstimate(rival)) await recordChange(ctx, rival, 'confirmed', askedNow(ctx));
  return { choiceId: rival.choiceId };
}

export async function propose(ctx, booking, { partId, alternativeTo, ...typed }) {
  refuseUnlessOnSite(booking);
  await lockWorkingMechanic(ctx, ctx.user.id);
  const items = await itemsOf(ctx, booking);
  if (items.length >= MAX_ITEMS) throw new Refusal('too_many_items', { params: { limit: MAX_ITEMS } });

  const details = { ...typed, ...(partId && (await fromBook(ctx, booking, partId))) };
  const row = newItemRow(ctx, booking, 'proposed', {
    ...details,
    priceReason: priceReasonOf(details),
    ...askedNow(ctx),
    ...(alternativeTo && (await joinChoice(ctx, found(items.find((item) => item.id === alternativeTo))))),
    lastFitted: (await lastFittedOn(ctx, booking.carId))(details),
  });
  await sharePhotos(ctx, booking, row.photoIds);
  await announce(ctx, booking, booking.customerId, 'proposed', row);
  return insertRow(ctx, 'lineItems', row);
}

/** New terms make a new version, which needs a fresh decision. An estimate sent back unchanged is confirmed. */
export async function revise(ctx, { booking, item }, { version, ...terms }) {
  refuseUnlessCurrent(item, version);
  await lockWorkingMechanic(ctx, ctx.user.id);
  const revised = { ...item, ...terms, priceReason: priceReasonOf({ ...item, ...terms }) };
  const isChanged = changesAcross([item, revised]).length > 0;
  if (!isChanged && !isEstimate(item)) return item;
  if (isChanged && version >= MAX_VERSIONS) throw new Refusal('too_many_versions', { params: { limit: MAX_VERSIONS } });

  const addedPhotos = revised.photoIds.filter((photoId) => !item.photoIds.includes(photoId));
  await sharePhotos(ctx, booking, addedPhotos);
  await announce(ctx, booking, booking.customerId, isEstimate(item) ? 'proposed' : 'revised', revised);
  return recordChange(ctx, item, isChanged ? 'revised' : 'confirmed', {
    ...termsOf(revised),
    version: isChanged ? version + 1 : version,
    proposedBy: ctx.user.id,
    askedAt: item.askedAt ?? ctx.now,
    lastFitted: (await lastFittedOn(ctx, booking.carId))(revised),
  });
}

export async function withdraw(ctx, { booking, item }, { version }) {
  refuseUnlessCurrent(item, version);
  if (!isEstimate(item)) await announce(ctx, booking, booking.customerId, 'withdrawn', item);
  return recordChange(ctx, item, 'withdrawn', { approval: 'withdrawn' });
}

/** Takes an approved item off the total. The owner's approval stays in the record. */
export async function markNotFitted(ctx, { booking, item }, reason) {
  if (item.notFitted) return item;
  refuseUnlessOnSite(booking);
  if (item.approval !== 'approved') throw new Refusal('item_not_approved');
  const marked = await recordChange(ctx, item, 'not_fitted', { notFitted: true }, reason);
  await announce(ctx, booking, booking.customerId, 'not_fitted', item);
  await rebill(ctx, booking);
  return marked;
}
