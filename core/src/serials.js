import { cityDate } from './city-time.js';

const PREFIXES = { invoice: 'DCS', credit_note: 'DCN' };
const APRIL = 4;

/** "26-27" from 1 April 2026 to 31 March 2027, in Indian time. */
export function financialYear(time) {
  const [year, month] = cityDate(time).split('-').map(Number);
  const first = month >= APRIL ? year : year - 1;
  return [first, first + 1].map((each) => String(each).slice(-2)).join('-');
}

/** DCS/26-27/000001. GST allows 16 characters, so from the millionth of a year on the digits displace separators. */
export function formatSerial(kind, year, number) {
  if (number > 999_999) return `${PREFIXES[kind]}/${year.replace('-', '')}/${number}`;
  return `${PREFIXES[kind]}/${year}/${String(number).padStart(6, '0')}`;
}

export const documentFileName = (serial) => `${serial.replaceAll('/', '-')}.pdf`;
