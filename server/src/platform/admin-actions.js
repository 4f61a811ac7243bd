import { insertRow } from './database/rows.js';

/** Who, what, when and why. Routes call it for every change that an admin makes. */
export const recordAdminAction = (ctx, { action, subjectId, detail = {} }) =>
  insertRow(ctx, 'adminActions', {
    adminId: ctx.user.id,
    action,
    subjectId,
    detail,
    reason: detail.reason,
    at: ctx.now,
  });
