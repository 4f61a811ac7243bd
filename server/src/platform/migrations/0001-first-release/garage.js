import { DECIMAL, FLAG, ID, INTEGER, TEXT, TIME, optional, reference, withDefault } from '../tables.js';

export default {
  cars: {
    columns: {
      id: ID,
      ownerId: reference('users'),
      make: TEXT,
      model: TEXT,
      fuel: TEXT,
      year: INTEGER,
      regNo: TEXT,
      regKey: TEXT,
      carClass: TEXT,
      // Null for an unlisted model.
      carModelId: optional(TEXT),
      needsReview: FLAG,
      // The latest valid reading.
      odometerKm: optional(INTEGER),
      deletedAt: optional(TIME),
    },
    indexes: [
      { on: ['ownerId', 'regKey'], unique: true, where: '"deletedAt" is null' },
      { on: ['ownerId'] },
      { on: ['regKey'] },
      { on: ['carModelId'] },
      { on: ['id'], where: '"needsReview"' },
    ],
  },
  odometerReadings: {
    columns: {
      id: ID,
      carId: reference('cars'),
      km: INTEGER,
      source: TEXT,
      bookingId: optional(TEXT),
      recordedAt: TIME,
      status: withDefault(TEXT, "'valid'"),
    },
    indexes: [{ on: ['carId', 'recordedAt'] }],
  },
  addresses: {
    columns: {
      id: ID,
      userId: reference('users'),
      label: TEXT,
      text: TEXT,
      lat: DECIMAL,
      lng: DECIMAL,
      notes: optional(TEXT),
      deletedAt: optional(TIME),
    },
    indexes: [{ on: ['userId'] }],
  },
};
