/** A service's usual parts for a car, as `{ partId, name, quantity, price, taxCode, taxRate }`. */
export async function estimatedParts(_ctx, _service, _car) {
  return [];
}
