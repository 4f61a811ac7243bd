import { FLAG, ID, INTEGER, JSON_VALUE, MONEY, TEXT, TIME, optional, reference, withDefault } from '../tables.js';

const LIST = withDefault(JSON_VALUE, "'[]'");

export default {
  // Only what admins added or corrected. The reference list ships with the code.
  carModels: {
    columns: { id: ID, make: TEXT, model: TEXT, nameKey: TEXT, carClass: TEXT, fuels: JSON_VALUE, aliases: LIST },
    indexes: [{ on: ['nameKey'], unique: true }],
  },
  services: {
    columns: {
      id: ID,
      category: TEXT,
      name: TEXT,
      nameKey: TEXT,
      summary: withDefault(TEXT, "''"),
      durationMin: INTEGER,
      pickupAllowed: FLAG,
      prices: JSON_VALUE,
      fuels: JSON_VALUE,
      inclusions: LIST,
      symptoms: LIST,
      parts: LIST,
      active: FLAG,
      sample: FLAG,
    },
    indexes: [{ on: ['category', 'nameKey'], unique: true }, { on: ['active'] }],
  },
  parts: {
    columns: {
      id: ID,
      category: TEXT,
      name: TEXT,
      brand: TEXT,
      grade: TEXT,
      unit: TEXT,
      warrantyMonths: INTEGER,
      taxCode: TEXT,
      taxRate: INTEGER,
      fuels: JSON_VALUE,
      prices: JSON_VALUE,
      active: FLAG,
      sample: FLAG,
    },
  },
  priceChanges: {
    columns: {
      id: ID,
      kind: TEXT,
      subjectId: TEXT,
      name: TEXT,
      carClass: TEXT,
      from: optional(MONEY),
      to: optional(MONEY),
      adminId: reference('users'),
      via: TEXT,
      at: TIME,
    },
    indexes: [{ on: ['subjectId', 'id'] }],
  },
};
