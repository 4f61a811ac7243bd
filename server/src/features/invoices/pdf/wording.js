import { formatMoney } from '@doorstep/core/money';

const IN_INDIA = { timeZone: 'Asia/Kolkata', dateStyle: 'medium' };
const date = new Intl.DateTimeFormat('en-IN', IN_INDIA);
const dateAndTime = new Intl.DateTimeFormat('en-IN', { ...IN_INDIA, timeStyle: 'short' });
const twoDecimals = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

const amount = (paise) => twoDecimals.format(paise / 100);
const isTaxed = (document) => document.supplier.gstin !== null;

export function titleOf(document) {
  if (document.kind === 'credit_note') return 'Credit note';
  return isTaxed(document) ? 'Tax invoice' : 'Bill';
}

export function referencesOf({ serial, issuedAt, bookingRef, against }) {
  return [
    `No. ${serial}`,
    `Date ${date.format(issuedAt)}`,
    `Booking ${bookingRef}`,
    against && `Against ${against.serial} of ${date.format(against.issuedAt)}`,
  ];
}

export function lineNote({ approvedAt, discount, price }) {
  if (approvedAt) return `Approved by you on ${dateAndTime.format(approvedAt)}`;
  return discount > 0 ? `${formatMoney(price)} less ${formatMoney(discount)} discount` : null;
}

const amountColumn = (heading, width, field) => ({ heading, width, field, cell: (line) => amount(line[field]) });

/** The columns after the description. Those with a `field` also show its sum. */
export function figureColumns(document) {
  const quantity = { heading: 'Qty', width: 32, cell: (line) => String(line.quantity ?? '') };
  const total = amountColumn('Amount ₹', 64, 'total');
  if (!isTaxed(document)) return [quantity, total];
  return [
    { heading: 'HSN/SAC', width: 52, cell: (line) => line.taxCode },
    quantity,
    amountColumn('Taxable ₹', 64, 'taxable'),
    { heading: 'GST', width: 32, cell: (line) => `${line.taxRate}%` },
    amountColumn('CGST ₹', 54, 'cgst'),
    amountColumn('SGST ₹', 54, 'sgst'),
    total,
  ];
}

/** Label and value pairs, of which the last is the total. */
export function summaryOf({ kind, totals, couponCode, discount, rewardUsed }) {
  const reductions = [
    [`Coupon ${couponCode}`, discount],
    ['Reward credit', rewardUsed],
  ].filter(([, paise]) => paise > 0);
  return [
    ...(reductions.length > 0 ? [['Before discounts', `₹${amount(totals.price)}`]] : []),
    ...reductions.map(([label, paise]) => [label, `−₹${amount(paise)}`]),
    [kind === 'credit_note' ? 'Total credited' : 'Total', `₹${amount(totals.total)}`],
  ];
}

export function closingNotes(document) {
  return [
    document.reason && `Reason: ${document.reason}`,
    isTaxed(document) && 'Amounts include GST, half as CGST and half as SGST. Tax is not payable on reverse charge.',
    document.supplier.contact && `Questions: ${document.supplier.contact}`,
  ];
}
