import { priceOfQuantity } from '@doorstep/core/items';
import { fitting, partsById } from './parts.js';

/** A service's usual parts for this car, at the price book's prices. `price` is the whole line's. */
export async function estimatedParts(ctx, service, car) {
  const ids = service.parts.map((usual) => usual.partId);
  const book = await partsById(ctx, ids);
  const lines = service.parts.map(({ partId, quantities }) => ({
    ...book.get(partId),
    partId,
    quantity: quantities[car.carClass],
  }));
  return fitting(lines, car).map((line) => ({ ...line, price: priceOfQuantity(line.unitPrice, line.quantity) }));
}
