import * as z from 'zod';
import { isoTime } from '../../platform/http/answers.js';
import { nameOf } from './action-names.js';

export const actionAnswer = z.object({
  id: z.string(),
  adminName: z.string().nullable(),
  action: z.string(),
  subjectId: z.string().nullable(),
  subject: z.string().nullable(),
  bookingId: z.string().nullable(),
  mechanicName: z.string().optional(),
  detail: z.record(z.string(), z.unknown()),
  reason: z.string().nullable(),
  at: isoTime,
});

// What a subject is called, by the table that holds it.
const SUBJECTS = {
  bookings: 'reference',
  users: 'name',
  cities: 'name',
  services: 'name',
  parts: 'name',
  carModels: 'model',
  cars: 'model',
  coupons: 'code',
};

/** Admin actions, each with who did it and what it was done to. */
export const auditedActions = (ctx) =>
  ctx.db
    .selectFrom('adminActions')
    .selectAll('adminActions')
    .select(({ fn, selectFrom }) => {
      // As joins, this took PostgreSQL seven times as long once the history was large.
      const lookUp = (table, column, by = 'subjectId') =>
        selectFrom(table).select(column).whereRef(`${table}.id`, '=', `adminActions.${by}`);
      return [
        lookUp('users', 'name', 'adminId').as('adminName'),
        lookUp('bookings', 'id').as('bookingId'),
        fn.coalesce(...Object.entries(SUBJECTS).map(([table, column]) => lookUp(table, column))).as('subject'),
      ];
    });

/** Gives each of those rows its action's name, and that of the mechanic whom it chose. */
export async function withNames(ctx, actions) {
  const ids = actions.map(({ detail }) => detail.mechanicId).filter(Boolean);
  const chosen = ids.length
    ? await ctx.db.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute()
    : [];
  const names = new Map(chosen.map(({ id, name }) => [id, name]));
  return actions.map((row) => ({ ...row, action: nameOf(row), mechanicName: names.get(row.detail.mechanicId) }));
}
