/** Service categories, which are also a mechanic's skills. */
export const CATEGORIES = [
  'periodic',
  'battery',
  'tyres',
  'wipers',
  'ac',
  'brakes',
  'clutch',
  'inspection',
  'washing',
  'engine',
  'suspension',
  'electrical',
  'body',
  'other',
];
