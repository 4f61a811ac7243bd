import { insertRow } from '../../platform/database/rows.js';

/** `kind` names the message `notice_<kind>`, which is put into the reader's language when it is read. */
export const notify = (ctx, userId, kind, { bookingId, ...params } = {}) =>
  insertRow(ctx, 'notices', { userId, kind, params, bookingId, createdAt: ctx.now });

export const notifyAbout = (ctx, booking, userId, kind, params) =>
  notify(ctx, userId, kind, { bookingId: booking.id, service: booking.service.name, ...params });
