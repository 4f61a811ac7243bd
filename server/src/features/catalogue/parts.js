import { unitPriceFor } from '@doorstep/core/estimate';
import { found, insertRow, lockRow, rowsWhere, updateRow } from '../../platform/database/rows.js';
import { recordPriceChanges, withPrices } from './price-history.js';

export const listParts = async (ctx) => {
  const parts = await ctx.db.selectFrom('parts').selectAll().orderBy('id').execute();
  return parts.sort((a, b) => a.name.localeCompare(b.name, 'en'));
};

/** Parts whose name or brand holds every typed word. */
export function partsMatching(parts, typed) {
  const words = typed.toLowerCase().split(/\s+/);
  return parts.filter(({ name, brand }) => words.every((word) => `${name} ${brand}`.toLowerCase().includes(word)));
}

export async function partsById(ctx, ids) {
  const parts = await rowsWhere(ctx, 'parts', 'id', ids);
  return new Map(parts.map((part) => [part.id, part]));
}

/** Those of the parts that fit the car's class and fuel, each with its `unitPrice`. */
export const fitting = (parts, car) =>
  parts.map((part) => ({ ...part, unitPrice: unitPriceFor(part, car) })).filter((part) => part.unitPrice !== null);

/** Adds a part or, given its id, edits one. */
export async function savePart(ctx, changes, id) {
  const before = id ? found(await lockRow(ctx, 'parts', id)) : { prices: {}, sample: false };
  const part = {
    ...changes,
    prices: withPrices(before.prices, changes.prices),
    sample: before.sample && !changes.prices,
  };
  const after = await (id ? updateRow(ctx, 'parts', id, part) : insertRow(ctx, 'parts', part));
  await recordPriceChanges(ctx, { kind: 'part', via: 'editor' }, [{ before: before.prices, after }]);
  return after;
}
