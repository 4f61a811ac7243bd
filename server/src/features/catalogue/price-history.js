import { CAR_CLASSES } from '@doorstep/core/cars';
import { insertRows, pageOf } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';

/** Prices after an edit, in which null removes a class's price and a class left out keeps its own. */
export const withPrices = (current, edit = {}) =>
  Object.fromEntries(
    CAR_CLASSES.map((carClass) => [carClass, edit[carClass] === undefined ? current[carClass] : edit[carClass]]).filter(
      ([, price]) => price != null,
    ),
  );

export const differences = (before, after) =>
  CAR_CLASSES.map((carClass) => ({ carClass, from: before[carClass] ?? null, to: after[carClass] ?? null })).filter(
    ({ from, to }) => from !== to,
  );

/** `edits` are `{ before, after }`: the prices before, and the service or part as saved. */
export async function recordPriceChanges(ctx, { kind, via }, edits) {
  const made = { kind, via, adminId: ctx.user.id, at: ctx.now };
  const rows = edits.flatMap(({ before, after }) =>
    differences(before, after.prices).map((change) => ({
      id: newId(),
      subjectId: after.id,
      name: after.name,
      ...change,
      ...made,
    })),
  );
  await insertRows(ctx, 'priceChanges', rows);
}

export function priceHistory(ctx, { subjectId, cursor }) {
  const changes = ctx.db
    .selectFrom('priceChanges')
    .innerJoin('users', 'users.id', 'priceChanges.adminId')
    .selectAll('priceChanges')
    .select('users.name as adminName');
  return pageOf(subjectId ? changes.where('subjectId', '=', subjectId) : changes, cursor, 'priceChanges.id');
}
