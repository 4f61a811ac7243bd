import { priceOfQuantity } from '@doorstep/core/items';
import { findRow } from '../../platform/database/rows.js';
import { fitting } from './parts.js';

/** A service's usual parts, as the price book has them, each with its `quantities` by class. */
export const usualParts = (ctx, service) =>
  Promise.all(service.parts.map(async (usual) => ({ ...(await findRow(ctx, 'parts', usual.partId)), ...usual })));

/** Those that fit this car, at the price book's prices. `price` is the whole line's. */
export function estimateFor(parts, car) {
  const lines = parts.map((part) => ({ ...part, quantity: part.quantities[car.carClass] }));
  return fitting(lines, car).map((line) => ({ ...line, price: priceOfQuantity(line.unitPrice, line.quantity) }));
}
