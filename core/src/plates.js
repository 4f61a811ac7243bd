import { asciiDigits } from './typed-numbers.js';

const STATE =
  '(AN|AP|AR|AS|BR|CG|CH|DD|DL|DN|GA|GJ|HP|HR|JH|JK|KA|KL|LA|LD|MH|ML|MN|MP|MZ|NL|OD|OR|PB|PY|RJ|SK|TG|TN|TR|TS|UA|UK|UP|WB)';
const WITH_SERIES = new RegExp(`^${STATE}(\\d{1,2})([A-Z]{1,3})(\\d{1,4})$`);
// With no letters between district and number, only the full six digits can be split safely.
const WITHOUT_SERIES = new RegExp(`^${STATE}(\\d{2})()(\\d{4})$`);
const BHARAT = /^\d{2}BH\d{4}[A-HJ-NP-Z]{1,2}$/;
const TEMPORARY = new RegExp(`^T(0[1-9]|1[0-2])\\d{2}${STATE}\\d{4}[A-Z]{1,2}$`);
const VINTAGE = new RegExp(`^${STATE}VA[A-Z]{2}\\d{4}$`);

/**
 * A registration number as typed → `regNo` to store and show, and `key` to compare by, or null.
 * DL3CAB1234 and DL03CAB1234 are one car, so they share a key.
 */
export function parsePlate(text) {
  const regNo = asciiDigits(text)
    .toUpperCase()
    .replace(/[\s./\p{Pd}\p{Cf}]/gu, '');
  if ([BHARAT, TEMPORARY, VINTAGE].some((form) => form.test(regNo))) return { regNo, key: regNo };

  const [, state, district, series, number] = WITH_SERIES.exec(regNo) ?? WITHOUT_SERIES.exec(regNo) ?? [];
  if (!state || Number(number) === 0) return null;
  return { regNo, key: state + district.padStart(2, '0') + series + number.padStart(4, '0') };
}
