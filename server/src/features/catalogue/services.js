import { CATEGORIES } from '@doorstep/core/categories';
import { SERVICE_DEFAULTS } from '@doorstep/core/inputs/catalogue';
import { labourFor } from '@doorstep/core/quote';
import { Refusal } from '@doorstep/core/refusal';
import { found, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { nameKeyOf } from './lists.js';
import { partsById } from './parts.js';
import { recordPriceChanges, withPrices } from './price-history.js';
import { searchServices } from './service-search.js';

const byCategory = (a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category);

/** Services by category, then in the order in which they were added. With `q`, the best match comes first. */
export async function listServices(ctx, { q, category, activeOnly } = {}) {
  const query = ctx.db.selectFrom('services').selectAll().orderBy('id');
  const all = await (activeOnly ? query.where('active', '=', true) : query).execute();
  const services = q ? searchServices(all, q) : all.sort(byCategory);
  return category ? services.filter((service) => service.category === category) : services;
}

/** `price` is the labour for the car, and null without a car or when the service doesn't suit it. */
export const pricedFor = (service, car) => ({ ...service, price: car ? labourFor(service, car) : null });

async function refuseTakenName(ctx, { id, category, nameKey }) {
  const other = await ctx.db
    .selectFrom('services')
    .select('id')
    .where((where) => where.and({ category, nameKey }))
    .executeTakeFirst();
  if (other && other.id !== id) throw new Refusal('service_name_taken', { field: 'name' });
}

async function refuseBadParts(ctx, usualParts) {
  const ids = usualParts.map((part) => part.partId);
  if (new Set(ids).size < ids.length) throw new Refusal('part_listed_twice', { field: 'parts' });
  if ((await partsById(ctx, ids)).size < ids.length) throw new Refusal('not_found', { field: 'parts' });
}

/** Adds a service or, given its id, edits one. Prices that an admin has saved are no longer samples. */
export async function saveService(ctx, changes, id) {
  const before = id ? found(await lockRow(ctx, 'services', id)) : SERVICE_DEFAULTS;
  const service = {
    ...before,
    ...changes,
    nameKey: nameKeyOf(changes.name ?? before.name),
    prices: withPrices(before.prices, changes.prices),
    sample: before.sample && !changes.prices,
  };
  await refuseTakenName(ctx, service);
  await refuseBadParts(ctx, changes.parts ?? []);

  const after = await (id ? updateRow(ctx, 'services', id, service) : insertRow(ctx, 'services', service));
  await recordPriceChanges(ctx, { kind: 'service', via: 'editor' }, [{ before: before.prices, after }]);
  return after;
}
