import { DAY } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { PDF_TYPE } from '@doorstep/core/uploads';
import { found } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';

const UNUSED_LIFE = 3 * DAY;
const UNUSED_LIMIT = { files: 200, bytes: 100e6 };

/** Files that were uploaded and never used are the only ones that a stranger could pile up. */
export async function refuseHoarding(ctx) {
  const unused = await ctx.db
    .selectFrom('uploads')
    .select(({ fn }) => [fn.countAll().as('files'), fn.sum(fn('length', ['bytes'])).as('bytes')])
    .where('ownerId', '=', ctx.user.id)
    .where('purpose', 'is', null)
    .executeTakeFirst();
  if (unused.files >= UNUSED_LIMIT.files || unused.bytes >= UNUSED_LIMIT.bytes) {
    throw new Refusal('upload_too_many', { field: 'file' });
  }
}

export async function saveUpload(ctx, { type, bytes }) {
  const id = newId();
  await ctx.db
    .insertInto('uploads')
    .values({ id, ownerId: ctx.user.id, contentType: type, bytes, createdAt: ctx.now })
    .execute();
  return { id, type };
}

/** The caller's own upload, without its bytes, held until the transaction ends. */
export async function lockOwnUpload(ctx, id, { field, picture }) {
  const upload = await ctx.db
    .selectFrom('uploads')
    .select(['id', 'purpose', 'bookingId', 'contentType'])
    .where('id', '=', id)
    .where('ownerId', '=', ctx.user.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!upload) throw new Refusal('not_found', { field });
  if (picture && upload.contentType === PDF_TYPE) throw new Refusal('upload_not_picture', { field });
  return upload;
}

export const markUploads = (ctx, ids, marks) =>
  ctx.db.updateTable('uploads').set(marks).where('id', 'in', ids).execute();

/** Lets a booking's owner and its mechanic read the caller's pictures. Sharing one again is harmless. */
export async function shareWithBooking(ctx, { uploadIds, bookingId, field }) {
  if (!uploadIds?.length) return;
  for (const id of uploadIds) {
    const upload = await lockOwnUpload(ctx, id, { field, picture: true });
    if (upload.purpose && upload.bookingId !== bookingId) throw new Refusal('upload_in_use', { field });
  }
  await markUploads(ctx, uploadIds, { purpose: 'booking', bookingId });
}

// Besides its owner and admins: a booking's two sides see its photos, and customers see their mechanic's portrait.
const isSharedWith = (userId) => (where) => {
  const bookings = where.selectFrom('bookings').select('bookings.id');
  return where.or([
    where('ownerId', '=', userId),
    where.exists(
      bookings
        .whereRef('bookings.id', '=', 'uploads.bookingId')
        .where((side) => side('customerId', '=', userId).or('mechanicId', '=', userId)),
    ),
    where('purpose', '=', 'portrait').and(
      where.exists(bookings.where('customerId', '=', userId).whereRef('mechanicId', '=', 'uploads.ownerId')),
    ),
  ]);
};

export async function readUpload(ctx, id) {
  const query = ctx.db.selectFrom('uploads').select(['purpose', 'contentType', 'bytes']).where('id', '=', id);
  return found(await (ctx.user.role === 'admin' ? query : query.where(isSharedWith(ctx.user.id))).executeTakeFirst());
}

export const sweepUnusedUploads = (ctx) =>
  ctx.db
    .deleteFrom('uploads')
    .where('purpose', 'is', null)
    .where('createdAt', '<', ctx.now - UNUSED_LIFE)
    .execute();
