import {
  BYTES,
  DECIMAL,
  FLAG,
  ID,
  INTEGER,
  JSON_VALUE,
  TEXT,
  TIME,
  optional,
  reference,
  withDefault,
} from '../tables.js';

export default {
  cities: {
    columns: {
      id: ID,
      name: TEXT,
      active: FLAG,
      center: JSON_VALUE,
      radiusKm: DECIMAL,
      autoDispatch: FLAG,
      localities: JSON_VALUE,
      weeklyCapacity: JSON_VALUE,
      closedDays: withDefault(JSON_VALUE, "'[]'"),
      gstin: optional(TEXT),
      backdropVersion: optional(TEXT),
      backdropCredit: optional(TEXT),
    },
  },
  cityBackdrops: { columns: { id: `${ID} references "cities"`, gzipped: BYTES } },
  slots: {
    columns: {
      id: ID,
      cityId: reference('cities'),
      start: TIME,
      end: TIME,
      capacity: INTEGER,
      booked: withDefault(INTEGER, 0),
      closed: FLAG,
      // An admin set this slot's capacity, so the weekly template leaves it alone.
      adjusted: FLAG,
    },
    checks: ['booked between 0 and capacity'],
    indexes: [{ on: ['cityId', 'start'], unique: true }],
  },
};
