export const UPI_ID_PATTERN = /^[\w.-]{2,256}@[a-z][a-z0-9]{1,63}$/i;

/** A bank's reference (UTR): 12 digits for UPI and IMPS, 16 characters for NEFT, 22 for RTGS. */
const BANK_REFERENCE = /^(\d{12}|[A-Z0-9]{16}|[A-Z0-9]{22})$/;

/** The reference as stored, from text pasted out of a statement, or null if it is not one. */
export function parseBankReference(typed) {
  const reference = typed.toUpperCase().replace(/^\s*UTR\b[\s:]*|[\s-]/g, '');
  return BANK_REFERENCE.test(reference) ? reference : null;
}

/** The link that opens a UPI app with the payment filled in. A QR code carries the same text. */
export function upiLink({ upiId, payeeName, orderRef, note, amount }) {
  const fields = { pn: payeeName, tr: orderRef, tn: note, am: (amount / 100).toFixed(2), cu: 'INR' };
  // Not URLSearchParams: UPI apps show its "+" in place of a space, and some refuse an escaped "@".
  const query = Object.entries(fields).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `upi://pay?pa=${upiId}&${query.join('&')}`;
}
