// People still ask for a city by its older or shorter name.
const SAME_CITY = new Map(
  Object.entries({
    allahabad: 'prayagraj',
    bangalore: 'bengaluru',
    baroda: 'vadodara',
    bombay: 'mumbai',
    calcutta: 'kolkata',
    cochin: 'kochi',
    gurgaon: 'gurugram',
    madras: 'chennai',
    mangalore: 'mangaluru',
    mysore: 'mysuru',
    'new delhi': 'delhi',
    pondicherry: 'puducherry',
    poona: 'pune',
    trivandrum: 'thiruvananthapuram',
    vizag: 'visakhapatnam',
  }),
);

/** The form in which two names of one city compare equal. */
export function cityKey(name) {
  const plain = name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
  return SAME_CITY.get(plain) ?? plain;
}
