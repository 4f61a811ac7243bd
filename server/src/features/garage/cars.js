import { findRow, found, lockRow } from '../../platform/database/rows.js';

/** The caller's undeleted car. In a transaction it is held, so that deleting it can't cross with booking it. */
export async function ownCar(ctx, carId) {
  const car = await (ctx.db.isTransaction ? lockRow : findRow)(ctx, 'cars', carId);
  return found(car?.ownerId === ctx.user.id && !car.deletedAt && car);
}
