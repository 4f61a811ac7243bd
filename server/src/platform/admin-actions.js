import { insertRow } from './database/rows.js';
import { ADMIN } from './http/access.js';

export const isAudited = (route) => route.audited ?? route.access === ADMIN;
export const actionOf = ({ method, url }) => `${method} ${url}`;

/** Who, what, when and why. Whatever belongs to a booking is filed under it, so that its story is whole. */
export async function recordAdminAction(ctx, route, input, result) {
  const extras = route.recordAs ? route.recordAs(result, input) : {};
  if (!extras) return;
  const { subjectId = result?.bookingId ?? Object.values(input.params)[0] ?? result?.id, ...facts } = extras;
  const detail = { ...input.query, ...input.body, ...facts };
  const entry = { adminId: ctx.user.id, action: actionOf(route), subjectId, detail, reason: detail.reason };
  await insertRow(ctx, 'adminActions', { ...entry, at: ctx.now });
}
