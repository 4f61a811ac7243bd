import { found } from '../../platform/database/rows.js';
import { sharedRow } from '../../platform/database/shared-reads.js';

export async function ownAddress(ctx, addressId) {
  const address = await sharedRow(ctx, 'addresses', addressId);
  return found(address?.userId === ctx.user.id && !address.deletedAt && address);
}
