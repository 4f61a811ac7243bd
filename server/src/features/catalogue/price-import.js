import { CATEGORIES } from '@doorstep/core/categories';
import { groupBy } from '@doorstep/core/group-by';
import { categoryNamed, SERVICE_DEFAULTS } from '@doorstep/core/inputs/catalogue';
import { fileRefusal, Refusal } from '@doorstep/core/refusal';
import { insertRows } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { inChunks } from '../../platform/in-chunks.js';
import { plainHash } from '../../platform/secrets.js';
import { runInWorker } from '../../platform/workers.js';
import { nameKeyOf } from './lists.js';
import { differences, recordPriceChanges, withPrices } from './price-history.js';
import { mapRows, refuseFaults } from './row-faults.js';

const ROWS_AT_A_TIME = 200;

export async function readUpload(file) {
  const reader = new URL('./price-file.js', import.meta.url);
  const { sheet, refusal } = await runInWorker(reader, 'readPriceFileAsData', file.bytes);
  if (refusal) throw fileRefusal(refusal.code, refusal.params);
  return sheet;
}

/** The service that a row means. An unknown name under a known category is a new service, hidden from customers. */
function serviceFor({ row, service: name, category: categoryText }, namesakes) {
  const category = categoryNamed(categoryText);
  const matches = category ? namesakes.filter((service) => service.category === category) : namesakes;
  if (matches.length === 1) return matches[0];

  const categories = (namesakes.length > 0 ? namesakes.map((service) => service.category) : CATEGORIES).join(', ');
  if (namesakes.length > 0) throw fileRefusal('price_file_which_service', { row, service: name, categories });
  if (!category) throw fileRefusal('price_file_unknown_service', { row, service: name, categories });
  return { category, name, nameKey: nameKeyOf(name), prices: {} };
}

async function planEdits(rows, services, faults) {
  const byName = groupBy(services, (service) => service.nameKey);

  const rowOfService = new Map();
  function editsFor(line) {
    const service = serviceFor(line, byName.get(nameKeyOf(line.service)) ?? []);
    const key = `${service.category} ${service.nameKey}`;
    if (rowOfService.has(key)) {
      throw fileRefusal('price_file_service_twice', {
        row: line.row,
        service: line.service,
        other: rowOfService.get(key),
      });
    }
    rowOfService.set(key, line.row);

    const prices = withPrices(service.prices, line.prices);
    const changes = differences(service.prices, prices).map((change) => ({
      service: service.name,
      category: service.category,
      isNew: !service.id,
      ...change,
    }));
    const after = { ...service, id: service.id ?? newId(), prices, sample: false };
    return changes.length > 0 ? [{ before: service.prices, after, changes }] : [];
  }

  const edits = [];
  for await (const chunk of inChunks(rows, ROWS_AT_A_TIME)) edits.push(...mapRows(chunk, faults, editsFor));
  return edits;
}

async function applyEdits(ctx, edits) {
  for await (const chunk of inChunks(edits, ROWS_AT_A_TIME)) {
    // The defaults reach new services only.
    const services = chunk.map((edit) => ({ ...SERVICE_DEFAULTS, active: false, ...edit.after }));
    await insertRows(ctx, 'services', services, { orUpdate: ['prices', 'sample'] });
    await recordPriceChanges(ctx, { kind: 'service', via: 'import' }, chunk);
  }
}

/**
 * Previews or applies a price file, whole or not at all. Given a preview's digest as `expected`, it applies only if
 * the changes are still exactly those that were shown.
 */
export async function importPrices(ctx, { rows, faults: unreadable, ignoredColumns }, { dryRun, expected }) {
  const query = ctx.db.selectFrom('services').select(['id', 'category', 'name', 'nameKey', 'prices']).orderBy('id');
  const known = await (dryRun ? query : query.forNoKeyUpdate()).execute();
  const faults = [...unreadable];
  const edits = await planEdits(rows, known, faults);
  refuseFaults(faults);
  const changes = edits.flatMap((edit) => edit.changes);
  const digest = plainHash(JSON.stringify(changes));
  if (expected && expected !== digest) throw new Refusal('prices_moved');

  if (!dryRun) await applyEdits(ctx, edits);
  return { changes, digest, rowCount: rows.length, ignoredColumns };
}
