import { CAR_CLASSES } from '@doorstep/core/cars';
import { DEFAULT_TAX_RATE } from '@doorstep/core/gst';
import { Refusal } from '@doorstep/core/refusal';
import { transact } from '../../platform/database/transact.js';
import { newId } from '../../platform/ids.js';
import { listIn, readTable } from './data/read-table.js';
import { SAMPLE_PARTS } from './data/sample-parts.js';
import { nameKeyOf } from './lists.js';

const pricesFrom = (rupees) => Object.fromEntries(CAR_CLASSES.map((carClass, at) => [carClass, rupees[at] * 100]));

/** `tyre:2` is two for every class, and `coolant:3/4/5/6` gives each class its own quantity. */
function usualPart(text, partIds) {
  const [key, amounts = '1'] = text.split(':');
  const numbers = amounts.split('/').map(Number);
  const quantities = Object.fromEntries(CAR_CLASSES.map((carClass, at) => [carClass, numbers[at] ?? numbers[0]]));
  return { partId: partIds.get(key), quantities };
}

/** Fills an empty catalogue with sample services and parts. Customers see the services only once they are `active`. */
export async function loadSampleCatalogue(outer, { active }) {
  const partIds = new Map(SAMPLE_PARTS.map(({ key }) => [key, newId()]));
  const parts = SAMPLE_PARTS.map(({ key, rupees, ...part }) => ({
    ...part,
    id: partIds.get(key),
    prices: pricesFrom(rupees),
    taxRate: DEFAULT_TAX_RATE,
    active: true,
    sample: true,
  }));
  const services = readTable('sample-services.csv').map((row) => ({
    id: newId(),
    category: row.category,
    name: row.name,
    nameKey: nameKeyOf(row.name),
    summary: row.summary,
    durationMin: Number(row.durationMin),
    pickupAllowed: row.pickup === 'yes',
    prices: pricesFrom(CAR_CLASSES.map((carClass) => Number(row[carClass]))),
    fuels: listIn(row.fuels),
    inclusions: listIn(row.inclusions),
    symptoms: listIn(row.symptoms),
    parts: listIn(row.parts).map((text) => usualPart(text, partIds)),
    active,
    sample: true,
  }));

  await transact(outer, async (ctx) => {
    const existing = await ctx.db.selectFrom('services').select('id').limit(1).executeTakeFirst();
    if (existing) throw new Refusal('catalogue_not_empty');
    await ctx.db.insertInto('parts').values(parts).execute();
    await ctx.db.insertInto('services').values(services).execute();
  });
  return { services, parts };
}
