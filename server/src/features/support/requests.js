import { DAY } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { findRow, found, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { isoTime } from '../../platform/http/answers.js';
import { spendLimit } from '../../platform/rate-limits.js';
import { notifyAbout } from '../notices/notices.js';

const REPORTS = { name: 'problem reports', max: 10, window: DAY };

export const requestAnswer = z.object({
  id: z.string(),
  kind: z.enum(['problem', 'callback']),
  bookingId: z.string(),
  topic: z.string().nullable(),
  text: z.string().nullable(),
  createdAt: isoTime,
  resolvedAt: isoTime.nullable(),
  resolution: z.string().nullable(),
});

export const adminRequestAnswer = requestAnswer.extend({
  reference: z.string(),
  name: z.string(),
  role: z.string(),
  phone: z.string().nullable(),
});

const fileRequest = (ctx, booking, details) =>
  insertRow(ctx, 'supportRequests', { bookingId: booking.id, userId: ctx.user.id, createdAt: ctx.now, ...details });

export const ownRequests = (ctx, booking, kind) =>
  ctx.db
    .selectFrom('supportRequests')
    .selectAll()
    .where((where) => where.and({ bookingId: booking.id, userId: ctx.user.id, kind }));

/** Requests with who made them, as an admin sees them. */
export const requestsWithSender = (ctx) =>
  ctx.db
    .selectFrom('supportRequests')
    .innerJoin('users', 'users.id', 'supportRequests.userId')
    .innerJoin('bookings', 'bookings.id', 'supportRequests.bookingId')
    .selectAll('supportRequests')
    .select(['bookings.reference', 'users.name', 'users.role', 'users.phone']);

export async function reportProblem(ctx, booking, report) {
  await spendLimit(ctx, REPORTS, ctx.user.id);
  return fileRequest(ctx, booking, { kind: 'problem', ...report });
}

/** Asking again while one is open adds nothing. The caller holds the booking's lock. */
export async function requestCallBack(ctx, booking) {
  const open = await ownRequests(ctx, booking, 'callback').where('resolvedAt', 'is', null).executeTakeFirst();
  return open ?? fileRequest(ctx, booking, { kind: 'callback' });
}

/** What the admin writes on a problem report is the answer that its sender reads. */
export async function resolveRequest(ctx, id, resolution) {
  const request = found(await lockRow(ctx, 'supportRequests', id));
  if (request.resolvedAt) throw new Refusal('request_resolved');
  if (request.kind === 'problem') {
    const booking = await findRow(ctx, 'bookings', request.bookingId);
    await notifyAbout(ctx, booking, request.userId, 'report_answered', { answer: resolution });
  }
  return updateRow(ctx, 'supportRequests', id, { resolvedAt: ctx.now, resolution });
}
