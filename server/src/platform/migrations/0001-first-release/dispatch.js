import { ID, TEXT, TIME, reference } from '../tables.js';

export default {
  offers: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      mechanicId: reference('mechanics'),
      state: TEXT,
      expiresAt: TIME,
      createdAt: TIME,
    },
    indexes: [{ on: ['bookingId'] }, { on: ['mechanicId', 'state'] }, { on: ['state', 'expiresAt'] }],
  },
};
