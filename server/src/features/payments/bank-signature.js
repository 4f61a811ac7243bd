import { createHmac, timingSafeEqual } from 'node:crypto';

// Signing the values, not the bytes, lets a relay re-encode the JSON. No field may hold "|", so the text is unambiguous.
function signatureOf({ orderRef, outcome, amount, bankReference = '' }, secret) {
  return createHmac('sha256', secret).update([orderRef, outcome, amount, bankReference].join('|')).digest('hex');
}

/** The body that a bank posts to `/bank/notices`. */
export function signBankNotice(notice, secret) {
  return { ...notice, signature: signatureOf(notice, secret) };
}

export function hasValidSignature({ signature = '', ...notice }, secret) {
  const [given, expected] = [Buffer.from(signature.toLowerCase()), Buffer.from(signatureOf(notice, secret))];
  return given.length === expected.length && timingSafeEqual(given, expected);
}
