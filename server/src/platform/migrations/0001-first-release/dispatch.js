import { DECIMAL, ID, TEXT, TIME, optional, reference } from '../tables.js';

export default {
  offers: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      mechanicId: reference('mechanics'),
      cityId: reference('cities'),
      // open, then accepted, declined, expired, recalled (by an admin) or withdrawn (for any other cause).
      // An accepted one may become given_back or taken_back.
      state: TEXT,
      // Null when auto-dispatch made the offer.
      adminId: optional(reference('users')),
      distanceKm: optional(DECIMAL),
      // The job's deadline when this was offered. A rescheduled job gets a new one.
      arriveBy: TIME,
      createdAt: TIME,
      expiresAt: TIME,
      closedAt: optional(TIME),
    },
    indexes: [
      { on: ['bookingId'] },
      { on: ['bookingId', 'state'], unique: true, where: `state = 'open'` },
      { on: ['mechanicId', 'state'] },
      { on: ['state', 'expiresAt'] },
      { on: ['cityId', 'state', 'arriveBy'] },
    ],
  },
  // One row for each time that an Instant customer was told of a long wait, so that it is told once.
  longWaits: {
    columns: { bookingId: reference('bookings'), since: TIME },
    primaryKey: ['bookingId', 'since'],
  },
};
