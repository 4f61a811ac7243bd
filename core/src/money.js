export const MAX_PRICE = 5_00_000_00;

const wholeRupees = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });

/** 12500050 → ₹1,25,000.50. Whole rupees show no paise. */
export function formatMoney(paise) {
  const size = Math.abs(paise);
  const fraction = size % 100 ? `.${String(size % 100).padStart(2, '0')}` : '';
  return `${paise < 0 ? '−' : ''}₹${wholeRupees.format(Math.floor(size / 100))}${fraction}`;
}

/** 149950 → 1499.50: plain rupees, for a field, a spreadsheet or a UPI link. */
export const rupeesText = (paise) => (paise / 100).toFixed(paise % 100 ? 2 : 0);

export const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
