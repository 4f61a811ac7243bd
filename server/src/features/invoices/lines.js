import { isBilled } from '@doorstep/core/balance';
import { DEFAULT_TAX_RATE, PART_TAX_CODE, SERVICE_TAX_CODE, spread, withTax } from '@doorstep/core/gst';

const serviceLine = (description, price) => ({
  description,
  price,
  quantity: 1,
  taxCode: SERVICE_TAX_CODE,
  taxRate: DEFAULT_TAX_RATE,
});

const itemLine = (item) => ({
  description: item.name,
  price: item.price,
  quantity: item.quantity,
  taxCode: item.taxCode ?? (item.kind === 'part' ? PART_TAX_CODE : SERVICE_TAX_CODE),
  taxRate: item.taxRate ?? DEFAULT_TAX_RATE,
  approvedAt: item.decidedAt,
});

/** The coupon and the rewards come off labour and pickup, never off parts. */
function jobLines(booking, items) {
  const ordered = [serviceLine(booking.service.name, booking.labour)];
  if (booking.pickupFee > 0) ordered.push(serviceLine('Pickup and drop', booking.pickupFee));
  const discounts = spread(
    booking.discount + booking.rewardUsed,
    ordered.map((line) => line.price),
  );
  return [
    ...ordered.map((line, index) => ({ ...line, discount: discounts[index] })),
    ...items.filter(isBilled).map(itemLine),
  ];
}

/** An operator with no GSTIN charges no tax. */
export function invoiceLines(booking, items, { taxed }) {
  const lines =
    booking.status === 'cancelled'
      ? [serviceLine(`Cancellation fee: ${booking.service.name}`, booking.fee)]
      : jobLines(booking, items);
  return lines.map((line) => withTax(taxed ? line : { ...line, taxRate: 0 }));
}
