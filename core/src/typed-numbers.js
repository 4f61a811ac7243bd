// Numbers as people in India type them.

const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
// Commas must group in lakhs or thousands, so that 9,99 is never read as 999.
const GROUPED = String.raw`(\d+|\d{1,2}(?:,\d\d)*,\d{3}|\d{1,3}(?:,\d{3})+)`;
const RUPEES = new RegExp(String.raw`^(?:₹|rs\.?|inr)?${GROUPED}(?:\.(\d{1,2})0*)?(?:/-|/=|₹|rs\.?|inr)?$`, 'i');
const KILOMETRES = new RegExp(String.raw`^${GROUPED}(?:kms?\.?)?$`, 'i');

/** Every Indic script keeps its zero at 6 in a row of sixteen code points. */
export const asciiDigits = (text) => text.replace(INDIC_DIGIT, (digit) => (digit.charCodeAt(0) % 16) - 6);

const match = (pattern, text) => pattern.exec(asciiDigits(text).replace(/(?<!\d)\s+|\s+(?!\d)/g, ''));
const ungroup = (digits) => Number(digits.replaceAll(',', ''));

/** `Rs. 1,499/-` → 149900 paise, or null when the text is not clearly one amount. */
export function parseRupees(text) {
  const found = match(RUPEES, text);
  return found && ungroup(found[1]) * 100 + Number((found[2] ?? '').padEnd(2, '0'));
}

/** `45,000 kms` → 45000, or null. */
export function parseKilometres(text) {
  const found = match(KILOMETRES, text);
  return found && ungroup(found[1]);
}
