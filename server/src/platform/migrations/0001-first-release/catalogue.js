import { FLAG, ID, INTEGER, JSON_VALUE, TEXT } from '../tables.js';

export default {
  services: {
    columns: {
      id: ID,
      category: TEXT,
      name: TEXT,
      durationMin: INTEGER,
      pickupAllowed: FLAG,
      prices: JSON_VALUE,
      fuels: JSON_VALUE,
      inclusions: JSON_VALUE,
      active: FLAG,
    },
  },
};
