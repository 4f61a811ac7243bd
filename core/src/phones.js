import { asciiDigits } from './typed-numbers.js';

/** An Indian mobile number as typed → +91XXXXXXXXXX, or null. */
export function parsePhone(text) {
  const found = /^(?:\+910?|0091|0?91|0)?([6-9]\d{9})$/.exec(asciiDigits(text).replace(/[\s().\p{Pd}\p{Cf}]/gu, ''));
  return found && `+91${found[1]}`;
}

export const formatPhone = (phone) => `+91 ${phone.slice(3, 8)} ${phone.slice(8)}`;
