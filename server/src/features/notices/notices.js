import { insertRow } from '../../platform/database/rows.js';

/** `kind` names the message `notice_<kind>`, which is put into the reader's language when it is read. */
export const notify = (ctx, userId, kind, { bookingId, ...params } = {}) =>
  insertRow(ctx, 'notices', { userId, kind, params, bookingId, createdAt: ctx.now });

export const notifyAbout = (ctx, booking, userId, kind, params) =>
  notify(ctx, userId, kind, { bookingId: booking.id, service: booking.service.name, ...params });

export const unreadOf = (userId) => (where) => where('userId', '=', userId).and('readAt', 'is', null);

/** Marks the caller's notices as read: all, or those up to one, or those of one booking. */
export const markRead = (ctx, { upTo, bookingId }) =>
  ctx.db
    .updateTable('notices')
    .set({ readAt: ctx.now })
    .where(unreadOf(ctx.user.id))
    .$if(Boolean(upTo), (query) => query.where('id', '<=', upTo))
    .$if(Boolean(bookingId), (query) => query.where('bookingId', '=', bookingId))
    .execute();
