import { DAY } from '@doorstep/core/city-time';
import { insertRow } from '../database/rows.js';

/** The message commits with the transaction that caused it, and is never sent after `expiresAt`. */
export const queueSms = (ctx, { phone, template, params, expiresAt = ctx.now + DAY }) =>
  insertRow(ctx, 'smsOutbox', { phone, template, params, expiresAt, createdAt: ctx.now });

/** What was queued for a number, newest first, for tests and the demo's inbox. */
export const queuedSms = (ctx, phone) =>
  ctx.db.selectFrom('smsOutbox').selectAll().where('phone', '=', phone).orderBy('id', 'desc').execute();
