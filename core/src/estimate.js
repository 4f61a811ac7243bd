import { sum } from './money.js';

/** A part's price for one unit on this car, or null when it doesn't fit the car. */
export function unitPriceFor(part, car) {
  if (!part.active || !part.fuels.includes(car.fuel)) return null;
  return part.prices[car.carClass] ?? null;
}

/** What the job comes to if the owner approves every estimated part. It is a guide, and never what is owed. */
export const likelyTotal = (total, estimatedParts) => total + sum(estimatedParts.map((part) => part.price));
