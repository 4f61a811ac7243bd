import { asciiDigits } from './typed-numbers.js';

const compact = (text) => asciiDigits(text).replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
const TOLL_FREE = /^18[06]0\d{6,9}$/;

function parseNational(text) {
  const found = /^(?:\+910?|0091|0?91|0)?([1-9]\d{9})$/.exec(compact(text));
  return found && `+91${found[1]}`;
}

/** An Indian mobile number as typed → +91XXXXXXXXXX, or null. */
export function parsePhone(text) {
  const phone = parseNational(text);
  return /^\+91[6-9]/.test(phone) ? phone : null;
}

/** A company's number may also be a landline with its STD code, or toll-free, which is dialled without +91. */
export const parseCompanyPhone = (text) => (TOLL_FREE.test(compact(text)) ? compact(text) : parseNational(text));

export const formatPhone = (phone) => (phone.startsWith('+91') ? `+91 ${phone.slice(3, 8)} ${phone.slice(8)}` : phone);
