import { findRow, found } from '../../platform/database/rows.js';

export async function ownAddress(ctx, addressId) {
  const address = await findRow(ctx, 'addresses', addressId);
  return found(address?.userId === ctx.user.id && !address.deletedAt && address);
}
