import { sum } from './money.js';

/** Prices include GST, so tax is worked backwards from what the customer pays. Amounts are paise, rates percent. */

export const DEFAULT_TAX_RATE = 18;
/** SAC for the repair, inspection and washing of cars. */
export const SERVICE_TAX_CODE = '998714';
/** HSN for motor parts that have no heading of their own. */
export const PART_TAX_CODE = '8708';

const AMOUNT_FIELDS = ['price', 'discount', 'taxable', 'cgst', 'sgst', 'total'];

/** CGST and SGST must be equal, so one half is rounded and the taxable value takes up the difference. */
export function splitTax(total, taxRate) {
  const half = Math.round((total * taxRate) / (2 * (100 + taxRate)));
  return { taxable: total - 2 * half, cgst: half, sgst: half };
}

/** Shares `amount` out in proportion to `weights`. The shares add up exactly, and none exceeds its weight. */
export function spread(amount, weights) {
  let amountLeft = BigInt(amount);
  let weightLeft = BigInt(sum(weights));
  return weights.map((weight) => {
    if (weight === 0) return 0;
    const share = (amountLeft * BigInt(weight)) / weightLeft;
    amountLeft -= share;
    weightLeft -= BigInt(weight);
    return Number(share);
  });
}

/** Completes a line that has a `price`, a `taxRate` and perhaps a `discount`. */
export function withTax({ discount = 0, ...line }) {
  const total = line.price - discount;
  return { ...line, discount, total, ...splitTax(total, line.taxRate) };
}

export function sumLines(lines) {
  return Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, sum(lines.map((line) => line[field]))]));
}

/**
 * The lines of a credit note for `amount`: one for each tax code and rate, in proportion to what earlier notes have
 * left of it. Tax is a share of the tax that is left, so the notes never give back more than was charged.
 */
export function creditLines(amount, invoicedLines, creditedLines) {
  const headingOf = (line) => `${line.taxCode} ${line.taxRate}`;
  const headings = new Map(invoicedLines.map((line) => [headingOf(line), line]));
  const remaining = [...headings].map(([heading, { taxCode, taxRate }]) => {
    const under = (lines) => sumLines(lines.filter((line) => headingOf(line) === heading));
    const [invoiced, credited] = [under(invoicedLines), under(creditedLines)];
    return { taxCode, taxRate, total: invoiced.total - credited.total, half: invoiced.cgst - credited.cgst };
  });
  const totals = spread(
    amount,
    remaining.map((left) => left.total),
  );
  return remaining.flatMap(({ taxCode, taxRate, ...left }, index) => {
    const total = totals[index];
    if (total === 0) return [];
    const half = Math.min(Math.round((left.half * total) / left.total), left.half, Math.floor(total / 2));
    return { taxCode, taxRate, price: total, discount: 0, taxable: total - 2 * half, cgst: half, sgst: half, total };
  });
}
