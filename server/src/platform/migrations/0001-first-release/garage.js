import { DECIMAL, ID, INTEGER, TEXT, TIME, optional, reference } from '../tables.js';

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
      deletedAt: optional(TIME),
    },
    indexes: [{ on: ['ownerId', 'regKey'], unique: true, where: '"deletedAt" is null' }, { on: ['regKey'] }],
  },
  odometerReadings: {
    columns: {
      id: ID,
      carId: reference('cars'),
      km: INTEGER,
      source: TEXT,
      bookingId: optional(TEXT),
      recordedAt: TIME,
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
