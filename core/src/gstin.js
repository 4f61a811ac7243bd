const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SHAPE = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

// prettier-ignore
const STATES = {
  '01': 'Jammu and Kashmir', '02': 'Himachal Pradesh', '03': 'Punjab', '04': 'Chandigarh', '05': 'Uttarakhand',
  '06': 'Haryana', '07': 'Delhi', '08': 'Rajasthan', '09': 'Uttar Pradesh', 10: 'Bihar', 11: 'Sikkim',
  12: 'Arunachal Pradesh', 13: 'Nagaland', 14: 'Manipur', 15: 'Mizoram', 16: 'Tripura', 17: 'Meghalaya', 18: 'Assam',
  19: 'West Bengal', 20: 'Jharkhand', 21: 'Odisha', 22: 'Chhattisgarh', 23: 'Madhya Pradesh', 24: 'Gujarat',
  26: 'Dadra and Nagar Haveli and Daman and Diu', 27: 'Maharashtra', 29: 'Karnataka', 30: 'Goa', 31: 'Lakshadweep',
  32: 'Kerala', 33: 'Tamil Nadu', 34: 'Puducherry', 35: 'Andaman and Nicobar Islands', 36: 'Telangana',
  37: 'Andhra Pradesh', 38: 'Ladakh',
};

/** Luhn mod 36, over a GSTIN's first 14 characters. */
function gstinCheckCharacter(first14) {
  const total = [...first14].reduce((sum, character, index) => {
    const product = ALPHABET.indexOf(character) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / 36) + (product % 36);
  }, 0);
  return ALPHABET[(36 - (total % 36)) % 36];
}

/** The GSTIN in capitals without separators, or null if its shape, state or check character is wrong. */
export function parseGstin(typed) {
  const gstin = typed.toUpperCase().replace(/[\s-]/g, '');
  const valid =
    SHAPE.test(gstin) && gstin.slice(0, 2) in STATES && gstin[14] === gstinCheckCharacter(gstin.slice(0, 14));
  return valid ? gstin : null;
}

export function gstinState(gstin) {
  const code = gstin.slice(0, 2);
  return { code, name: STATES[code] };
}
